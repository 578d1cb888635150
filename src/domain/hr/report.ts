import type { Day } from '../dates/days';
import { lastDayOf, type Month } from '../dates/months';
import { workingDaysOf } from '../dates/workingDays';
import { type Bani, shareOf, sumOf } from '../money/bani';
import {
  contractDaysOf,
  type EmployedStatus,
  type EmployeeStatus,
  type EmployeeWithFile,
  isEmployedDuring,
  spanOfMonths,
} from './employee';
import { statusOn } from './status';
import { termsOn } from './terms';

export const MOST_REPORT_MONTHS = 12;

/** Medical and childcare leave bring an allowance, which is not salary. */
const SALARIED: EmployeeStatus[] = ['active', 'vacation'];

export interface MonthFigures {
  month: Month;
  salaryCost: Bani;
  headcount: number;
  /** Working days, added up over the people counted. */
  days: number;
}

export interface HrReport {
  /** When set, the months count only the days spent in this status, and those who spent them. */
  status: EmployedStatus | null;
  months: MonthFigures[];
  /** The day that `breakdown` describes. */
  asOf: Day;
  breakdown: Record<EmployeeStatus, number>;
}

/** Each working day costs its share of the salary in force on that day. */
function salaryCostOf({ employee, file }: EmployeeWithFile, month: Month, days: Day[]): Bani {
  const salaried = days.filter(day => SALARIED.includes(statusOn(employee, day)));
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

export function emptyReport(months: Month[], status: EmployedStatus | null, today: Day): HrReport {
  const end = lastDayOf(months[months.length - 1]);
  return {
    status,
    months: months.map(month => ({ month, salaryCost: 0, headcount: 0, days: 0 })),
    asOf: end < today ? end : today,
    breakdown: { active: 0, vacation: 0, medical_leave: 0, childcare_leave: 0, terminated: 0 },
  };
}

/** Counts more people in, so that a large company can be added up a page at a time. */
export function addToReport(report: HrReport, staff: EmployeeWithFile[]): HrReport {
  const breakdown = { ...report.breakdown };
  for (const { employee } of staff) {
    if (employee.hireDate <= report.asOf) {
      breakdown[statusOn(employee, report.asOf)]++;
    }
  }
  const months = report.months.map(figures => addToMonth(figures, staff, report.status));
  return { ...report, months, breakdown };
}
