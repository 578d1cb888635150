import { byDate, type Day, type Instant } from '../dates/days';
import { formatDay } from '../dates/format';
import { type Bani, LEI, sumOf } from '../money/bani';
import type { RecordRef } from '../records/RecordRef';
import type { Match } from './match';
import type { Balance, NewMovement, StatementFormat } from './movement';

export const MAX_STATEMENT_ROWS = 10_000;

/** As many as one transaction books. */
export const ROWS_PER_PAGE = 50;

/** A row is `foreign` when it is not in lei, and `locked` when its day's books are. */
export const ROW_STATES = ['sure', 'unsure', 'locked', 'foreign', 'done'] as const;
export type RowState = (typeof ROW_STATES)[number];

/** Ties a row to an entry of the ledger's bank account, which no other row can then stand for. */
export interface Claim {
  entryId: string;
  date: Day;
  /** Without its sign. */
  amount: Bani;
  source: RecordRef;
  label: string;
}

export interface BankRow extends NewMovement {
  /** Its place in the statement, from 0. */
  index: number;
  state: RowState;
  /** A proposal, until the row is done. */
  match: Match | null;
  claims: Claim[];
}

/** Rows are stored together, so that a whole statement is written in one transaction. */
export interface BankPage {
  id: string;
  statementId: string;
  format: StatementFormat;
  from: Day;
  to: Day;
  rows: BankRow[];
  /** Those of its rows, for queries. */
  states: RowState[];
}

export interface BankStatement {
  /** Sorts the latest first. */
  id: string;
  fileName: string;
  accounts: string[];
  from: Day;
  to: Day;
  /** Of its accounts in lei together. */
  closing: { date: Day; amount: Bani } | null;
  /** How many of the file's rows were left out, because earlier statements have them. */
  repeatedCount: number;
  counts: Record<RowState, number>;
  isWaiting: boolean;
  isAnnounced: boolean;
  /** The proposals allow for all that was posted until then, and for this lock. */
  matchedAt: Instant;
  lockedThrough: Day | null;
  /** Rises when a proposal changes, so that users confirm only what they have seen. */
  revision: number;
}

export function pageIdOf(statementId: string, rowIndex: number): string {
  return `${statementId}-${String(Math.floor(rowIndex / ROWS_PER_PAGE)).padStart(4, '0')}`;
}

export function statesOf(rows: BankRow[]): RowState[] {
  return ROW_STATES.filter(state => rows.some(row => row.state === state));
}

export function waitingCount({ counts }: Pick<BankStatement, 'counts'>): number {
  return counts.sure + counts.unsure;
}

/** The statement once the rows `before` have become the rows `after`. */
export function recounted(
  statement: BankStatement,
  before: BankRow[],
  after: BankRow[],
): BankStatement {
  const counts = { ...statement.counts };
  before.forEach(({ state }) => counts[state]--);
  after.forEach(({ state }) => counts[state]++);
  return { ...statement, counts, isWaiting: waitingCount({ counts }) > 0 };
}

export function periodOf({ from, to }: Pick<BankStatement, 'from' | 'to'>): string {
  return from === to ? formatDay(from) : `${formatDay(from)} – ${formatDay(to)}`;
}

/** Adds up the last balance of each account in lei. */
export function closingOf(closings: Balance[]): BankStatement['closing'] {
  const inLei = closings.filter(({ currency }) => currency === LEI).sort(byDate);
  const lastByAccount = new Map(inLei.map(balance => [balance.account, balance.amount]));
  const amount = sumOf([...lastByAccount.values()], last => last);
  return inLei.length === 0 ? null : { date: inLei[inLei.length - 1].date, amount };
}
