import type { Day } from '../dates/days';
import { type Month, monthOf } from '../dates/months';
import { AppError } from '../errors/AppError';
import { parseOrRefuse } from '../errors/validation';
import { fold } from '../text/fold';
import { searchKeysOf } from '../text/searchKeys';
import {
  type Employee,
  type EmployeeWithFile,
  isEmployedOn,
  type Leave,
  type Terms,
} from './employee';
import { withLeave, withoutSpan } from './leaves';
import {
  detailsSchema,
  type EmployeeDetails,
  type EmployeeEdit,
  type LeaveChange,
  type NewEmployee,
} from './schemas';
import { standingOn } from './status';
import { startingOn, withChange } from './terms';

const NO_END: Day = '9999-12-31';

interface Facts {
  id: string;
  details: EmployeeDetails;
  terms: Terms[];
  leaves: Leave[];
  firstMonth: Month;
}

function recordsFrom(
  { id, details, terms, leaves, firstMonth }: Facts,
  today: Day,
): EmployeeWithFile {
  const { name, jobTitle, hireDate, lastDay, ...personal } = details;
  const employment = { hireDate, lastDay, leaves };
  const employee: Employee = {
    id,
    name,
    jobTitle,
    ...employment,
    ...standingOn(employment, today),
    sortKey: `${fold(name)} ${id}`,
    searchKeys: searchKeysOf(name, jobTitle),
    employedThrough: lastDay ?? NO_END,
  };
  return { employee, file: { id, ...personal, terms, firstMonth } };
}

function changedLeaves(
  leaves: Leave[],
  { before, after }: LeaveChange,
  details: EmployeeDetails,
): Leave[] {
  if (after && !isEmployedOn(details, after.from)) {
    throw new AppError('hr.notEmployed', { name: details.name });
  }
  const rest = before ? withoutSpan(leaves, before) : leaves;
  return after ? withLeave(rest, after) : rest;
}

export function detailsOf({ employee, file }: EmployeeWithFile): EmployeeDetails {
  const { name, jobTitle, hireDate, lastDay } = employee;
  const { nationalId, idCard, address, iban, contractNumber, carriedVacationDays } = file;
  const personal = { nationalId, idCard, address, iban, contractNumber, carriedVacationDays };
  return { name, jobTitle, hireDate, lastDay, ...personal };
}

/** The two records that are stored for a new employee. */
export function newEmployeeRecords(
  id: string,
  { details, terms, leave }: NewEmployee,
  today: Day,
): EmployeeWithFile {
  return recordsFrom(
    {
      id,
      details,
      terms: [{ ...terms, from: details.hireDate }],
      leaves: changedLeaves([], { before: null, after: leave }, details),
      firstMonth: monthOf(today),
    },
    today,
  );
}

export function editedRecords(
  stored: EmployeeWithFile,
  edit: EmployeeEdit,
  today: Day,
): EmployeeWithFile {
  const { employee, file } = stored;
  const details = parseOrRefuse(detailsSchema, { ...detailsOf(stored), ...edit.details });
  if (edit.terms && edit.terms.from < details.hireDate) {
    throw new AppError('hr.beforeHire');
  }
  const history = startingOn(file.terms, details.hireDate);
  return recordsFrom(
    {
      id: employee.id,
      details,
      terms: edit.terms ? withChange(history, edit.terms) : history,
      leaves: edit.leave ? changedLeaves(employee.leaves, edit.leave, details) : employee.leaves,
      firstMonth: file.firstMonth,
    },
    today,
  );
}
