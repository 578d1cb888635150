import { addMonths as addCalendarMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { type Day, fromLocalDate, toLocalDate } from './days';

/** `YYYY-MM` */
export type Month = string;

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function firstDayOf(month: Month): Day {
  return `${month}-01`;
}

export function lastDayOf(month: Month): Day {
  return fromLocalDate(lastDayOfMonth(toLocalDate(firstDayOf(month))));
}

export function addMonths(month: Month, count: number): Month {
  return monthOf(fromLocalDate(addCalendarMonths(toLocalDate(firstDayOf(month)), count)));
}

/** Both ends included. */
export function monthsBetween(first: Month, last: Month): Month[] {
  const months: Month[] = [];
  for (let month = first; month <= last; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

export function daysOf(month: Month): Day[] {
  const start = toLocalDate(firstDayOf(month));
  return eachDayOfInterval({ start, end: lastDayOfMonth(start) }).map(fromLocalDate);
}
