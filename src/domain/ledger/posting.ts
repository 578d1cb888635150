import type { EventKind } from '../books/event';
import type { Day, Instant } from '../dates/days';
import type { Bani } from '../money/bani';
import type { RecordRef } from '../records/RecordRef';

export const ACCOUNTS = [
  'income',
  'expense',
  'cash',
  'bank',
  'vat_in',
  'vat_out',
  'stock',
  'receivable',
  'payable',
] as const;
export type Account = (typeof ACCOUNTS)[number];

/** By how much each account moves. */
export type Movements = Partial<Record<Account, Bani>>;

export type PostingKind =
  | EventKind
  | 'invoice'
  | 'storno'
  | 'receipt'
  | 'refund'
  | 'purchase'
  | 'purchasePayment'
  | 'payroll';

/** What one event does to the books. */
export interface Posting {
  /** Derived from the source record, so that the event cannot be posted twice. */
  id: string;
  kind: PostingKind;
  isReversal?: boolean;
  date: Day;
  source: RecordRef;
  /** Names the source in a list of entries. Never a user's name or an employee's. */
  label: string;
  /** Puts the event on that customer's statement. */
  customerId?: string;
  movements: Movements;
}

export interface LedgerEntry extends Required<Omit<Posting, 'movements' | 'customerId'>> {
  account: Account;
  amount: Bani;
  createdAt: Instant;
}

export function entriesOf(
  { id, kind, isReversal = false, date, source, label, movements }: Posting,
  createdAt: Instant,
): LedgerEntry[] {
  return ACCOUNTS.map(account => ({
    id: `${id}-${account}`,
    kind,
    isReversal,
    date,
    source,
    label,
    account,
    amount: movements[account] ?? 0,
    createdAt,
  })).filter(entry => entry.amount !== 0);
}

/** Entries are never edited or deleted: a mistake gets the opposite ones. */
export function reversalOf(posting: Posting, date: Day): Posting {
  const opposites = Object.entries(posting.movements).map(([account, amount]) => [
    account,
    0 - amount,
  ]);
  return {
    ...posting,
    id: `${posting.id}-reversal`,
    isReversal: true,
    date,
    movements: Object.fromEntries(opposites),
  };
}
