import { addDays, type Day } from '../../../../src/domain/dates/days';
import { monthNamed } from '../../../../src/domain/dates/monthNames';
import { daySchema } from '../../../../src/domain/dates/schemas';
import { cellError } from './cellError';
import type { Cell } from './grids';

export type DayReader = (cell: Cell, line: number) => Day;

const SPELLINGS = [
  /^(?<year>\d{4})[-./ ](?<month>\d\d?)[-./ ](?<day>\d\d?)(?!\d)/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d\d?)[-./ ]+(?<month>\d\d?|[a-z]+)[-./, ]+(?<year>\d{4}|\d\d)(?![\d:])/,
  /^(?<day>\d\d?)(?<month>[a-z]+)(?<year>\d{4}|\d\d)$/,
  /^(?<month>[a-z]+)[. ]+(?<day>\d\d?)[, ]+(?<year>\d{4})(?!\d)/,
];
/** A spreadsheet's mark of a text, or the weekday of its long date. */
const PREFIX = /^('|\p{L}+, )/u;
const EITHER_ORDER = /^\d\d?[-./ ]+\d/;

/** A date that has lost its format in a spreadsheet is the number of days since this one. */
const SPREADSHEET_EPOCH = '1899-12-30';
const DAY_COUNT = /^[2-6]\d{4}(?=$|[.,]\d+$)/;
const LAST_SHORT_YEAR = '69';

function validDay(year: string, month: string, day: string): Day | null {
  const fullYear = year.padStart(4, year <= LAST_SHORT_YEAR ? '20' : '19');
  const text = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return Number(month) <= 12 && daySchema.safeParse(text).success ? text : null;
}

/** The same day twice, unless the cell starts with two numbers that could swap. */
function readingsOf(cell: Cell): { dayFirst: Day | null; monthFirst: Day | null } {
  const text = String(cell).toLowerCase().replace(PREFIX, '');
  const parts = SPELLINGS.find(spelling => spelling.test(text))?.exec(text)?.groups;
  if (!parts) {
    const count = DAY_COUNT.exec(text);
    const counted = count && addDays(SPREADSHEET_EPOCH, Number(count[0]));
    return { dayFirst: counted, monthFirst: counted };
  }
  const { year, month, day } = parts;
  const dayFirst = validDay(year, String(monthNamed(month) ?? month), day);
  return { dayFirst, monthFirst: EITHER_ORDER.test(text) ? validDay(year, day, month) : dayFirst };
}

export function looksLikeDay(cell: Cell): boolean {
  const { dayFirst, monthFirst } = readingsOf(cell);
  return dayFirst !== null || monthFirst !== null;
}

/**
 * Reads dates in the order that the whole column shows. If it shows none, the day comes first,
 * except between slashes, which is also how an American spreadsheet saves a date.
 */
export function dayReader(column: Cell[], { trustsSlashes = false } = {}): DayReader {
  const readings = [...new Set(column)].map(readingsOf);
  const showsDayFirst = readings.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const showsMonthFirst = readings.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);

  return (cell, line) => {
    const { dayFirst, monthFirst } = readingsOf(cell);
    const day = showsMonthFirst ? (monthFirst ?? dayFirst) : dayFirst;
    if (day === null) {
      throw cellError(cell === '' ? 'imports.noDate' : 'imports.badDate', cell, line);
    }
    const isOrderKnown =
      showsDayFirst || showsMonthFirst
        ? showsDayFirst !== showsMonthFirst
        : trustsSlashes || !String(cell).includes('/');
    if (!isOrderKnown && dayFirst && monthFirst && dayFirst !== monthFirst) {
      throw cellError('imports.ambiguousDate', cell, line);
    }
    return day;
  };
}
