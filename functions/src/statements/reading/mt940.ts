import type { Day } from '../../../../src/domain/dates/days';
import { AppError } from '../../../../src/domain/errors/AppError';
import type { Balance, BankFile, Movement } from '../../../../src/domain/statements/movement';
import { mt940Wording } from './mt940Text';
import { ibanIn } from './text';
import { badEntry, strictAmount, strictDay } from './values';

/** Only the format's own tags, since a wrapped line of text can begin with the `:30:` of a time. */
const TAG = /^\s*:(20|21|25|28C?|13D|34F|6[02][FM]|61|64|65|86|90[CD]|NS):(.*)/i;
/** Between a statement's balances, `:25:11` is such a time too. */
const WRAPPED_TIME = /^:2\d:\d\d\b/;
const ENVELOPE = /^\W?(-\s*$|-?\}|\{\d:)/;
const BALANCE = /^([CD])\s*(\d{6})\s*([A-Z]{3})\s*([\d,.]+)/;
const ROW = /^(\d{6})(\d{4})?\s*(R?[CD])[A-Z]?\s*([\d,.]+)([A-Z].{3}|$)(.*)/;
const FEE_CODES = ['CHG', 'COM'];

interface Field {
  tag: string;
  lines: string[];
}

/** A space at a line's end is part of the wrapped text, unless every line has one. */
function linesOf(text: string): string[] {
  const lines = text.split(/[\r\n]+/).filter(Boolean);
  return lines.every(line => line.endsWith(' ')) ? lines.map(line => line.trimEnd()) : lines;
}

function fieldsOf(text: string): Field[] {
  const fields: Field[] = [];
  let isAmongRows = false;
  for (const line of linesOf(text)) {
    const [, tag, rest] = TAG.exec(line) ?? [];
    isAmongRows = tag === '61' || (isAmongRows && !tag?.startsWith('62'));
    const last = fields.at(-1);
    if (isAmongRows && WRAPPED_TIME.test(line)) {
      last?.lines.push(line);
    } else if (tag === '86' && last?.tag === '86') {
      last.lines.push(` ${rest}`);
    } else if (tag || ENVELOPE.test(line)) {
      fields.push({ tag: tag?.toUpperCase() ?? '', lines: [rest ?? ''] });
    } else {
      last?.lines.push(line);
    }
  }
  return fields.filter(({ tag }) => tag !== 'NS');
}

function dayOf(yymmdd: string): Day {
  return strictDay(yymmdd.replace(/(..)(..)(..)/, '20$1-$2-$3'));
}

/** The booking day has no year, and can be on the other side of New Year from the value date. */
function bookingDay(valueDate: string, mmdd = valueDate.slice(2)): Day {
  const monthsBack = Number(valueDate.slice(2, 4)) - Number(mmdd.slice(0, 2));
  const year = Number(valueDate.slice(0, 2)) + Math.trunc(monthsBack / 7);
  return dayOf(`${String(year).padStart(2, '0')}${mmdd}`);
}

function partsOf({ lines: [line] }: Field, pattern: RegExp): string[] {
  const parts = pattern.exec(line.trim().toUpperCase());
  if (!parts) {
    throw badEntry(line);
  }
  return parts.slice(1);
}

function balanceOf(field: Field, account: string | null): Balance {
  const [mark, date, currency, amount] = partsOf(field, BALANCE);
  return { account, currency, date: dayOf(date), amount: strictAmount(amount, mark === 'D') };
}

function movementOf(
  field: Field,
  next: Field | undefined,
  { account, currency }: Balance,
): Movement {
  const [valueDate, bookedOn, mark, amount, code, reference] = partsOf(field, ROW);
  const information = next?.tag === '86' ? next.lines.join('') : reference;
  return {
    account,
    currency,
    date: bookingDay(valueDate, bookedOn),
    // `RC` takes back a credit, and `RD` a debit.
    amount: strictAmount(amount, mark === 'D' || mark === 'RC'),
    isFee: FEE_CODES.includes(code.slice(1)),
    ...mt940Wording(information, field.lines.slice(1).join('')),
  };
}

export function isMt940(bytes: Buffer): boolean {
  return /^[ \t]*:(60[FM]|61):/im.test(bytes.toString('latin1'));
}

export function readMt940(text: string): BankFile {
  const file: BankFile = { format: 'mt940', movements: [], closings: [] };
  const fields = fieldsOf(text);
  let account: string | null = null;
  let opening: Balance | null = null;
  // An interim notice (MT942) lists rows that a later statement books.
  let isNotice = false;

  for (const [at, field] of fields.entries()) {
    if (field.tag === '25') {
      account = ibanIn(field.lines[0]);
    } else if (field.tag === '20' || field.tag === '34F') {
      isNotice = field.tag === '34F';
    } else if (field.tag.startsWith('60')) {
      opening = balanceOf(field, account);
    } else if (field.tag.startsWith('62')) {
      file.closings.push(balanceOf(field, account));
      opening = null;
    } else if (field.tag === '61' && !isNotice) {
      if (!opening) {
        throw new AppError('statements.cutShort');
      }
      file.movements.push(movementOf(field, fields[at + 1], opening));
    }
  }
  if (opening) {
    throw new AppError('statements.cutShort');
  }
  return file;
}
