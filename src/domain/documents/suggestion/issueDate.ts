import { isExists } from 'date-fns/isExists';
import { type Day, fromLocalDate } from '../../dates/days';
import { fold } from '../../text/fold';
import { squash } from './labels';

interface LabelledDay {
  label: string;
  day: Day;
}

/** How each month's name begins, in Romanian or English. */
const MONTHS = '[ij]an feb mar apr ma[iy] [ij]un [ij]ul aug sep oct no dec'.split(' ');

/** A full year may run into the time or the word after it; a short one may not. */
const DAY_FIRST = new RegExp(
  String.raw`(?<!\d)(\d\d?)(?:[.,/-] ?(\d\d?)[.,/-] ?|[ .-]?(${MONTHS.join('|')})[a-z]*[ .-]{0,2})(20\d\d|[12]\d(?![\d.,/-]))`,
  'g',
);
const YEAR_FIRST = /(?<![\d./-])(20\d\d)[./-](\d\d)[./-](\d\d)/g;

/** The till's serial number, the date, the time, the day's report and the receipt's number. */
const TILL_RECEIPT_ID = /(?<!\d)\d{10}(20\d\d)(\d\d)(\d\d)\d{14}(?!\d)/;

/** A till prints two digits for both the day and the month. */
const DATE_SHORT_OF_A_DIGIT = /(?<!\d)\d[./-](\d\d[./-])?20\d\d/;

const OTHER_DATE =
  /scaden|duedate|termen|ultimazi|panala|perioad|limita|contract|livrar|aviz|deviz|comand|citir|expir|valabil|anterio|preceden|curs|platii|[o0]ra$/;

/** Best first. */
const ISSUE_LABELS = [
  /emiter|emisa|datafactur|issue|invoicedate/,
  /dat[ae](zi(ua)?luna(anul|an)|siora)?$|(factura|seria).*(din|\d)$/,
  /(nr|numar).*(din|\d)$/,
];

export function issueDate(lines: string[]): Day | null {
  const dates = lines
    .flatMap((line, i) => datesIn(line, lines[i - 1] ?? ''))
    .filter(({ label }) => !OTHER_DATE.test(label.replace(/data(si)?ora$/, '')));
  for (const pattern of ISSUE_LABELS) {
    const labelled = dates.find(({ label }) => pattern.test(label));
    if (labelled) {
      return labelled.day;
    }
  }
  return new Set(dates.map(({ day }) => day)).size === 1 ? dates[0].day : null;
}

/** A receipt's identifier repeats its date, so either stands in for the other, and both must agree. */
export function tillDate(lines: string[]): Day | null {
  const printed = issueDate(lines.filter(line => !DATE_SHORT_OF_A_DIGIT.test(line)));
  const id = TILL_RECEIPT_ID.exec(lines.join('\n').replaceAll(' ', ''));
  const inId = id && toDay(id[1], Number(id[2]), id[3]);
  return printed && inId && printed !== inId ? null : (printed ?? inId);
}

/** A date's label is the cell that it follows, or the line above if the date stands alone. */
function datesIn(line: string, lineAbove: string): LabelledDay[] {
  const text = fold(line).replace(YEAR_FIRST, '$3.$2.$1');
  const dates: LabelledDay[] = [];
  let label = /\d/.test(lineAbove) ? '' : squash(lineAbove);
  let from = 0;
  for (const match of text.matchAll(DAY_FIRST)) {
    const cells = text.slice(from, match.index).split('\t').map(squash).filter(Boolean);
    label = cells.at(-1) ?? label;
    from = match.index + match[0].length;
    const [, dayOfMonth, month, monthName, year] = match;
    const day = toDay(year, monthName ? monthBeginning(monthName) : Number(month), dayOfMonth);
    if (day) {
      dates.push({ label, day });
    }
  }
  return dates;
}

function monthBeginning(name: string): number {
  return MONTHS.findIndex(month => new RegExp(month).test(name)) + 1;
}

function toDay(year: string, month: number, day: string): Day | null {
  const parts = [Number(year.padStart(4, '20')), month - 1, Number(day)] as const;
  return isExists(...parts) ? fromLocalDate(new Date(...parts)) : null;
}
