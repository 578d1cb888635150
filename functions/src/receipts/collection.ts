import { type DocumentReference, FieldValue } from 'firebase-admin/firestore';
import type { Day } from '../../../src/domain/dates/days';
import { monthOf } from '../../../src/domain/dates/months';
import type { CollectionTotals, OpenInvoices } from '../../../src/domain/receipts/collection';
import type { Payment } from '../../../src/domain/receipts/receipt';
import { companyCollection } from '../core/firestore';
import type { Change } from '../core/once';

export function collectionTotalsOf(companyId: string): DocumentReference<CollectionTotals> {
  return companyCollection<CollectionTotals>(companyId, 'reports').doc('collection');
}

export function moveOpen(
  { tx, company }: Change,
  dueDate: Day,
  { amount, count }: OpenInvoices,
): void {
  if (amount !== 0) {
    const moved = { amount: FieldValue.increment(amount), count: FieldValue.increment(count) };
    tx.set(
      collectionTotalsOf(company.id),
      { openByDueDate: { [dueDate]: moved } },
      { merge: true },
    );
  }
}

export function moveCollected({ tx, company }: Change, { date, method, amount }: Payment): void {
  const collected = { [monthOf(date)]: { [method]: FieldValue.increment(amount) } };
  tx.set(collectionTotalsOf(company.id), { collected }, { merge: true });
}
