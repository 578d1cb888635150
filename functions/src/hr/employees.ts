import { monthInFigures } from '../../../src/domain/dates/format';
import type { AttendanceSheet } from '../../../src/domain/hr/attendance';
import type { Month } from '../../../src/domain/dates/months';
import { AppError } from '../../../src/domain/errors/AppError';
import { altersMonth } from '../../../src/domain/hr/closedMonths';
import {
  type Employee,
  type EmployeeWithFile,
  isEmployedDuring,
} from '../../../src/domain/hr/employee';
import { editedRecords, newEmployeeRecords } from '../../../src/domain/hr/records';
import { withoutChange } from '../../../src/domain/hr/terms';
import type { Handler } from '../core/context';
import { found, recordsOf } from '../core/firestore';
import { type Change, once, type Outcome } from '../core/once';
import { employeesOf, personnelFilesOf, sheetsOf } from './records';
import { isMonthClosed, readEmployee } from './staff';

function about({ id, name }: Employee): Outcome<never> {
  return { subject: { type: 'employee', id }, label: name };
}

/** One person may be hired again, but not while an earlier contract runs. */
async function refuseTwin(
  { tx, company }: Change,
  { employee, file }: EmployeeWithFile,
): Promise<void> {
  const files = await tx.get(
    personnelFilesOf(company.id).where('nationalId', '==', file.nationalId),
  );
  for (const { id } of files.docs.filter(other => other.id !== employee.id)) {
    const twin = found(await tx.get(employeesOf(company.id).doc(id)));
    if (isEmployedDuring(twin, { from: employee.hireDate, to: employee.employedThrough })) {
      throw new AppError('hr.alreadyEmployed', { name: twin.name });
    }
  }
}

async function readSheets({ tx, company }: Change, employeeId: string): Promise<AttendanceSheet[]> {
  return recordsOf(await tx.get(sheetsOf(company.id).where('employeeId', '==', employeeId)));
}

async function lastClosedOf({ tx, company }: Change, months: Month[]): Promise<Month | undefined> {
  const closed = await Promise.all(months.map(month => isMonthClosed(company.id, month, tx)));
  return months.filter((_, index) => closed[index]).pop();
}

export function storeEmployee({ tx, company }: Change, { employee, file }: EmployeeWithFile): void {
  tx.set(employeesOf(company.id).doc(employee.id), employee);
  tx.set(personnelFilesOf(company.id).doc(employee.id), file);
}

/** Rewrites an employee's records, unless that would alter a month closed with them in it. */
async function revise(
  change: Change,
  employeeId: string,
  rewrite: (stored: EmployeeWithFile) => EmployeeWithFile,
): Promise<Outcome<void>> {
  const { tx, company } = change;
  const before = await readEmployee(company.id, employeeId, tx);
  const after = rewrite(before);
  const [sheets] = await Promise.all([readSheets(change, employeeId), refuseTwin(change, after)]);
  const altered = sheets
    .map(({ month }) => month)
    .filter(month => altersMonth(before, after, month));
  const closed = await lastClosedOf(change, altered);
  if (closed) {
    throw new AppError('hr.wouldChangeClosedMonth', { month: monthInFigures(closed) });
  }

  storeEmployee(change, after);
  const { sortKey } = after.employee;
  sheets
    .filter(sheet => sheet.sortKey !== sortKey)
    .forEach(({ id }) => tx.update(sheetsOf(company.id).doc(id), { sortKey }));
  return about(after.employee);
}

export const addEmployee: Handler<'hr', 'addEmployee'> = (input, context) =>
  once(input, context, async change => {
    const { id } = employeesOf(input.companyId).doc();
    const records = newEmployeeRecords(id, input, context.today);
    await refuseTwin(change, records);
    storeEmployee(change, records);
    return { ...about(records.employee), reply: { id } };
  });

export const editEmployee: Handler<'hr', 'editEmployee'> = (input, context) =>
  once(input, context, change =>
    revise(change, input.employeeId, stored => editedRecords(stored, input, context.today)),
  );

export const removeTerms: Handler<'hr', 'removeTerms'> = (input, context) =>
  once(input, context, change =>
    revise(change, input.employeeId, ({ employee, file }) => ({
      employee,
      file: { ...file, terms: withoutChange(file.terms, input.from) },
    })),
  );

/** For someone entered by mistake. Whoever is in a closed month gets a last day instead. */
export const removeEmployee: Handler<'hr', 'removeEmployee'> = (input, context) =>
  once(input, context, async change => {
    const { tx, company } = change;
    const employee = found(await tx.get(employeesOf(company.id).doc(input.employeeId)));
    const sheets = await readSheets(change, employee.id);
    const months = sheets.map(({ month }) => month);
    if (await lastClosedOf(change, months)) {
      throw new AppError('hr.hasClosedMonths');
    }
    sheets.forEach(({ id }) => tx.delete(sheetsOf(company.id).doc(id)));
    tx.delete(personnelFilesOf(company.id).doc(employee.id));
    tx.delete(employeesOf(company.id).doc(employee.id));
    return about(employee);
  });
