import type { Day } from '../dates/days';
import { addMonths, firstDayOf, type Month, monthOf, monthsBetween } from '../dates/months';
import { spanOfMonths } from '../dates/spans';
import { workingDaysOf } from '../dates/workingDays';
import { type Bani, shareOf, sumOf } from '../money/bani';
import type { Period } from '../reports/periods';
import {
  contractDaysOf,
  type EmployedStatus,
  type EmployeeStatus,
  type EmployeeWithFile,
  isEmployedDuring,
} from './employee';
import { statusOn } from './status';
import { termsOn } from './terms';

const CHARTED_MONTHS = 12;

interface MonthFigures {
  month: Month;
  salaryCost: Bani;
  headcount: number;
  /** Working days, added up over the people counted. */
  days: number;
}

export interface HrReport {
  period: Period;
  /** When set, the months count only the days spent in this status, and those who spent them. */
  status: EmployedStatus | null;
  /** The twelve that lead up to `asOf`. */
  months: MonthFigures[];
  /** The period's last day, or today while it runs. */
  asOf: Day;
  /** The period's employees, by their status on `asOf`. */
  breakdown: Record<EmployeeStatus, number>;
  /** The employer's full cost, in the period's months that have a closed payroll. */
  fullCosts: Record<Month, Bani>;
}

/** Medical and childcare leave bring an allowance, which is not salary. */
export function isSalaried(status: EmployeeStatus): boolean {
  return status === 'active' || status === 'vacation';
}

/** Each working day costs its share of the salary in force on that day. */
function salaryCostOf({ employee, file }: EmployeeWithFile, month: Month, days: Day[]): Bani {
  const salaried = days.filter(day => isSalaried(statusOn(employee, day)));
  const salaries = sumOf(salaried, day => termsOn(file.terms, day).grossSalary);
  return shareOf(salaries, 1, workingDaysOf(month).length);
}

function addToMonth(
  figures: MonthFigures,
  staff: EmployeeWithFile[],
  status: EmployedStatus | null,
): MonthFigures {
  const { month } = figures;
  const span = spanOfMonths(month);
  const counted = staff
    .filter(({ employee }) => isEmployedDuring(employee, span))
    .map(records => ({
      records,
      days: contractDaysOf(records.employee, month).filter(
        day => status === null || statusOn(records.employee, day) === status,
      ),
    }))
    .filter(({ days }) => status === null || days.length > 0);
  const salaryCost = sumOf(counted, ({ records, days }) => salaryCostOf(records, month, days));
  return {
    month,
    salaryCost: figures.salaryCost + salaryCost,
    headcount: figures.headcount + counted.length,
    days: figures.days + sumOf(counted, ({ days }) => days.length),
  };
}

export function emptyReport(period: Period, status: EmployedStatus | null, today: Day): HrReport {
  const { from, to } = spanOfMonths(period.first, period.last);
  const asOf = from <= today && today < to ? today : to;
  const months = monthsBetween(addMonths(monthOf(asOf), 1 - CHARTED_MONTHS), monthOf(asOf));
  return {
    period,
    status,
    months: months.map(month => ({ month, salaryCost: 0, headcount: 0, days: 0 })),
    asOf,
    breakdown: { active: 0, vacation: 0, medical_leave: 0, childcare_leave: 0, terminated: 0 },
    fullCosts: {},
  };
}

/** Counts more people in, so that a large company can be added up a page at a time. */
export function addToReport(report: HrReport, staff: EmployeeWithFile[]): HrReport {
  const breakdown = { ...report.breakdown };
  const soFar = { from: firstDayOf(report.period.first), to: report.asOf };
  for (const { employee } of staff) {
    if (isEmployedDuring(employee, soFar)) {
      breakdown[statusOn(employee, report.asOf)]++;
    }
  }
  const months = report.months.map(figures => addToMonth(figures, staff, report.status));
  return { ...report, months, breakdown };
}

export function periodMonthsOf({ period, months }: HrReport): MonthFigures[] {
  return months.filter(({ month }) => month >= period.first);
}

/** The cost and the days of the whole period, and the headcount of its last month. */
export function periodFiguresOf(report: HrReport): MonthFigures {
  const own = periodMonthsOf(report);
  return {
    ...own[own.length - 1],
    salaryCost: sumOf(own, ({ salaryCost }) => salaryCost),
    days: sumOf(own, ({ days }) => days),
  };
}

/** Null while none of the period's payrolls is closed. */
export function fullCostOf({ fullCosts }: HrReport): Bani | null {
  const costs = Object.values(fullCosts);
  return costs.length > 0 ? sumOf(costs, cost => cost) : null;
}
