import { type Day, earlierOf } from '../../dates/days';
import { lastDayOf, monthOf } from '../../dates/months';
import { yearOf } from '../../dates/years';
import { type Attendance, type AttendanceCode, countOf } from '../../hr/attendance';
import {
  contractDaysOf,
  type EmployeeWithFile,
  type PersonnelFile,
  type Terms,
} from '../../hr/employee';
import { termsOn } from '../../hr/terms';
import { birthDateOf } from '../../identifiers/cnp';
import type { Entry } from '../entry';
import type { LegalValues } from '../law';
import type { DayCounts, Payslip } from '../payslip';

// Labour Code art. 112.
export const FULL_TIME_HOURS = 8;
const MINORS_FULL_TIME_HOURS = 6;
const ADULT_AGE = 18;

/** All that one employee's pay for one month depends on. */
export interface PayFacts extends Attendance, EmployeeWithFile {
  law: LegalValues;
  entry: Entry;
  /** Their payslips from closed runs, for the months that `historyMonthsOf` names. */
  history: Payslip[];
}

/** A blank working day counts as worked: the month closed because a free day made up for it. */
export function daysMarked(
  { employee, month, cells }: Attendance,
  ...codes: AttendanceCode[]
): Day[] {
  return contractDaysOf(employee, month).filter(day => codes.includes(cells[day] ?? 'W'));
}

/** The days on which the contract is not suspended, and so earns its salary. */
export function activeDaysOf(attendance: Attendance): Day[] {
  return daysMarked(attendance, 'W', 'V');
}

export function dayCountsOf(attendance: Attendance): DayCounts {
  const count = (code: AttendanceCode): number => daysMarked(attendance, code).length;
  return {
    worked: count('W'),
    vacation: count('V'),
    sick: count('ML'),
    childcare: count('CL'),
    absent: count('A'),
    extra: countOf(attendance.cells, 'W') - count('W'),
  };
}

export function isLeaving({ employee, month }: Attendance): boolean {
  return monthOf(employee.employedThrough) === month;
}

export function birthdayAt(age: number, { nationalId }: PersonnelFile): Day {
  const born = birthDateOf(nationalId);
  return `${yearOf(born) + age}${born.slice(4)}`;
}

export function fullTimeHoursOn(file: PersonnelFile, day: Day): number {
  return day < birthdayAt(ADULT_AGE, file) ? MINORS_FULL_TIME_HOURS : FULL_TIME_HOURS;
}

/** The terms on the month's last day under contract. */
export function closingTermsOf({ employee, file, month }: PayFacts): Terms {
  return termsOn(file.terms, earlierOf(lastDayOf(month), employee.employedThrough));
}
