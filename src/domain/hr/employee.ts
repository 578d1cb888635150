import type { Day } from '../dates/days';
import type { Month } from '../dates/months';
import type { Span } from '../dates/spans';
import { workingDaysOf } from '../dates/workingDays';
import type { Cnp } from '../identifiers/cnp';
import type { Bani } from '../money/bani';
import type { SearchKeys } from '../text/searchKeys';

export const LEAVE_STATUSES = ['vacation', 'medical_leave', 'childcare_leave'] as const;
export type LeaveStatus = (typeof LEAVE_STATUSES)[number];

export const EMPLOYED_STATUSES = ['active', ...LEAVE_STATUSES] as const;
export type EmployedStatus = (typeof EMPLOYED_STATUSES)[number];

export const EMPLOYEE_STATUSES = [...EMPLOYED_STATUSES, 'terminated'] as const;
export type EmployeeStatus = (typeof EMPLOYEE_STATUSES)[number];

export interface Leave extends Span {
  status: LeaveStatus;
}

export interface ContractDates {
  hireDate: Day;
  /** The last day under contract. */
  lastDay: Day | null;
}

/** All that decides someone's status on any day. */
export interface Employment extends ContractDates {
  /** In order, and never overlapping. */
  leaves: Leave[];
}

/** Today's status, stored so that lists can filter by it. */
export interface Standing {
  status: EmployeeStatus;
  statusFrom: Day;
  /** When the daily job has to work the status out again. */
  statusChangesOn: Day | null;
}

/** What lists and the grid read, and the phone keeps. It holds no CNP and no pay. */
export interface Employee extends Employment, Standing {
  id: string;
  name: string;
  jobTitle: string;
  /** Alphabetical and unique, so that a page can start after it. */
  sortKey: string;
  searchKeys: SearchKeys;
  /** `lastDay` for queries, which cannot compare a null. */
  employedThrough: Day;
}

/** The contract and the payroll facts, from one day until the next change. */
export interface Terms {
  from: Day;
  /** For a whole month at `hoursPerDay`. */
  grossSalary: Bani;
  hoursPerDay: number;
  /** `HH:mm` */
  startTime: string;
  vacationDaysPerYear: number;
  mainJob: boolean;
  dependants: number;
  schoolChildren: number;
  /** For each day worked; 0 when there are none. */
  mealTicket: Bani;
  /** Contributions are due on the real pay, even below the minimum wage. */
  minimumBaseExempt: boolean;
}

/** The private half of an employee, under the same id. The phone never keeps it. */
export interface PersonnelFile {
  id: string;
  nationalId: Cnp;
  idCard: string;
  address: string;
  iban: string | null;
  contractNumber: string;
  /** In order. The first starts on the hire date. */
  terms: Terms[];
  /** When the person was entered. The app cannot vouch for their earlier pay, leave or absences. */
  firstMonth: Month;
  /** Days still due from the years before that of `firstMonth`. */
  carriedVacationDays: number;
}

export interface EmployeeWithFile {
  employee: Employee;
  file: PersonnelFile;
}

export function isEmployedOn({ hireDate, lastDay }: ContractDates, day: Day): boolean {
  return hireDate <= day && (lastDay === null || day <= lastDay);
}

export function isEmployedDuring(
  { hireDate, lastDay }: ContractDates,
  { from, to }: Span,
): boolean {
  return hireDate <= to && (lastDay === null || from <= lastDay);
}

/** The month's working days on which someone is under contract. */
export function contractDaysOf(contract: ContractDates, month: Month): Day[] {
  return workingDaysOf(month).filter(day => isEmployedOn(contract, day));
}
