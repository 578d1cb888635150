import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ro } from 'date-fns/locale/ro';
import type { Language } from '../text/language';
import { type Day, toLocalDate } from './days';
import { firstDayOf, type Month } from './months';

const LOCALES = { ro, en: enUS };

/** `pattern` is one of date-fns's. */
export function formatDayAs(day: Day, pattern: string, language: Language): string {
  return format(toLocalDate(day), pattern, { locale: LOCALES[language] });
}

/** `28.12.2026`, in both of the app's languages, as on Romanian papers. */
export function formatDay(day: Day): string {
  return day.split('-').reverse().join('.');
}

/** `21 dec`, with the year when it is not today's. */
export function formatShortDay(day: Day, today: Day, language: Language): string {
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return formatDayAs(day, isThisYear ? 'd MMM' : 'd MMM yyyy', language);
}

/** `decembrie 2026` */
export function formatMonth(month: Month, language: Language): string {
  return formatDayAs(firstDayOf(month), 'LLLL yyyy', language);
}

/** `12.2026`, which reads the same in both languages. */
export function monthInFigures(month: Month): string {
  return `${month.slice(5)}.${month.slice(0, 4)}`;
}
