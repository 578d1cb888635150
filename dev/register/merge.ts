import { groupBy } from '../../src/domain/lists/groups';
import type { RegisterEntry } from '../../src/domain/register/entry';

/** What one row of an official file says of a company. */
export interface Listing extends RegisterEntry {
  from: 'firms' | 'taxpayers';
  /** When it was registered; 0 if the row does not say. */
  year: number;
}

/** A company that moved to another county is struck off in the old one, under the same code. */
const PREFERENCES: ((listing: Listing) => number | boolean)[] = [
  ({ from }) => from === 'firms',
  ({ remark }) => remark !== 'struckOff',
  ({ year }) => year,
];

function preferredFirst(a: Listing, b: Listing): number {
  return PREFERENCES.map(merit => Number(merit(b)) - Number(merit(a))).find(Boolean) ?? 0;
}

function entryFrom(listings: Listing[]): RegisterEntry {
  const sorted = listings.toSorted(preferredFirst);
  const [best] = sorted;
  const taxpayer = sorted.find(({ from }) => from === 'taxpayers') ?? best;
  const { status, remark } = best.status === null ? taxpayer : best;
  return { ...best, vatPayer: taxpayer.vatPayer, status, remark };
}

/** One entry for each fiscal code. */
export function merged(listings: Listing[]): RegisterEntry[] {
  const byCode = groupBy(listings, listing => listing.fiscalCode);
  return [...byCode.values()].map(entryFrom);
}
