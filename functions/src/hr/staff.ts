import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { Month } from '../../../src/domain/dates/months';
import { spanOfMonths } from '../../../src/domain/dates/spans';
import { type Attendance, attendanceOf, isOnTheRoll } from '../../../src/domain/hr/attendance';
import type { Employee, EmployeeWithFile } from '../../../src/domain/hr/employee';
import { chunksOf } from '../../../src/domain/lists/groups';
import { found, recordsOf } from '../core/firestore';
import { pagesOf } from '../core/pages';
import { readAll } from '../core/readAll';
import {
  attendanceMonthsOf,
  employedDuring,
  employeesOf,
  personnelFilesOf,
  sheetOf,
} from './records';

// The list's records are small, so one query brings enough for many pages of files and sheets.
const ROSTER_PAGE = 3000;
const STAFF_PAGE = 300;

export type EmployeeMonth = EmployeeWithFile & Attendance;

function read<T>(document: DocumentReference<T>, tx?: Transaction): Promise<DocumentSnapshot<T>> {
  return tx ? tx.get(document) : document.get();
}

export async function readEmployee(
  companyId: string,
  employeeId: string,
  tx?: Transaction,
): Promise<EmployeeWithFile> {
  const [employee, file] = await Promise.all([
    read(employeesOf(companyId).doc(employeeId), tx),
    read(personnelFilesOf(companyId).doc(employeeId), tx),
  ]);
  return { employee: found(employee), file: found(file) };
}

export async function isMonthClosed(
  companyId: string,
  month: Month,
  tx?: Transaction,
): Promise<boolean> {
  return (await read(attendanceMonthsOf(companyId).doc(month), tx)).data()?.closed ?? false;
}

export async function hasStaffIn(companyId: string, month: Month): Promise<boolean> {
  return !(await employedDuring(companyId, spanOfMonths(month)).limit(1).get()).empty;
}

/** Whether a month in which someone was employed is still open. Two reads at most. */
export async function isAttendanceDue(companyId: string, month: Month): Promise<boolean> {
  return !(await isMonthClosed(companyId, month)) && hasStaffIn(companyId, month);
}

export async function withFiles(
  companyId: string,
  employees: Employee[],
): Promise<EmployeeWithFile[]> {
  const files = await readAll(employees.map(({ id }) => personnelFilesOf(companyId).doc(id)));
  return employees.map((employee, index) => ({ employee, file: found(files[index]) }));
}

export async function withAttendance(
  companyId: string,
  month: Month,
  employees: Employee[],
): Promise<EmployeeMonth[]> {
  const [isClosed, staff, sheets] = await Promise.all([
    isMonthClosed(companyId, month),
    withFiles(companyId, employees),
    readAll(employees.map(({ id }) => sheetOf(companyId, month, id))),
  ]);
  return staff.flatMap(({ employee, file }, index) => {
    const sheet = sheets[index].data();
    return isOnTheRoll(isClosed, sheet)
      ? { ...attendanceOf(employee, month, sheet?.cells), file }
      : [];
  });
}

/** A month's employees by name, with their files and attendance, a page at a time. */
export async function* employeeMonthPages(
  companyId: string,
  month: Month,
): AsyncGenerator<EmployeeMonth[]> {
  for await (const page of pagesOf(employedDuring(companyId, spanOfMonths(month)), ROSTER_PAGE)) {
    for (const employees of chunksOf(recordsOf(page), STAFF_PAGE)) {
      yield withAttendance(companyId, month, employees);
    }
  }
}
