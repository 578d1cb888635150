import { type Month, monthOf } from '../dates/months';
import type { LedgerEntry, Movements } from './posting';

/** The ledger, summed by month. Every report is worked out from this one small record. */
export type MonthlyTotals = Record<Month, Movements>;

export function totalsOf(entries: LedgerEntry[]): MonthlyTotals {
  const totals: MonthlyTotals = {};
  for (const { date, account, amount } of entries) {
    const month = (totals[monthOf(date)] ??= {});
    month[account] = (month[account] ?? 0) + amount;
  }
  return totals;
}
