import { db } from '../../functions/src/core/firestore';
import { employeesOf, personnelFilesOf } from '../../functions/src/hr/records';
import { employeeMonthPages, readEmployee } from '../../functions/src/hr/staff';
import { monthOf } from '../../src/domain/dates/months';
import { NO_EDIT } from '../../src/domain/hr/schemas';
import { employeeRecords, newEmployee } from './employees';

/** Hires Barbu Andrei at 4,600 lei, unless `facts` say otherwise. Gives both records as one. */
export async function anEmployee(user, facts = {}) {
  const { id } = await user.call('hr', 'addEmployee', newEmployee(facts));
  return storedEmployee(user, { id });
}

export async function storedEmployee(user, { id }) {
  const { employee, file } = await readEmployee(user.companyId, id);
  return { ...employee, ...file };
}

/** Stores `Angajat 0001` and so on directly, which is far quicker than hiring each. */
export async function manyEmployees(user, count, facts = {}) {
  for (let first = 1; first <= count; first += 250) {
    const batch = db.batch();
    for (let number = first; number <= Math.min(count, first + 249); number++) {
      const name = `Angajat ${String(number).padStart(4, '0')}`;
      const { employee, file } = employeeRecords({ name, ...facts });
      batch.set(employeesOf(user.companyId).doc(employee.id), employee);
      batch.set(personnelFilesOf(user.companyId).doc(file.id), file);
    }
    await batch.commit();
  }
}

export function editEmployee(user, { id }, edit) {
  return user.call('hr', 'editEmployee', { employeeId: id, ...NO_EDIT, ...edit });
}

export function markDays(user, { id }, code, from, to = from) {
  const marks = [{ employeeId: id, from, to, code }];
  return user.call('hr', 'markDays', { month: monthOf(from), marks });
}

/** Marks every blank working day as worked, and closes the month. */
export async function aClosedMonth(user, month) {
  await user.call('hr', 'fillMonth', { month });
  await user.call('hr', 'closeMonth', { month });
}

/** Everyone's `{ employee, file, cells }`, by name. */
export async function attendanceIn(user, month) {
  const everyone = [];
  for await (const page of employeeMonthPages(user.companyId, month)) {
    everyone.push(...page);
  }
  return everyone;
}
