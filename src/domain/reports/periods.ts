import type { Day } from '../dates/days';
import { formatDayAs } from '../dates/format';
import { addMonths, firstDayOf, type Month } from '../dates/months';
import { type Span, spanOfMonths } from '../dates/spans';
import type { Language } from '../text/language';

export const PERIOD_KINDS = ['month', 'quarter', 'year'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** A calendar month, quarter or year. */
export interface Period {
  kind: PeriodKind;
  first: Month;
  last: Month;
}

const MONTHS_IN = { month: 1, quarter: 3, year: 12 };
const PATTERNS = { month: 'LLLL yyyy', quarter: 'QQQ yyyy', year: 'yyyy' };
const SHORT_PATTERNS = { month: 'LLL', quarter: 'QQQ yy', year: 'yyyy' };

export function periodAround(month: Month, kind: PeriodKind): Period {
  const monthsIntoYear = Number(month.slice(5)) - 1;
  const first = addMonths(month, -(monthsIntoYear % MONTHS_IN[kind]));
  return { kind, first, last: addMonths(first, MONTHS_IN[kind] - 1) };
}

export function addPeriods({ kind, first }: Period, count: number): Period {
  return periodAround(addMonths(first, count * MONTHS_IN[kind]), kind);
}

export function dayRangeOf({ first, last }: Period): Span {
  return spanOfMonths(first, last);
}

export function isOver(period: Period, today: Day): boolean {
  return dayRangeOf(period).to < today;
}

export function lastDaySoFar(period: Period, today: Day): Day {
  return isOver(period, today) ? dayRangeOf(period).to : today;
}

/** `decembrie 2026`, `T4 2026`, `2026` */
export function formatPeriod({ kind, first }: Period, language: Language): string {
  return formatDayAs(firstDayOf(first), PATTERNS[kind], language);
}

/** For a chart's axis. */
export function formatShortPeriod({ kind, first }: Period, language: Language): string {
  return formatDayAs(firstDayOf(first), SHORT_PATTERNS[kind], language);
}
