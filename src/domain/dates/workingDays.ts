import { isWeekend } from 'date-fns/isWeekend';
import { addDays, type Day, toLocalDate } from './days';
import { holidaysOf } from './holidays';
import { daysOf, type Month, monthOf, monthsBetween } from './months';

// Attendance and reports ask for the same month once for each employee.
const known = new Map<Month, readonly Day[]>();

/** Monday to Friday, less the legal holidays. */
export function workingDaysOf(month: Month): readonly Day[] {
  let days = known.get(month);
  if (!days) {
    const holidays = holidaysOf(month);
    days = daysOf(month).filter(day => !isWeekend(toLocalDate(day)) && !holidays.includes(day));
    known.set(month, days);
  }
  return days;
}

export function isWorkingDay(day: Day): boolean {
  return workingDaysOf(monthOf(day)).includes(day);
}

/** Both ends included. */
export function workingDaysBetween(from: Day, to: Day): Day[] {
  return monthsBetween(monthOf(from), monthOf(to))
    .flatMap(workingDaysOf)
    .filter(day => from <= day && day <= to);
}

/** The day itself is not counted. A negative count goes back. */
export function addWorkingDays(day: Day, count: number): Day {
  let reached = day;
  let left = Math.abs(count);
  while (left > 0) {
    reached = addDays(reached, Math.sign(count));
    if (isWorkingDay(reached)) {
      left--;
    }
  }
  return reached;
}
