import type { Invoice } from '../../../src/domain/invoices/invoice';
import { debtMovements } from '../../../src/domain/invoices/postings';
import { creditedLinesAfter } from '../../../src/domain/invoices/storno';
import { receiptPosting } from '../../../src/domain/receipts/postings';
import type { Payment, Receipt } from '../../../src/domain/receipts/receipt';
import {
  nextSlot,
  refuseUnfitPayment,
  type Settlement,
  withSlotBooked,
} from '../../../src/domain/receipts/slots';
import type { Change } from '../core/once';
import { updateInvoice } from '../invoices/records';
import { post } from '../ledger/post';
import { moveCollected } from './collection';
import { receiptsOf } from './records';

// These only write. A transaction first calls `readSettlement` for every invoice that it settles.

type MoneyEntry = Payment & Pick<Receipt, 'kind' | 'requestId'>;

/** Stores a slot as booked, and moves the invoice, the ledger and the running sums with it. */
export function bookMoney(change: Change, before: Invoice, receipt: Receipt & Payment): Invoice {
  const after = withSlotBooked(before, receipt);
  change.tx.set(receiptsOf(change.company.id).doc(receipt.id), {
    ...receipt,
    bookedAt: change.now,
  });
  updateInvoice(change, before, after);
  post(change, receiptPosting(receipt, after, debtMovements(before, after)));
  moveCollected(change, receipt);
  return after;
}

/** Takes the next slot and books it. Returns the settlement on which a further slot can follow. */
export function recordMoney(change: Change, settlement: Settlement, entry: MoneyEntry): Settlement {
  const receipt = nextSlot(settlement, { ...entry, authorId: change.userId });
  return {
    invoice: bookMoney(change, settlement.invoice, { ...receipt, method: entry.method }),
    slots: [...settlement.slots, receipt],
  };
}

/** Takes a slot on the original for a storno that was just issued, or just cancelled. */
export function recordStorno(
  change: Change,
  original: Settlement,
  storno: Invoice,
  requestId: string,
): Invoice {
  const isCancelled = storno.status === 'cancelled';
  const slot = nextSlot(original, {
    kind: isCancelled ? 'reversal' : 'storno',
    amount: isCancelled ? storno.grossTotal : -storno.grossTotal,
    date: storno.issueDate,
    method: null,
    authorId: change.userId,
    requestId,
  });
  change.tx.create(receiptsOf(change.company.id).doc(slot.id), { ...slot, bookedAt: change.now });

  const credited = {
    ...withSlotBooked(original.invoice, slot),
    creditedLines: creditedLinesAfter(original.invoice, storno),
  };
  updateInvoice(change, original.invoice, credited);
  return credited;
}

/** For a payment that the server learns of. One transaction has room for about fifty. */
export function recordBankPayment(
  change: Change,
  settlement: Settlement,
  paid: Pick<Receipt, 'amount' | 'date' | 'requestId'>,
): Settlement {
  const entry: MoneyEntry = { ...paid, kind: 'payment', method: 'bank' };
  refuseUnfitPayment(settlement, entry);
  return recordMoney(change, settlement, entry);
}
