import {
  type EventDetails,
  type EventKind,
  eventSchema,
  isOverpayment,
} from '../../../src/domain/books/event';
import { eventPostings } from '../../../src/domain/books/eventPostings';
import { paymentPosting, type Purchase } from '../../../src/domain/books/purchase';
import type { WageMonth } from '../../../src/domain/books/wages';
import { AppError } from '../../../src/domain/errors/AppError';
import { parseOrRefuse } from '../../../src/domain/errors/validation';
import { newId } from '../../../src/domain/identifiers/ids';
import { receiptPosting } from '../../../src/domain/receipts/postings';
import type { Settlement } from '../../../src/domain/receipts/slots';
import { type Match, type Part, partsOf, surplusOf } from '../../../src/domain/statements/match';
import type { OpenEntry } from '../../../src/domain/statements/matching/openEntries';
import { goesWith, paperOfPurchase } from '../../../src/domain/statements/matching/openPaper';
import type { BankRow, Claim } from '../../../src/domain/statements/statement';
import { bookEvent } from '../books/events';
import { bookPayment } from '../books/payPurchase';
import { readPurchase } from '../books/purchases';
import { readWageMonth } from '../books/wages';
import type { Change } from '../core/once';
import { findOverpayer } from '../customers/overpayments';
import { readSettlement } from '../receipts/records';
import { recordBankPayment } from '../receipts/settle';
import { claimOn, claimsOnPosting, moveClaims, readOpenEntry } from './claims';

const MAX_NOTE_LENGTH = 60;

export type MatchedRow = BankRow & { match: Match };

/** A change with all that its rows touch, by id. Each row leaves them as the next will find them. */
interface Booking extends Change {
  settlements: Record<string, Settlement>;
  purchases: Record<string, Purchase>;
  entries: Record<string, OpenEntry>;
  wageMonths: Record<string, WageMonth>;
}

async function readBooking(change: Change, matches: Match[]): Promise<Booking> {
  async function readEach<T>(
    ids: string[],
    read: (change: Change, id: string) => Promise<T>,
  ): Promise<Record<string, T>> {
    return Object.fromEntries(
      await Promise.all([...new Set(ids)].map(async id => [id, await read(change, id)])),
    );
  }
  const idsOf = (kind: Match['kind']): string[] =>
    matches
      .filter(match => match.kind === kind)
      .flatMap(partsOf)
      .map(({ id }) => id);
  const months = matches.flatMap(match => (match.kind === 'event' && match.wageMonth) || []);

  const [settlements, purchases, entries, wageMonths] = await Promise.all([
    readEach(idsOf('invoices'), readSettlement),
    readEach(idsOf('purchases'), readPurchase),
    readEach(idsOf('recorded'), readOpenEntry),
    readEach(months, readWageMonth),
  ]);
  return { ...change, settlements, purchases, entries, wageMonths };
}

function collectInvoice(booking: Booking, { date }: BankRow, { id, amount }: Part): Claim[] {
  const paid = { amount, date, requestId: newId() };
  const { invoice, slots } = recordBankPayment(booking, booking.settlements[id], paid);
  booking.settlements[id] = { invoice, slots };
  const receipt = { ...slots[slots.length - 1], method: 'bank' } as const;
  return claimsOnPosting(booking, receiptPosting(receipt, invoice, {}));
}

function payPurchase(booking: Booking, row: BankRow, { id, amount }: Part): Claim[] {
  if (!goesWith(paperOfPurchase(booking.purchases[id]), row)) {
    throw new AppError('statements.doesNotFit');
  }
  const paid = bookPayment(booking, booking.purchases[id], {
    amount,
    date: row.date,
    account: 'bank',
  });
  booking.purchases[id] = paid;
  return claimsOnPosting(booking, paymentPosting(paid, paid.payments[paid.payments.length - 1]));
}

function tieToEntry({ entries }: Booking, row: BankRow, { id, amount }: Part): Claim[] {
  const entry = entries[id];
  if (entry.account !== 'bank' || Math.sign(entry.amount) !== Math.sign(row.amount)) {
    throw new AppError('statements.doesNotFit');
  }
  if (amount > entry.open) {
    throw new AppError('statements.entryTaken');
  }
  entry.open -= amount;
  return [claimOn(entry, amount)];
}

type BankEvent = Pick<EventDetails, 'kind' | 'date' | 'amount' | 'wageMonth' | 'note'>;

function recordEvent(booking: Booking, bankEvent: BankEvent, customerId?: string): Claim[] {
  const details = parseOrRefuse(eventSchema, { ...bankEvent, account: 'bank' });
  const wages = details.wageMonth === null ? null : booking.wageMonths[details.wageMonth];
  const event = bookEvent(booking, details, wages, customerId);
  return eventPostings(event, wages).flatMap(posting => claimsOnPosting(booking, posting));
}

/** Other rows' texts can name an employee or an owner, and the books name neither. */
function noteOf(kind: EventKind, { text, partyName }: BankRow): string {
  if (isOverpayment(kind)) {
    return partyName;
  }
  return kind === 'feePaid' && partyName === '' ? text.slice(0, MAX_NOTE_LENGTH) : '';
}

/** The money of a row that goes to no paper or entry. */
function eventOf(row: MatchedRow): BankEvent | null {
  const { match, date } = row;
  if (match.kind === 'event') {
    const { event: kind, wageMonth } = match;
    return { kind, date, wageMonth, amount: Math.abs(row.amount), note: noteOf(kind, row) };
  }
  const amount = surplusOf(match, row);
  if (amount === 0) {
    return null;
  }
  const note = partsOf(match)[0].label.slice(0, MAX_NOTE_LENGTH);
  return { kind: 'overpaymentReceived', date, wageMonth: null, amount, note };
}

async function overpayerOf(booking: Booking, row: MatchedRow): Promise<string | undefined> {
  const event = eventOf(row);
  if (!event) {
    return undefined;
  }
  const [paid] = partsOf(row.match);
  return paid ? booking.settlements[paid.id].invoice.customerId : findOverpayer(booking, event);
}

const BOOK_PART = { invoices: collectInvoice, purchases: payPurchase, recorded: tieToEntry };

function bookMatch(booking: Booking, row: MatchedRow, overpayerId?: string): Claim[] {
  const { match } = row;
  const claims =
    'parts' in match ? match.parts.flatMap(part => BOOK_PART[match.kind](booking, row, part)) : [];
  const event = eventOf(row);
  return event ? [...claims, ...recordEvent(booking, event, overpayerId)] : claims;
}

/** Reads, then writes. Returns the rows as done, for the caller to store in the same change. */
export async function bookMatches(change: Change, rows: MatchedRow[]): Promise<BankRow[]> {
  const booking = await readBooking(
    change,
    rows.map(row => row.match),
  );
  const overpayerIds = await Promise.all(rows.map(row => overpayerOf(booking, row)));
  return rows.map((row, at) => {
    const claims = bookMatch(booking, row, overpayerIds[at]);
    moveClaims(change, claims, 'take');
    return { ...row, state: 'done', claims };
  });
}
