import { monthInFigures } from '../dates/format';
import { daysOf, type Month } from '../dates/months';
import { isWorkingDay } from '../dates/workingDays';
import { AppError } from '../errors/AppError';
import { type EmployeeWithFile, isEmployedOn } from './employee';
import { termsSchema } from './schemas';
import { statusOn } from './status';
import { termsOn } from './terms';

export function monthClosedError(month: Month): AppError {
  return new AppError('hr.monthClosed', { month: monthInFigures(month) });
}

/** All that a month's attendance and pay take from an employee's records, as comparable text. */
function factsOf({ employee, file }: EmployeeWithFile, month: Month): string {
  const days = daysOf(month).filter(day => isEmployedOn(employee, day));
  const workingDays = days.filter(isWorkingDay).map(day => ({
    status: statusOn(employee, day),
    // Parsing drops the terms' date, and puts their fields in one order.
    terms: termsSchema.parse(termsOn(file.terms, day)),
  }));
  return JSON.stringify({ days, workingDays });
}

export function altersMonth(
  before: EmployeeWithFile,
  after: EmployeeWithFile,
  month: Month,
): boolean {
  return factsOf(before, month) !== factsOf(after, month);
}
