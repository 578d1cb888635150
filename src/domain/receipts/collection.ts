import { type Day, daysBetween } from '../dates/days';
import type { Month } from '../dates/months';
import { type Bani, sumOf } from '../money/bani';
import type { Period } from '../reports/periods';
import type { Method } from './receipt';

export interface OpenInvoices {
  amount: Bani;
  count: number;
}

/** Running sums that move with each invoice and receipt, so that no report has to read those. */
export interface CollectionTotals {
  openByDueDate?: Record<Day, OpenInvoices>;
  /** Net of reversals and refunds. */
  collected?: Record<Month, Partial<Record<Method, Bani>>>;
}

/** By days past the due date. */
const AGES = [
  { age: 'notDue', from: -Infinity, to: 0 },
  { age: 'upTo30', from: 1, to: 30 },
  { age: 'upTo60', from: 31, to: 60 },
  { age: 'upTo90', from: 61, to: 90 },
  { age: 'over90', from: 91, to: Infinity },
] as const;

interface AgeGroup extends OpenInvoices {
  age: (typeof AGES)[number]['age'];
}

function together(groups: OpenInvoices[]): OpenInvoices {
  return {
    amount: sumOf(groups, ({ amount }) => amount),
    count: sumOf(groups, ({ count }) => count),
  };
}

export function allOpen({ openByDueDate = {} }: CollectionTotals): OpenInvoices {
  return together(Object.values(openByDueDate));
}

export function openByAge({ openByDueDate = {} }: CollectionTotals, today: Day): AgeGroup[] {
  const days = Object.entries(openByDueDate)
    .filter(([, open]) => open.count > 0)
    .map(([dueDate, open]) => ({ ...open, late: daysBetween(dueDate, today) }));
  return AGES.map(({ age, from, to }) => ({
    age,
    ...together(days.filter(({ late }) => late >= from && late <= to)),
  }));
}

export function allOverdue(totals: CollectionTotals, today: Day): OpenInvoices {
  return together(openByAge(totals, today).filter(({ age }) => age !== 'notDue'));
}

export function collectedIn(
  { collected = {} }: CollectionTotals,
  { first, last }: Period,
): Record<Method | 'total', Bani> {
  const months = Object.keys(collected).filter(month => month >= first && month <= last);
  const cash = sumOf(months, month => collected[month].cash ?? 0);
  const bank = sumOf(months, month => collected[month].bank ?? 0);
  return { cash, bank, total: cash + bank };
}
