import Big from 'big.js';
import { AppError } from '../errors/AppError';

/** An exact number, written with a point and no grouping: `1234.5`. */
export type Decimal = string;

const SPELLINGS = [
  /^(\d*)(?:[.,](\d*))?$/, // 1234,56 and 1234.56
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/, // 1 234,56
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.234,56
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,234.56
];
const ONE_MARK_THEN_THREE_DIGITS = /^([1-9]\d{0,2})([.,])(\d{3})$/;

/** Reads a number as people type it. */
export function parseDecimal(typed: string, maxDecimals: number): Decimal {
  const text = typed.replace(/(lei|ron)\s*$/i, '').trim();
  const unsigned = text.replace(/^[-−+]\s*/, '');
  refuseAmbiguous(unsigned, maxDecimals);

  const match = SPELLINGS.map(spelling => spelling.exec(unsigned)).find(Boolean);
  if (!match || !/\d/.test(unsigned)) {
    throw new AppError(text === '' ? 'common.required' : 'common.notANumber');
  }
  const [, whole, fraction = ''] = match;
  const value = new Big(`0${whole.replace(/\D/g, '')}.${fraction}0`);
  if (!value.round(maxDecimals).eq(value)) {
    throw new AppError('common.tooManyDecimals', { max: maxDecimals });
  }
  return (/^[-−]/.test(text) ? value.neg() : value).toFixed();
}

/** `1.250` could be either. So could `1,250`, except in a field that takes three decimals. */
function refuseAmbiguous(unsigned: string, maxDecimals: number): void {
  const match = ONE_MARK_THEN_THREE_DIGITS.exec(unsigned);
  if (!match) {
    return;
  }
  const [, head, mark, tail] = match;
  if (mark === '.' || maxDecimals < 3) {
    throw new AppError('common.ambiguousNumber', {
      whole: head + tail,
      fraction: decimalAsTyped(new Big(`${head}.${tail}`).round(maxDecimals).toFixed()),
    });
  }
}

/** For a field: `parseDecimal` reads it back unchanged. */
export function decimalAsTyped(value: Decimal): string {
  return value.replace('.', ',');
}

/** For reading: `1.234,5`. */
export function formatDecimal(value: Decimal, minDecimals = 0): string {
  const [whole, fraction = ''] = value.split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, '.');
  const decimals = fraction.padEnd(minDecimals, '0');
  return decimals === '' ? grouped : `${grouped},${decimals}`;
}
