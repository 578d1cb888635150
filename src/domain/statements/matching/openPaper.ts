import { isCreditNote, leftToSettle, type Purchase } from '../../books/purchase';
import type { Day } from '../../dates/days';
import type { Invoice } from '../../invoices/invoice';
import type { Bani } from '../../money/bani';
import { dotted } from '../../text/dotted';
import type { Part } from '../match';
import type { Movement } from '../movement';

/** An invoice or a purchase that is not settled yet. */
export interface OpenPaper {
  id: string;
  number: string;
  date: Day;
  open: Bani;
  /** Whether settling it brings money in. */
  isIncoming: boolean;
  partyId: string;
  partyName: string;
  /** The party's fiscal code and IBAN, as far as they are known. */
  partyCodes: string[];
}

export const INVOICE_FIELDS = [
  'fullNumber',
  'issueDate',
  'balance',
  'customerId',
  'buyer',
] as const;

export function paperOfInvoice(
  invoice: Pick<Invoice, 'id' | (typeof INVOICE_FIELDS)[number]>,
  iban: string | null,
): OpenPaper {
  return {
    id: invoice.id,
    number: invoice.fullNumber,
    date: invoice.issueDate,
    open: invoice.balance,
    isIncoming: true,
    partyId: invoice.customerId,
    partyName: invoice.buyer.name,
    partyCodes: [invoice.buyer.fiscalCode, iban].filter(code => code !== null),
  };
}

export function paperOfPurchase(purchase: Purchase): OpenPaper {
  const { id, number, date, fiscalCode, supplierName } = purchase;
  return {
    id,
    number,
    date,
    open: leftToSettle(purchase),
    isIncoming: isCreditNote(purchase),
    partyId: fiscalCode ?? supplierName,
    partyName: supplierName,
    partyCodes: fiscalCode === null ? [] : [fiscalCode],
  };
}

export function goesWith({ isIncoming }: OpenPaper, { amount }: Movement): boolean {
  return isIncoming === amount > 0;
}

/** As much of the paper as `available` covers. */
export function partOf({ id, open, number, partyName }: OpenPaper, available: Bani): Part {
  return { id, amount: Math.min(open, available), label: dotted(number, partyName) };
}
