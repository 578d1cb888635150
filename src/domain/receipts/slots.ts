import { formatDay } from '../dates/format';
import { AppError } from '../errors/AppError';
import type { Invoice } from '../invoices/invoice';
import { isClaim, settled } from '../invoices/state';
import { type Bani, formatLei, sumOf } from '../money/bani';
import type { Payment, Receipt } from './receipt';

/** An invoice with all its slots, in order, whether or not they are booked yet. */
export interface Settlement {
  invoice: Invoice;
  slots: Receipt[];
}

type SlotEntry = Pick<Receipt, 'kind' | 'requestId' | 'authorId' | 'date' | 'amount' | 'method'>;

function slotId(invoiceId: string, slot: number): string {
  return `${invoiceId}-${slot}`;
}

/** Reads up to and including the first empty slot, so that a transaction notices if it is taken. */
export async function walkSlots(
  invoiceId: string,
  read: (id: string) => Promise<Receipt | undefined>,
): Promise<Receipt[]> {
  const slots: Receipt[] = [];
  let next = await read(slotId(invoiceId, 1));
  while (next) {
    slots.push(next);
    next = await read(slotId(invoiceId, slots.length + 1));
  }
  return slots;
}

export function nextSlot({ invoice, slots }: Settlement, entry: SlotEntry): Receipt {
  const slot = slots.length + 1;
  return {
    ...entry,
    id: slotId(invoice.id, slot),
    invoiceId: invoice.id,
    invoiceNumber: invoice.fullNumber,
    customerId: invoice.customerId,
    customerName: invoice.buyer.name,
    slot,
    settledTotal: sumOf([...slots, entry], ({ amount }) => amount),
    cashReceipt: null,
    isReversed: false,
    bookedAt: null,
  };
}

/** The invoice once that slot is booked. Slots can be booked in any order. */
export function withSlotBooked(invoice: Invoice, { amount, method }: Receipt): Invoice {
  return settled(invoice, {
    paidTotal: invoice.paidTotal + (method ? amount : 0),
    creditedTotal: invoice.creditedTotal + (method ? 0 : amount),
  });
}

/** Unlike the invoice's `balance`, it counts the payments that are not booked yet. */
export function amountOpen({ invoice, slots }: Settlement): Bani {
  const open = invoice.grossTotal - sumOf(slots, ({ amount }) => amount);
  return isClaim(invoice) ? Math.max(open, 0) : 0;
}

export function refuseUnfitPayment(settlement: Settlement, { amount, date }: Payment): void {
  const { fullNumber, issueDate } = settlement.invoice;
  const open = amountOpen(settlement);
  if (open === 0) {
    throw new AppError('receipts.nothingOpen', { number: fullNumber, field: 'amount' });
  }
  if (amount > open) {
    throw new AppError('receipts.overpayment', { max: formatLei(open), field: 'amount' });
  }
  if (date < issueDate) {
    throw new AppError('receipts.beforeInvoice', { date: formatDay(issueDate), field: 'date' });
  }
}

export function refuseUnfitRefund({ invoice, slots }: Settlement, { amount, date }: Payment): void {
  if (amount > invoice.refundDue) {
    throw new AppError('receipts.refundTooLarge', {
      max: formatLei(invoice.refundDue),
      field: 'amount',
    });
  }
  const storno = slots.find(slot => slot.kind === 'storno');
  if (storno && date < storno.date) {
    throw new AppError('receipts.beforeStorno', { date: formatDay(storno.date), field: 'date' });
  }
}
