import { addDays as addCalendarDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A business date, `YYYY-MM-DD`. It has no time zone, and compares as text. */
export type Day = string;

/** A moment, in milliseconds since 1970. */
export type Instant = number;

/** Midnight of that day wherever the code runs, which is how pickers and date-fns see a day. */
export function toLocalDate(day: Day): Date {
  return parseISO(day);
}

export function fromLocalDate(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

export function addDays(day: Day, count: number): Day {
  return fromLocalDate(addCalendarDays(toLocalDate(day), count));
}

/** Negative when `to` comes first. */
export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(toLocalDate(to), toLocalDate(from));
}

export function earlierOf(one: Day, other: Day): Day {
  return one < other ? one : other;
}

export function laterOf(one: Day, other: Day): Day {
  return one > other ? one : other;
}

/** Sorts the oldest first. */
export function byDate(one: { date: Day }, other: { date: Day }): number {
  return Number(one.date > other.date) - Number(one.date < other.date);
}
