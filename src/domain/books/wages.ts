import type { Company } from '../companies/company';
import type { Day } from '../dates/days';
import { lastDayOf, type Month } from '../dates/months';
import { correctionDay } from '../ledger/lock';
import type { Posting } from '../ledger/posting';
import type { Bani } from '../money/bani';

/**
 * A month's wages cost what its closed payroll says or, without one, what was paid for it. So they
 * count once, whether or not payroll is run in the app, and whichever is recorded first.
 */
export interface WageMonth {
  id: Month;
  /** Wages and their taxes together. */
  paid: Bani;
  payrollCost: Bani | null;
  /** How many times its payroll was closed or reopened. */
  revision: number;
}

export function untouchedWageMonth(month: Month): WageMonth {
  return { id: month, paid: 0, payrollCost: null, revision: 0 };
}

/** Wages are a cost of the month in which they were earned. */
export function wageCostDate(
  company: Pick<Company, 'lockedThrough'>,
  month: Month,
  paidOn: Day,
): Day {
  const monthEnd = lastDayOf(month);
  return paidOn < monthEnd ? paidOn : correctionDay(company, monthEnd, paidOn);
}

/** Moves the month's cost to that of its payroll or, given null, back to what was paid. */
export function payrollPosting(wages: WageMonth, payrollCost: Bani | null): Posting {
  const difference = (payrollCost ?? wages.paid) - (wages.payrollCost ?? wages.paid);
  return {
    id: `payroll-${wages.id}-${wages.revision + 1}`,
    kind: 'payroll',
    isReversal: payrollCost === null,
    date: lastDayOf(wages.id),
    source: { type: 'payroll', id: wages.id },
    label: '',
    movements: { expense: difference, payable: difference },
  };
}
