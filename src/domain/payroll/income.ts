import type { Month } from '../dates/months';
import { objectOf } from '../records/objectOf';
import { type Figures, paidDaysOf, type Payslip } from './payslip';

const CERTIFIED = [
  'gross',
  'mealTickets',
  'cas',
  'cass',
  'deduction',
  'taxBase',
  'tax',
  'net',
] as const;

/** One row of an income certificate. */
export interface MonthIncome extends Pick<Figures, (typeof CERTIFIED)[number]> {
  month: Month;
  paidDays: number;
}

export function monthIncomeOf({ month, days, figures }: Payslip): MonthIncome {
  return { month, paidDays: paidDaysOf(days), ...objectOf(CERTIFIED, figure => figures[figure]) };
}
