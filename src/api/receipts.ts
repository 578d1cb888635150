import { doc, type Transaction } from 'firebase/firestore';
import type { Day } from '../domain/dates/days';
import { AppError } from '../domain/errors/AppError';
import type { Invoice } from '../domain/invoices/invoice';
import type { CollectionTotals } from '../domain/receipts/collection';
import { type Method, METHODS, type Payment, type Receipt } from '../domain/receipts/receipt';
import { nextSlot, refuseUnfitPayment, walkSlots } from '../domain/receipts/slots';
import { companyPath } from './companies';
import type { Firebase } from './firebase';
import { readRecord } from './read';
import { type ListSource, recordOf, type RecordSource } from './sources';
import { transact } from './transact';

export function collectionTotalsSource(companyId: string): RecordSource<CollectionTotals> {
  return { path: companyPath(companyId, 'reports', 'collection'), saved: true };
}

/** The slots in which money moved, newest first. */
export function receiptsSource(companyId: string, method: Method | null): ListSource<Receipt> {
  return {
    path: companyPath(companyId, 'receipts'),
    where: [['method', 'in', method ? [method] : METHODS]],
    orderBy: [['date', 'desc']],
    saved: true,
  };
}

export function slotsSource(companyId: string, invoiceId: string): ListSource<Receipt> {
  return {
    path: companyPath(companyId, 'receipts'),
    where: [['invoiceId', '==', invoiceId]],
    orderBy: [['slot', 'asc']],
    pageSize: 500,
    saved: true,
  };
}

export function customerDaySource(
  companyId: string,
  customerId: string,
  day: Day,
): ListSource<Receipt> {
  return {
    path: companyPath(companyId, 'receipts'),
    where: [
      ['customerId', '==', customerId],
      ['date', '==', day],
    ],
    saved: false,
  };
}

type PaymentRequest = Payment & Pick<Receipt, 'requestId' | 'authorId'>;

/** Writes a payment into the invoice's first empty slot, unless an earlier try already did. */
export async function recordPayment(
  firebase: Firebase,
  companyId: string,
  invoice: Invoice,
  request: PaymentRequest,
): Promise<void> {
  const pathOf = (id: string): string => companyPath(companyId, 'receipts', id);
  let claimed: RecordSource<Receipt> | undefined;

  async function claimSlot(tx: Transaction): Promise<void> {
    const slots = await walkSlots(invoice.id, async id => {
      const snapshot = await tx.get(doc(firebase.db, pathOf(id)));
      return snapshot.exists() ? recordOf<Receipt>(snapshot) : undefined;
    });
    if (isRecorded(request, slots)) {
      return;
    }
    refuseUnfitPayment({ invoice, slots }, request);
    const { id, ...fields } = nextSlot({ invoice, slots }, { ...request, kind: 'payment' });
    claimed = { path: pathOf(id), saved: false };
    tx.set(doc(firebase.db, claimed.path), fields);
  }

  try {
    await transact(firebase.db, claimSlot);
  } catch (error) {
    // Losing the slot to another phone can come back as a refusal, which the SDK would not retry.
    if (!claimed || !(await readRecord(firebase, claimed))) {
      throw error;
    }
    await recordPayment(firebase, companyId, invoice, request);
  }
}

function isRecorded(
  { requestId, amount, date, method }: PaymentRequest,
  slots: Receipt[],
): boolean {
  const earlier = slots.find(slot => slot.requestId === requestId);
  if (
    earlier &&
    (earlier.amount !== amount || earlier.date !== date || earlier.method !== method)
  ) {
    throw new AppError('common.alreadySaved');
  }
  return earlier !== undefined;
}
