import { FieldValue } from 'firebase-admin/firestore';
import { entriesOf, type LedgerEntry, type Posting } from '../../../src/domain/ledger/posting';
import type { Bani } from '../../../src/domain/money/bani';
import type { OpenEntry } from '../../../src/domain/statements/matching/openEntries';
import type { Claim } from '../../../src/domain/statements/statement';
import { found } from '../core/firestore';
import type { Change } from '../core/once';
import { ledgerOf } from '../ledger/post';
import { claimsOf } from './records';

export async function readOpenEntry({ tx, company }: Change, id: string): Promise<OpenEntry> {
  const [stored, claimed] = await Promise.all([
    tx.get(ledgerOf(company.id).doc(id)),
    tx.get(claimsOf(company.id).doc(id)),
  ]);
  const entry = found(stored);
  return { ...entry, open: Math.abs(entry.amount) - (claimed.data()?.amount ?? 0) };
}

export function claimOn({ id, date, source, label }: LedgerEntry, amount: Bani): Claim {
  return { entryId: id, date, source, label, amount };
}

/** A row claims what it posts, or a later row of the same amount would be taken for it. */
export function claimsOnPosting({ now }: Change, posting: Posting): Claim[] {
  return entriesOf(posting, now)
    .filter(({ account }) => account === 'bank')
    .map(entry => claimOn(entry, Math.abs(entry.amount)));
}

export function moveClaims(
  { tx, company }: Change,
  claims: Claim[],
  direction: 'take' | 'release',
): void {
  for (const { entryId, date, amount } of claims) {
    const moved = FieldValue.increment(direction === 'take' ? amount : -amount);
    tx.set(claimsOf(company.id).doc(entryId), { date, amount: moved }, { merge: true });
  }
}
