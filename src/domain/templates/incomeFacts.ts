import type { Day } from '../dates/days';
import { formatMonth } from '../dates/format';
import { addMonths, type Month, monthOf } from '../dates/months';
import { yearOf } from '../dates/years';
import { amountAsTyped, type Bani, formatLei, sumOf } from '../money/bani';
import type { MonthIncome } from '../payroll/income';
import type { Facts } from './placeholders';

export const INCOME_PERIODS = ['months3', 'months6', 'months12', 'thisYear', 'lastYear'] as const;
export type IncomePeriod = (typeof INCOME_PERIODS)[number];

export function monthsOf(period: IncomePeriod, today: Day): [first: Month, last: Month] {
  const [month, year] = [monthOf(today), yearOf(today)];
  const past = (count: number): [Month, Month] => [addMonths(month, -count), addMonths(month, -1)];
  const spans: Record<IncomePeriod, [Month, Month]> = {
    months3: past(3),
    months6: past(6),
    months12: past(12),
    thisYear: [`${year}-01`, month],
    lastYear: [`${year - 1}-01`, `${year - 1}-12`],
  };
  return spans[period];
}

/** The period that it names is the one that the closed runs cover, which may be shorter. */
export function incomeFacts(months: MonthIncome[]): Facts {
  if (months.length === 0) {
    return {};
  }
  const names = months.map(({ month }) => formatMonth(month, 'ro'));
  const lines = months.map(
    ({ gross, net }, index) => `${names[index]}: brut ${formatLei(gross)}, net ${formatLei(net)}`,
  );
  const total = (amountOf: (month: MonthIncome) => Bani): string =>
    amountAsTyped(sumOf(months, amountOf));
  return {
    'income.period': names.length === 1 ? names[0] : `${names[0]} – ${names[names.length - 1]}`,
    'income.months': lines.join('\n'),
    'income.gross': total(({ gross }) => gross),
    'income.mealTickets': total(({ mealTickets }) => mealTickets),
    'income.contributions': total(({ cas, cass }) => cas + cass),
    'income.deductions': total(({ deduction }) => deduction),
    'income.tax': total(({ tax }) => tax),
    'income.net': total(({ net }) => net),
  };
}
