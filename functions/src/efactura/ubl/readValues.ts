import type { Element } from '@xmldom/xmldom';
import Big from 'big.js';
import type { Day } from '../../../../src/domain/dates/days';
import { daySchema } from '../../../../src/domain/dates/schemas';
import { AppError } from '../../../../src/domain/errors/AppError';
import { type Bani, leiToBani } from '../../../../src/domain/money/bani';
import type { Decimal } from '../../../../src/domain/money/decimals';
import { wholeCharacters } from '../../../../src/domain/text/wholeCharacters';
import { textAt } from '../../files/xml';

/** XML Schema's decimal, kept short enough to be exact as bani. */
const DECIMAL = /^[+-]?0*(\d{1,12}(\.\d{0,30})?|\.\d{1,30})$/;

/** The longest name or number that CIUS-RO allows. */
const MAX_TEXT_LENGTH = 200;

export function unreadable(field: string, text: string): AppError {
  return new AppError('efactura.unreadableField', { field, text: text.slice(0, 40) });
}

export function shortTextAt(parent: Element, path: string): string {
  return wholeCharacters(textAt(parent, path).replace(/\s+/g, ' ').slice(0, MAX_TEXT_LENGTH));
}

export function decimalAt(parent: Element, path: string): Decimal {
  const text = textAt(parent, path);
  if (!DECIMAL.test(text)) {
    throw unreadable(path, text);
  }
  return new Big(text.replace('+', '')).toFixed();
}

export function amountAt(parent: Element, path: string): Bani {
  return leiToBani(decimalAt(parent, path));
}

/** A date may end in a time zone, which does not change the day that it names. */
export function dayAt(parent: Element, path: string): Day {
  const text = textAt(parent, path);
  const { data: day } = daySchema.safeParse(text.replace(/(Z|[+-]\d\d:\d\d)$/, ''));
  if (!day) {
    throw unreadable(path, text);
  }
  return day;
}

/** Null for a value that is left out. One that is there has to be readable. */
export function optional<Value>(
  read: (parent: Element, path: string) => Value,
  parent: Element | undefined,
  path: string,
): Value | null {
  return parent && textAt(parent, path) !== '' ? read(parent, path) : null;
}
