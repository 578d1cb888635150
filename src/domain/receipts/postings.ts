import { type Invoice, mentionOf } from '../invoices/invoice';
import type { Movements, Posting } from '../ledger/posting';
import type { Payment, Receipt } from './receipt';

export function receiptPosting(
  receipt: Receipt & Payment,
  invoice: Invoice,
  debts: Movements,
): Posting {
  const { subject, label } = mentionOf(invoice);
  const isReversal = receipt.kind === 'reversal';
  const concernsRefund = receipt.kind === 'refund' || (isReversal && receipt.amount > 0);
  return {
    id: `receipt-${receipt.id}`,
    kind: concernsRefund ? 'refund' : 'receipt',
    isReversal,
    date: receipt.date,
    source: subject,
    label,
    customerId: invoice.customerId,
    movements: { [receipt.method]: receipt.amount, ...debts },
  };
}
