import { type Bani, sumOf } from '../../money/bani';
import { amountsOf, type Entry } from './amounts';

/** Today's rates, and those that papers from before August 2025 carry. */
const RATES = [21, 19, 11, 9, 5];

/** VAT is rounded line by line, so it strays a little from the rate. */
const ROUNDING: Bani = 2;

/** Working back from VAT to a gross amount multiplies that rounding. */
const ROUNDING_OF_GROSS: Bani = 15;
const MAX_RATES_ON_A_PAPER = 3;

/** The printed VAT that arithmetic ties to this gross amount, which shows both to be read right. */
export function provenVat(gross: Bani, entries: Entry[]): Bani | null {
  const printed = entries.flatMap(entry => entry.amounts);
  const stated = [...new Set(statedVats(gross, entries))];
  const [largest, ...others] = stated;
  if (stated.length === 0) {
    return null;
  }
  const parts = largest === sum(others) ? others : stated;
  const whole = sum(parts);
  if (
    isPossible(whole, gross) &&
    (printed.includes(gross - whole) || coverTogether(parts, gross))
  ) {
    return whole;
  }
  const byNearness = [...stated].sort((a, b) => missOfRate(a, gross) - missOfRate(b, gross));
  return (
    byNearness.find(vat => printed.includes(gross - vat) || missOfRate(vat, gross) <= ROUNDING) ??
    null
  );
}

/** A table's last row often holds the net amount and the VAT side by side, with no label. */
export function vatBesideNet(gross: Bani, entries: Entry[]): Bani | null {
  const vats = entries.flatMap(({ amounts }) =>
    amounts.filter((vat, i) => amounts[i - 1] + vat === gross),
  );
  return vats.find(vat => vat >= 0 && isPossible(vat, gross)) ?? null;
}

/**
 * A bottle deposit or a penalty carries no VAT and spoils the arithmetic. The VAT then counts if
 * the paper gives it twice, whole or by rate, or gives its base, or if it cannot have been misread.
 */
export function repeatedVat(gross: Bani, entries: Entry[], exact: boolean): Bani | null {
  const stated = statedVats(gross, entries);
  if (stated.length === 0) {
    return null;
  }
  const [largest, ...others] = stated;
  const hasBase =
    new Set(stated).size === 1 &&
    amountsOf(entries, 'net').some(net => missOfRate(largest, net + largest) <= ROUNDING);
  const isRepeated = others.length === 0 ? exact : largest === sum([...new Set(others)]);
  return isRepeated || hasBase ? largest : null;
}

/** Largest first. */
function statedVats(gross: Bani, entries: Entry[]): Bani[] {
  return amountsOf(entries, 'vat')
    .filter(vat => vat > 0 && isPossible(vat, gross))
    .sort((a, b) => b - a);
}

function isPossible(vat: Bani, gross: Bani): boolean {
  return vat <= unroundedVatWithin(gross, Math.max(...RATES) + 0.1) + ROUNDING;
}

function missOfRate(vat: Bani, gross: Bani): number {
  return Math.min(...RATES.map(rate => Math.abs(vat - unroundedVatWithin(gross, rate))));
}

/** Whether these VATs, each at some rate, account for the whole gross amount. */
function coverTogether(vats: Bani[], gross: Bani): boolean {
  if (vats.length < 2 || vats.length > MAX_RATES_ON_A_PAPER) {
    return false;
  }
  const remainders = vats.reduce(
    (left, vat) => left.flatMap(rest => RATES.map(rate => rest - (vat * (100 + rate)) / rate)),
    [gross],
  );
  return remainders.some(rest => Math.abs(rest) <= ROUNDING_OF_GROSS);
}

function unroundedVatWithin(gross: Bani, rate: number): number {
  return (gross * rate) / (100 + rate);
}

function sum(amounts: Bani[]): Bani {
  return sumOf(amounts, amount => amount);
}
