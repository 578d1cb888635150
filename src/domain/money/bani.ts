import Big from 'big.js';
import { AppError } from '../errors/AppError';
import { type Decimal, decimalAsTyped, formatDecimal, parseDecimal } from './decimals';

/** Money, as a whole number of hundredths of a leu. */
export type Bani = number;

/** The books' currency, as ISO 4217 codes it. */
export const LEI = 'RON';

/** One amount stays under ten billion lei, so that sums of them stay exact. */
export const MAX_BANI: Bani = 999_999_999_999;

/** Halves go away from zero. */
export function roundToBani(bani: Big): Bani {
  // Adding zero turns -0 into 0.
  return bani.round(0, Big.roundHalfUp).toNumber() + 0;
}

export function leiToBani(lei: Decimal | Big): Bani {
  return roundToBani(new Big(lei).times(100));
}

/** For files and other programs: `1234.50`. */
export function baniToLei(amount: Bani): Decimal {
  return new Big(amount).div(100).toFixed(2);
}

/** `part / whole` of an amount, rounded once. */
export function shareOf(amount: Bani, part: number | Decimal, whole: number | Decimal): Bani {
  return roundToBani(new Big(amount).times(part).div(whole));
}

export function sumOf<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  return items.reduce((total, item) => total + amountOf(item), 0);
}

export function parseAmount(typed: string): Bani {
  const amount = leiToBani(parseDecimal(typed, 2));
  if (Math.abs(amount) > MAX_BANI) {
    throw new AppError('common.tooLarge');
  }
  return amount;
}

/** For a field: `1234,50`. */
export function amountAsTyped(amount: Bani): string {
  return decimalAsTyped(baniToLei(amount));
}

/** `12.584,00`, in both of the app's languages, as on Romanian papers. */
export function formatAmount(amount: Bani): string {
  return formatDecimal(baniToLei(amount));
}

/** With a no-break space, so that a line never ends between the figure and its unit. */
export function formatLei(amount: Bani): string {
  return `${formatAmount(amount)}\u00a0lei`;
}
