import type { Company, CompanyIdentity } from '../companies/company';
import type { Day, Instant } from '../dates/days';
import type { Bani } from '../money/bani';
import type { Party } from '../parties/party';
import type { RecordRef } from '../records/RecordRef';
import { dotted } from '../text/dotted';
import type { SearchKeys } from '../text/searchKeys';
import type { InvoiceLine, LineShare } from './lines';
import type { Totals } from './totals';

export const INVOICE_TYPES = ['fiscal', 'proforma'] as const;
export type InvoiceType = (typeof INVOICE_TYPES)[number];

/** Only a proforma is `converted`. An invoice is `credited` once stornos cover all of it. */
export type InvoiceStatus =
  'issued' | 'partially_paid' | 'paid' | 'credited' | 'converted' | 'cancelled';

export type Seller = CompanyIdentity & Pick<Company, 'shareCapital' | 'bankAccounts'>;

type InvoiceRef = Pick<Invoice, 'id' | 'fullNumber' | 'issueDate'>;

/** A numbered invoice, proforma or storno. Its parties and lines stay as they were at issue. */
export interface Invoice extends Totals {
  /** Sorts the newest first. */
  id: string;
  type: InvoiceType;
  series: string;
  number: number;
  /** `GOR 0148` */
  fullNumber: string;
  issueDate: Day;
  dueDate: Day;
  /** Null when it is the issue date. */
  supplyDate: Day | null;
  customerId: string;
  seller: Seller;
  buyer: Party;
  lines: InvoiceLine[];
  /** The legal ground of its exempt lines; empty when it has none. */
  exemptionGround: string;
  notes: string;

  /** Issued before the company used the app: it has no lines, and counts only as a receivable. */
  isOpening: boolean;
  /** Set on a storno, which is a fiscal invoice with negative totals. */
  stornoOf: InvoiceRef | null;
  convertedFromId: string | null;
  convertedToId: string | null;

  status: InvoiceStatus;
  /** Money received, less what was reversed or refunded. */
  paidTotal: Bani;
  /** The gross of its stornos, as a positive amount. */
  creditedTotal: Bani;
  /** What its stornos took from each line. Empty until the first. */
  creditedLines: LineShare[];
  /** What the customer still owes. Zero on a proforma, a storno and a cancelled invoice. */
  balance: Bani;
  /** What the customer is owed after a storno. It is kept on the original. */
  refundDue: Bani;
  /** Whether it has a balance, as a field that queries can match. */
  isOpen: boolean;

  issuedBy: string;
  issuedAt: Instant;
  sentAt: Instant | null;
  /** When it went to e-Factura. */
  submittedAt: Instant | null;
  /** When it last passed Verify. */
  verifiedAt: Instant | null;
  /** Whether its one reminder has gone out: that it is overdue, or that it awaits conversion. */
  isReminded: boolean;

  searchKeys: SearchKeys;
  /** For each step of a scale of amounts, whether the gross reaches it. */
  reaches: Record<string, boolean>;
}

/** How the books, the feed and the audit trail point at an invoice. */
export function mentionOf(invoice: Invoice): { subject: RecordRef; label: string } {
  return {
    subject: { type: 'invoice', id: invoice.id },
    label: dotted(invoice.fullNumber, invoice.buyer.name),
  };
}
