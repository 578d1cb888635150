import type { CollectionReference, DocumentReference, Query } from 'firebase-admin/firestore';
import type { Month } from '../../../src/domain/dates/months';
import type { Span } from '../../../src/domain/dates/spans';
import type { AttendanceMonth, AttendanceSheet } from '../../../src/domain/hr/attendance';
import type { Employee, PersonnelFile } from '../../../src/domain/hr/employee';
import { companyCollection } from '../core/firestore';

export function employeesOf(companyId: string): CollectionReference<Employee> {
  return companyCollection(companyId, 'employees');
}

export function personnelFilesOf(companyId: string): CollectionReference<PersonnelFile> {
  return companyCollection(companyId, 'personnelFiles');
}

export function attendanceMonthsOf(companyId: string): CollectionReference<AttendanceMonth> {
  return companyCollection(companyId, 'attendanceMonths');
}

export function sheetsOf(companyId: string): CollectionReference<AttendanceSheet> {
  return companyCollection(companyId, 'attendance');
}

export function sheetOf(
  companyId: string,
  month: Month,
  employeeId: string,
): DocumentReference<AttendanceSheet> {
  return sheetsOf(companyId).doc(`${month}_${employeeId}`);
}

/** Those under contract on any day of the span, by name. */
export function employedDuring(companyId: string, { from, to }: Span): Query<Employee> {
  return employeesOf(companyId)
    .where('employedThrough', '>=', from)
    .where('hireDate', '<=', to)
    .orderBy('sortKey');
}
