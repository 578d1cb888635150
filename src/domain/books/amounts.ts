import type { Day } from '../dates/days';
import { isRateInForce, VAT_RATES, type VatRate } from '../invoices/vat';
import { type Bani, shareOf } from '../money/bani';

export const MONEY_ACCOUNTS = ['bank', 'cash'] as const;
export type MoneyAccount = (typeof MONEY_ACCOUNTS)[number];

/** Whether an amount lies between zero and a total of either sign. */
export function isPartOf(part: Bani, total: Bani): boolean {
  return part >= Math.min(0, total) && part <= Math.max(0, total);
}

export function vatWithin(gross: Bani, rate: number): Bani {
  return shareOf(gross, rate, 100 + rate);
}

/** Highest first. */
export function vatRatesOn(day: Day): VatRate[] {
  return VAT_RATES.filter(rate => isRateInForce(rate, day));
}
