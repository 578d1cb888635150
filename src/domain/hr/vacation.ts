import type { Day } from '../dates/days';
import { yearOf } from '../dates/years';
import { workingDaysBetween } from '../dates/workingDays';
import { sumOf } from '../money/bani';
import { type EmployeeWithFile, isEmployedOn } from './employee';
import { statusOn } from './status';
import { termsOn } from './terms';

/** In working days. */
interface VacationBalance {
  year: number;
  carried: number;
  earned: number;
  taken: number;
  planned: number;
  left: number;
}

/** A part of a year earns its share. Childcare leave suspends the contract, and earns none. */
function balanceOf(
  { employee, file }: EmployeeWithFile,
  year: number,
  carried: number,
  today: Day,
): VacationBalance {
  const wholeYear = workingDaysBetween(`${year}-01-01`, `${year}-12-31`);
  const employed = wholeYear.filter(day => isEmployedOn(employee, day));
  const earning = employed.filter(day => statusOn(employee, day) !== 'childcare_leave');
  const earned = Math.round(
    sumOf(earning, day => termsOn(file.terms, day).vacationDaysPerYear) / wholeYear.length,
  );
  const away = employed.filter(day => statusOn(employee, day) === 'vacation');
  const taken = away.filter(day => day <= today).length;
  const left = carried + earned - away.length;
  return { year, carried, earned, taken, planned: away.length - taken, left };
}

/** This year's vacation. What is left of each year passes into the next. */
export function vacationBalance(records: EmployeeWithFile, today: Day): VacationBalance {
  const { firstMonth, carriedVacationDays } = records.file;
  let balance = balanceOf(records, yearOf(firstMonth), carriedVacationDays, today);
  while (balance.year < yearOf(today)) {
    balance = balanceOf(records, balance.year + 1, balance.left, today);
  }
  return balance;
}
