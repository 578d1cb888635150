import { inventedCnp } from '../../dev/demo/inventedCnp';
import { addDays } from '../../src/domain/dates/days';
import { editedRecords, newEmployeeRecords } from '../../src/domain/hr/records';
import { NO_EDIT, USUAL_TERMS } from '../../src/domain/hr/schemas';
import { newId } from '../../src/domain/identifiers/ids';

const TODAY = '2027-01-04';

let made = 0;

const overridden = (usual, facts) =>
  Object.fromEntries(Object.entries(usual).map(([key, value]) => [key, facts[key] ?? value]));

/** The input of `hr.addEmployee`. `facts` holds any of the details and terms, and a `leave`. */
export function newEmployee(facts = {}) {
  const details = {
    name: 'Barbu Andrei',
    nationalId: inventedCnp('male', addDays('1970-01-01', made++)),
    idCard: '',
    address: '',
    iban: null,
    jobTitle: 'Tâmplar',
    contractNumber: '',
    hireDate: '2024-01-08',
    lastDay: null,
    carriedVacationDays: 0,
  };
  return {
    details: overridden(details, facts),
    terms: overridden({ ...USUAL_TERMS, grossSalary: 4600_00 }, facts),
    leave: facts.leave ?? null,
  };
}

/** `{ employee, file }` as they would be stored, for tests that need no emulator. */
export function employeeRecords(facts = {}) {
  return newEmployeeRecords(newId(), newEmployee(facts), TODAY);
}

export function edited(records, edit) {
  return editedRecords(records, { ...NO_EDIT, ...edit }, TODAY);
}
