import type { Month } from '../domain/dates/months';
import { spanOfMonths } from '../domain/dates/spans';
import {
  type AttendanceMonth,
  type AttendanceSheet,
  GRID_PAGE_SIZE,
} from '../domain/hr/attendance';
import type { Employee, EmployeeStatus, PersonnelFile } from '../domain/hr/employee';
import { companyPath } from './companies';
import { type Condition, type ListSource, matching, type RecordSource } from './sources';

export function employeeSource(companyId: string, id: string): RecordSource<Employee> {
  return { path: companyPath(companyId, 'employees', id), saved: true };
}

export function personnelFileSource(companyId: string, id: string): RecordSource<PersonnelFile> {
  return { path: companyPath(companyId, 'personnelFiles', id), saved: false };
}

/** By name; the hits of a search come in no order. */
export function employeesSource(
  companyId: string,
  search: string,
  status: EmployeeStatus | null,
): ListSource<Employee> {
  const words = matching(search);
  const ofStatus: Condition[] = status ? [['status', '==', status]] : [];
  return {
    path: companyPath(companyId, 'employees'),
    where: [...words, ...ofStatus],
    orderBy: words.length > 0 ? [] : [['sortKey', 'asc']],
    pageSize: 50,
    saved: words.length === 0,
  };
}

/** A page of those employed in a month, and one more if another page follows. */
export function monthStaffSource(
  companyId: string,
  month: Month,
  after = '',
): ListSource<Employee> {
  const { from, to } = spanOfMonths(month);
  return {
    path: companyPath(companyId, 'employees'),
    where: [
      ['sortKey', '>', after],
      ['employedThrough', '>=', from],
      ['hireDate', '<=', to],
    ],
    orderBy: [['sortKey', 'asc']],
    pageSize: GRID_PAGE_SIZE + 1,
    saved: true,
  };
}

/** The sheets of the page of employees that lies between two sort keys. */
export function sheetsSource(
  companyId: string,
  month: Month,
  after: string,
  through: string | null,
): ListSource<AttendanceSheet> {
  const upToLast: Condition[] = through ? [['sortKey', '<=', through]] : [];
  return {
    path: companyPath(companyId, 'attendance'),
    where: [['month', '==', month], ['sortKey', '>', after], ...upToLast],
    orderBy: [['sortKey', 'asc']],
    // The keys bound the page. Between them may also lie sheets of people whose dates have moved.
    pageSize: 20 * GRID_PAGE_SIZE,
    saved: true,
  };
}

export function attendanceMonthSource(
  companyId: string,
  month: Month,
): RecordSource<AttendanceMonth> {
  return { path: companyPath(companyId, 'attendanceMonths', month), saved: true };
}
