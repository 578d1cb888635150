import type { CollectionReference } from 'firebase-admin/firestore';
import { labelOf, type Purchase, statusOf } from '../../../src/domain/books/purchase';
import { isSamePaper, type Paper, paperKeysOf } from '../../../src/domain/books/samePaper';
import { companyCollection, found, recordsOf } from '../core/firestore';
import type { Change, Outcome } from '../core/once';

export function purchasesOf(companyId: string): CollectionReference<Purchase> {
  return companyCollection(companyId, 'purchases');
}

export async function readPurchase({ tx, company }: Change, id: string): Promise<Purchase> {
  return found(await tx.get(purchasesOf(company.id).doc(id)));
}

/** The standing purchase that was booked from the same paper, if any. */
export async function findBookedPaper(
  { tx, company }: Change,
  paper: Paper,
): Promise<Purchase | undefined> {
  const keys = paperKeysOf(paper);
  if (keys.length === 0) {
    return undefined;
  }
  const alike = purchasesOf(company.id).where('paperKeys', 'array-contains-any', keys);
  return recordsOf(await tx.get(alike)).find(other => !other.reversal && isSamePaper(other, paper));
}

/** Stores a purchase with the status that its payments give it. */
export function savePurchase({ tx, company }: Change, purchase: Purchase): Purchase {
  const saved = { ...purchase, status: statusOf(purchase) };
  tx.set(purchasesOf(company.id).doc(saved.id), saved);
  return saved;
}

export function aboutPurchase(purchase: Purchase): Outcome<never> {
  return { subject: { type: 'purchase', id: purchase.id }, label: labelOf(purchase) };
}
