import type { Day } from '../../dates/days';
import type { ReceivedSummary } from '../../efactura/received';
import type { FiscalCode } from '../../identifiers/fiscalCode';
import type { Bani } from '../../money/bani';

export const DOCUMENT_CATEGORIES = ['accounting', 'hr', 'company'] as const;
export type DocumentCategory = (typeof DOCUMENT_CATEGORIES)[number];

/** Besides these, a document of any category may be of type `other`. */
export const TYPES_BY_CATEGORY = {
  accounting: [
    'purchaseInvoice',
    'tillReceipt',
    'salesInvoice',
    'proforma',
    'cashReceipt',
    'bankStatement',
    'paymentOrder',
    'deliveryNote',
    'taxReturn',
  ],
  hr: [
    'employmentContract',
    'payslip',
    'leaveRequest',
    'medicalCertificate',
    'employeeCertificate',
    'employmentDecision',
    'jobDescription',
    'timesheet',
    'identityCard',
  ],
  company: [
    'registrationCertificate',
    'articlesOfAssociation',
    'registerExtract',
    'resolution',
    'lease',
    'contract',
    'permit',
  ],
} as const;

export const DOCUMENT_TYPES = [
  ...TYPES_BY_CATEGORY.accounting,
  ...TYPES_BY_CATEGORY.hr,
  ...TYPES_BY_CATEGORY.company,
  'other',
] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

/** A doubtful field is null, since a wrong value is worse than none. */
export interface SuggestedPurchase {
  supplierName: string | null;
  fiscalCode: FiscalCode | null;
  number: string | null;
  date: Day | null;
  vat: Bani | null;
  gross: Bani | null;
}

export interface Suggestion {
  category: DocumentCategory;
  type: DocumentType;
  /** False when the category and the type are only a guess. */
  sure: boolean;
  /** Only for a supplier's invoice or a till receipt. */
  purchase: SuggestedPurchase | null;
  /** Only on a received e-Factura, whose file states all of this. */
  efactura?: ReceivedSummary;
}

/** The company that uploaded the document. */
export interface OwnCompany {
  name: string;
  fiscalCode: FiscalCode;
}

/** One reading of a whole document. */
export interface Transcript {
  text: string;
  /** The file's own text, in which nothing is misread, or what the engine that read it is good at. */
  source: 'file' | 'figures' | 'prose';
}
