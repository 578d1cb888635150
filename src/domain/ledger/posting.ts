import type { Company } from '../companies/company';
import type { Day, Instant } from '../dates/days';
import { formatDay } from '../dates/format';
import { AppError } from '../errors/AppError';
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
  'invoice' | 'storno' | 'receipt' | 'refund' | 'payroll' | 'payrollPayment';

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
  movements: Movements;
}

export interface LedgerEntry extends Required<Omit<Posting, 'movements'>> {
  account: Account;
  amount: Bani;
  createdAt: Instant;
}

export function entriesOf(
  { movements, isReversal = false, ...posting }: Posting,
  createdAt: Instant,
): LedgerEntry[] {
  return ACCOUNTS.map(account => ({
    ...posting,
    id: `${posting.id}-${account}`,
    isReversal,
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

export function refuseIfLocked({ lockedThrough }: Pick<Company, 'lockedThrough'>, date: Day): void {
  if (lockedThrough !== null && date <= lockedThrough) {
    throw new AppError('common.booksLocked', { date: formatDay(lockedThrough) });
  }
}
