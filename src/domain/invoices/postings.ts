import type { Movements, Posting } from '../ledger/posting';
import { type Invoice, mentionOf } from './invoice';

/** How a change to an invoice moves what its customer owes, and is owed. */
export function debtMovements(before: Invoice, after: Invoice): Movements {
  return {
    receivable: after.balance - before.balance,
    payable: after.refundDue - before.refundDue,
  };
}

/** A storno's `debts` depend on how much of its original was still open. */
export function invoicePosting(
  invoice: Invoice,
  debts: Movements = { receivable: invoice.grossTotal },
): Posting {
  const { subject, label } = mentionOf(invoice);
  const sale = invoice.isOpening ? {} : { income: invoice.netTotal, vat_out: invoice.vatTotal };
  return {
    id: `invoice-${invoice.id}`,
    kind: invoice.stornoOf ? 'storno' : 'invoice',
    date: invoice.issueDate,
    source: subject,
    label,
    customerId: invoice.customerId,
    movements: { ...sale, ...debts },
  };
}
