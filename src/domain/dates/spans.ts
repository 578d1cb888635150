import type { Day } from './days';
import { firstDayOf, lastDayOf, type Month } from './months';

/** Calendar days, both ends included. */
export interface Span {
  from: Day;
  to: Day;
}

export function spanOfMonths(first: Month, last: Month = first): Span {
  return { from: firstDayOf(first), to: lastDayOf(last) };
}

export function isWithin({ from, to }: Span, day: Day): boolean {
  return from <= day && day <= to;
}

export function overlap(first: Span, second: Span): boolean {
  return first.from <= second.to && second.from <= first.to;
}
