import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { addDays, type Day, fromLocalDate, toLocalDate } from '../dates/days';
import { formatMonth } from '../dates/format';
import { type Month, monthOf } from '../dates/months';
import type { Span } from '../dates/spans';
import type { Language } from '../text/language';
import type { Attendance } from './attendance';
import { contractDaysOf } from './employee';

/** The part of a week that lies in one month, since months are closed one by one. */
export interface Week extends Span {
  month: Month;
  /** Monday to Sunday, those of the neighbouring month included. */
  days: Day[];
}

export function dayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

export function weekAround(day: Day): Week {
  const month = monthOf(day);
  const monday = fromLocalDate(startOfISOWeek(toLocalDate(day)));
  const days = Array.from({ length: 7 }, (_, index) => addDays(monday, index));
  const own = days.filter(other => monthOf(other) === month);
  return { month, days, from: own[0], to: own[own.length - 1] };
}

/** `21–27 decembrie 2026` */
export function formatWeek({ from, to, month }: Week, language: Language): string {
  const ends = from === to ? [from] : [from, to];
  return `${ends.map(dayOfMonth).join('–')} ${formatMonth(month, language)}`;
}

/** The days worked in a week, and the working days that the contract covers in it. */
export function weekTotalsOf(
  { employee, cells }: Attendance,
  week: Week,
): { worked: number; due: number } {
  return {
    worked: week.days.filter(day => cells[day] === 'W').length,
    due: contractDaysOf(employee, week.month).filter(day => week.days.includes(day)).length,
  };
}
