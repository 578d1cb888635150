import type { Day } from '../../dates/days';
import type { PostingKind } from '../../ledger/posting';
import { groupBy } from '../../lists/groups';
import { type Bani, sumOf } from '../../money/bani';
import { MOST_PARTS, type Proposal } from '../match';
import { daysApart } from '../movement';
import type { Clues, Rule } from './clues';
import type { OpenEntry } from './openEntries';
import { isNumeric, phraseFinder, termsOf } from './phrases';

/** How far from the bank's date an entry is looked for, and how far it can be and still be sure. */
export const MOST_DAYS_OFF = 20;
const SURE_DAYS_OFF = 5;

/** Recorded as one total, which the bank shows as a row for each employee, tax, terminal or fee. */
const TOTALS: PostingKind[] = ['wagesPaid', 'wageTaxesPaid', 'tillSales', 'feePaid'];

/** One entry, or all of a day's entries for one party, which a single transfer may have paid. */
interface Recorded {
  entries: OpenEntry[];
  date: Day;
  amount: Bani;
}

interface EntryRules extends Record<
  'byNumber' | 'byPartyOrPurpose' | 'asPartOfTotal' | 'byAmount',
  Rule
> {
  /** Whether an entry that no row explains has the row's amount or purpose, at about its date. */
  hasLookalike(row: Clues): boolean;
}

/** An invoice is labelled `number · customer`, and a purchase `supplier · number`. */
function paperOf({ source, label }: OpenEntry): { number: string; party: string } {
  const [first, second = ''] = label.split(' · ');
  if (source.type === 'invoice') {
    return { number: first, party: second };
  }
  return source.type === 'purchase' ? { number: second, party: first } : { number: '', party: '' };
}

function recordedIn(entries: OpenEntry[]): Recorded[] {
  const ofParties = entries.filter(entry => paperOf(entry).party !== '');
  const days = groupBy(
    ofParties,
    entry => `${entry.date} ${entry.amount > 0} ${paperOf(entry).party}`,
  );
  const together = [...days.values()].filter(({ length }) => length > 1 && length <= MOST_PARTS);
  return [...entries.map(entry => [entry]), ...together].map(group => ({
    entries: group,
    date: group[0].date,
    amount: sumOf(group, entry => entry.open * Math.sign(entry.amount)),
  }));
}

/** Finds what has the row's amount and a phrase that is in the row's text. */
function finderBy(
  all: Recorded[],
  phraseOf: (entry: OpenEntry) => string,
): (row: Clues) => Recorded[] {
  const groups = groupBy(all, ({ amount, entries }) => `${amount} ${phraseOf(entries[0])}`);
  const phrases = new Set(all.map(({ entries }) => phraseOf(entries[0])));
  const findPhrases = phraseFinder([...phrases], phrase =>
    termsOf(phrase).every(isNumeric) ? [] : [phrase],
  );
  return row =>
    findPhrases(row.terms).flatMap(phrase => groups.get(`${row.amount} ${phrase}`) ?? []);
}

function nearest(
  row: Clues,
  candidates: Recorded[] = [],
  mostDays = MOST_DAYS_OFF,
): Recorded | null {
  let best: Recorded | null = null;
  let bestDays = mostDays + 1;
  for (const candidate of candidates) {
    const isOpen = sumOf(candidate.entries, entry => entry.open) >= row.sum;
    if (isOpen && candidate.date !== best?.date && daysApart(row, candidate) < bestDays) {
      best = candidate;
      bestDays = daysApart(row, candidate);
    }
    if (bestDays === 0) {
      break;
    }
  }
  return best;
}

function take(row: Clues, recorded: Recorded | null, sureDays: number | null): Proposal | null {
  if (!recorded) {
    return null;
  }
  const parts = recorded.entries.map(entry => {
    const amount = Math.min(entry.open, row.sum);
    entry.open -= amount;
    return { id: entry.id, amount, label: entry.label };
  });
  return {
    match: { kind: 'recorded', parts },
    isSure: sureDays !== null && daysApart(row, recorded) <= sureDays,
  };
}

/** The rules that recognise what was entered by hand, or by payroll. */
export function entryRules(open: OpenEntry[]): EntryRules {
  const all = recordedIn(open.map(entry => ({ ...entry })));
  const byAmount = groupBy(all, ({ amount }) => amount);
  const byKind = groupBy(all, ({ entries }) => entries[0].kind);
  const byKindAndAmount = groupBy(all, ({ entries, amount }) => `${entries[0].kind} ${amount}`);
  const withNumber = finderBy(all, entry => paperOf(entry).number);
  const withParty = finderBy(all, entry => paperOf(entry).party);
  const lookalike = (row: Clues): Recorded | null =>
    nearest(row, byAmount.get(row.amount), SURE_DAYS_OFF);

  return {
    byNumber: row => take(row, nearest(row, withNumber(row)), SURE_DAYS_OFF),

    byPartyOrPurpose(row) {
      const withPurpose = byKindAndAmount.get(`${row.purpose?.kind} ${row.amount}`);
      return take(row, nearest(row, withParty(row)) ?? nearest(row, withPurpose), SURE_DAYS_OFF);
    },

    asPartOfTotal(row) {
      const { kind, isPlain = false } = row.purpose ?? {};
      // A payment to the treasury's single account does not say which taxes it is for.
      const wanted = kind === 'taxPaid' && !isPlain ? 'wageTaxesPaid' : kind;
      const totals = wanted && TOTALS.includes(wanted) ? byKind.get(wanted) : [];
      return take(row, nearest(row, totals), isPlain && kind !== 'feePaid' ? SURE_DAYS_OFF : null);
    },

    byAmount: row => take(row, lookalike(row), null),

    hasLookalike(row) {
      const alike = (row.purpose && byKind.get(row.purpose.kind)) ?? [];
      const isLeftOver = (recorded: Recorded): boolean => recorded.entries[0].open > 0 && daysApart(row, recorded) <= SURE_DAYS_OFF;
      return lookalike(row) !== null || alike.some(isLeftOver);
    },
  };
}
