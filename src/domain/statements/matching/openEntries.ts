import type { Day } from '../../dates/days';
import type { LedgerEntry } from '../../ledger/posting';
import { groupBy } from '../../lists/groups';
import type { Bani } from '../../money/bani';

/** How much of the ledger entry with this id the statements' rows stand for. */
export interface Claimed {
  id: string;
  date: Day;
  amount: Bani;
}

/** Money that the books have in the bank, and that no statement has shown yet. */
export interface OpenEntry extends LedgerEntry {
  /** Without its sign. */
  open: Bani;
}

function withoutReversed(entries: LedgerEntry[], reversals: LedgerEntry[]): LedgerEntry[] {
  const standing = new Set(entries.filter(entry => !entry.isReversal));
  const alike = groupBy([...standing], ({ source, amount }) => `${source.id} ${amount}`);
  for (const { source, amount, date, createdAt } of reversals) {
    const earlier = (alike.get(`${source.id} ${-amount}`) ?? []).filter(
      entry => standing.has(entry) && entry.createdAt <= createdAt,
    );
    standing.delete(earlier.find(entry => entry.date === date) ?? earlier[0]);
  }
  return [...standing];
}

export function openEntriesOf(
  entries: LedgerEntry[],
  reversals: LedgerEntry[],
  claims: Claimed[],
): OpenEntry[] {
  const claimed = new Map(claims.map(({ id, amount }) => [id, amount]));
  return withoutReversed(entries, reversals)
    .map(entry => ({ ...entry, open: Math.abs(entry.amount) - (claimed.get(entry.id) ?? 0) }))
    .filter(entry => entry.open > 0);
}
