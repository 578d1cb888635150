import type { Company } from '../companies/company';
import type { Day } from '../dates/days';
import type { ErrorCode } from '../errors/codes';
import { isLocked } from '../ledger/lock';
import type { Bani } from '../money/bani';
import { isStanding, type Receipt } from '../receipts/receipt';
import type { Invoice, InvoiceStatus } from './invoice';

type Settled = Pick<Invoice, 'paidTotal' | 'creditedTotal'>;

/** Whether it is a claim on the customer, settled or not. */
export function isClaim({ type, stornoOf, status }: Invoice): boolean {
  return type === 'fiscal' && stornoOf === null && status !== 'cancelled';
}

export function isOverdue({ isOpen, dueDate }: Invoice, today: Day): boolean {
  return isOpen && dueDate < today;
}

export function awaitsConversion({ type, status }: Invoice): boolean {
  return type === 'proforma' && status === 'issued';
}

export function canBeCredited(invoice: Invoice): boolean {
  return isClaim(invoice) && !invoice.isOpening && invoice.creditedTotal < invoice.grossTotal;
}

/** Null when it can be cancelled. */
export function obstacleToCancelling(
  invoice: Invoice,
  slots: Receipt[],
  company: Pick<Company, 'lockedThrough'>,
): ErrorCode | null {
  if (invoice.status === 'cancelled' || invoice.status === 'converted') {
    return `invoices.${invoice.status}`;
  }
  if (invoice.type === 'proforma') {
    return null;
  }
  if (invoice.sentAt !== null || invoice.submittedAt !== null) {
    return 'invoices.alreadySent';
  }
  if (invoice.creditedTotal > 0 || slots.some(isStanding)) {
    return 'invoices.hasReceipts';
  }
  return isLocked(company, invoice.issueDate) ? 'invoices.cancelLocked' : null;
}

function statusOf(grossTotal: Bani, { paidTotal, creditedTotal }: Settled): InvoiceStatus {
  if (paidTotal + creditedTotal < grossTotal) {
    return paidTotal > 0 ? 'partially_paid' : 'issued';
  }
  return creditedTotal === grossTotal ? 'credited' : 'paid';
}

/** A claim with that much paid and credited, and all that follows from the two. */
export function settled(invoice: Invoice, totals: Settled): Invoice {
  const owed = invoice.grossTotal - totals.paidTotal - totals.creditedTotal;
  return {
    ...invoice,
    ...totals,
    status: statusOf(invoice.grossTotal, totals),
    balance: Math.max(owed, 0),
    refundDue: Math.max(-owed, 0),
    isOpen: owed > 0,
  };
}
