import type { Day } from '../../dates/days';
import { monthOf } from '../../dates/months';
import type { PostingKind } from '../../ledger/posting';
import { groupBy } from '../../lists/groups';
import { type Bani, sumOf } from '../../money/bani';
import { MAX_PARTS, type Proposal } from '../match';
import { daysApart, nearestFinder } from '../nearInTime';
import type { Clues, Rule } from './clues';
import type { OpenEntry } from './openEntries';
import { isNumeric, phraseFinder, termsOf } from './phrases';

/** How far from the bank's date an entry is looked for, and how far it can be and still be sure. */
export const MAX_DAYS_OFF = 20;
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

/** An invoice or its overpayment is labelled `number · customer`, a purchase `supplier · number`. */
function paperOf({ kind, source, label }: OpenEntry): { number: string; party: string } {
  const [first, second = ''] = label.split(' · ');
  if (source.type === 'invoice' || kind === 'overpaymentReceived') {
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
  const together = [...days.values()].filter(({ length }) => length > 1 && length <= MAX_PARTS);
  return [...entries.map(entry => [entry]), ...together].map(group => ({
    entries: group,
    date: group[0].date,
    amount: sumOf(group, entry => entry.open * Math.sign(entry.amount)),
  }));
}

function covers({ sum }: Clues): (recorded: Recorded) => boolean {
  return ({ entries }) => entries[0].open > 0 && sumOf(entries, entry => entry.open) >= sum;
}

/** Wages and taxes are paid after their month, but fees are summed within it. */
function kindKeyOf(kind: PostingKind | undefined, date: Day): string {
  return kind === 'feePaid' ? `${kind} ${monthOf(date)}` : `${kind}`;
}

/** Finds what has the row's amount and a phrase that is in the row's text. */
function finderBy(
  all: Recorded[],
  phraseOf: (entry: OpenEntry) => string,
): (row: Clues) => Recorded | null {
  const find = nearestFinder(all, ({ amount, entries }) => `${amount} ${phraseOf(entries[0])}`);
  const phrases = new Set(all.map(({ entries }) => phraseOf(entries[0])));
  const findPhrases = phraseFinder([...phrases], phrase =>
    termsOf(phrase).every(isNumeric) ? [] : [phrase],
  );
  return row =>
    findPhrases(row.terms)
      .map(phrase => find(`${row.amount} ${phrase}`, row, MAX_DAYS_OFF, covers(row)))
      .find(Boolean) ?? null;
}

function take(row: Clues, recorded: Recorded | null, isTelling: boolean): Proposal | null {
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
    isSure: isTelling && daysApart(row, recorded) <= SURE_DAYS_OFF,
  };
}

/** The rules that recognise what was entered by hand, or by payroll. */
export function entryRules(open: OpenEntry[]): EntryRules {
  const all = recordedIn(open.map(entry => ({ ...entry })));
  const ofAmount = nearestFinder(all, ({ amount }) => `${amount}`);
  const ofKind = nearestFinder(all, ({ entries, date }) => kindKeyOf(entries[0].kind, date));
  const ofBoth = nearestFinder(all, ({ entries, amount }) => `${entries[0].kind} ${amount}`);
  const withNumber = finderBy(all, entry => paperOf(entry).number);
  const withParty = finderBy(all, entry => paperOf(entry).party);
  const withPurpose = (row: Clues): Recorded | null =>
    ofBoth(`${row.purpose?.kind} ${row.amount}`, row, MAX_DAYS_OFF, covers(row));
  const withAmount = (row: Clues): Recorded | null =>
    ofAmount(`${row.amount}`, row, SURE_DAYS_OFF, covers(row));

  return {
    byNumber: row => take(row, withNumber(row), true),

    byPartyOrPurpose: row => take(row, withParty(row) ?? withPurpose(row), true),

    asPartOfTotal(row) {
      const { kind, isPlain = false } = row.purpose ?? {};
      // A payment to the treasury's single account does not say which taxes it is for.
      const wanted = kind === 'taxPaid' && !isPlain ? 'wageTaxesPaid' : kind;
      if (!wanted || !TOTALS.includes(wanted)) {
        return null;
      }
      return take(
        row,
        ofKind(kindKeyOf(wanted, row.date), row, MAX_DAYS_OFF, covers(row)),
        isPlain && kind !== 'feePaid',
      );
    },

    byAmount: row => take(row, withAmount(row), false),

    hasLookalike(row) {
      const alike = ofKind(
        kindKeyOf(row.purpose?.kind, row.date),
        row,
        SURE_DAYS_OFF,
        ({ entries }) => entries[0].open > 0,
      );
      return (alike ?? withAmount(row)) !== null;
    },
  };
}
