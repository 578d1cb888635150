import { z } from 'zod';
import type { Day } from '../dates/days';
import { message } from '../errors/validation';
import { VAT_RATES, type VatRate } from '../invoices/vat';
import { type Bani, formatLei, sumOf } from '../money/bani';
import { amountSchema, typedAmount } from '../money/schemas';
import { isPartOf, vatRatesOn, vatWithin } from './amounts';

/** How far a paper that rounds each line's VAT is taken to stray from its rate. */
const ROUNDING: Bani = 5;

const fields = z.object({ rate: z.literal(VAT_RATES), gross: amountSchema, vat: amountSchema });

/** The part of a paper's total that is at one VAT rate. */
export type RatePart = z.infer<typeof fields>;

function checkPart({ rate, gross, vat }: RatePart, context: z.RefinementCtx): void {
  if (!isPartOf(vat, rate === 0 ? 0 : gross)) {
    context.addIssue({ code: 'custom', path: ['vat'], message: message('books.vatOutsideTotal') });
  }
}

/** Empty for a paper that was recorded with just its total and VAT. */
export const ratePartsSchema = z
  .array(fields.superRefine(checkPart))
  .max(VAT_RATES.length)
  .default([]);

const typedOrBlank = z
  .string()
  .transform(typed => typed.trim() || '0')
  .pipe(typedAmount(amountSchema));

export const typedRatePartsSchema = z
  .array(fields.extend({ gross: typedOrBlank, vat: typedOrBlank }).superRefine(checkPart))
  .transform(parts => parts.filter(({ gross }) => gross !== 0));

export type TypedRatePart = z.input<typeof typedRatePartsSchema>[number];

/** Zero while the text is not an amount. */
export function amountSoFar(typed: string): Bani {
  return typedOrBlank.safeParse(typed).data ?? 0;
}

interface Paper {
  date: Day;
  gross: Bani;
  vat: Bani;
}

export interface PaperWithRates extends Paper {
  rates: RatePart[];
}

/** `grossField` is what the form calls the total. */
export function checkRatesAddUp(
  paper: PaperWithRates,
  grossField: string,
  context: z.RefinementCtx,
): void {
  for (const [amount, field] of [
    ['gross', grossField],
    ['vat', 'vat'],
  ] as const) {
    const sum = sumOf(paper.rates, part => part[amount]);
    if (paper.rates.length > 0 && sum !== paper[amount]) {
      const problem = message('books.ratesOffTotal', { sum: formatLei(sum) });
      context.addIssue({ code: 'custom', path: [field], message: problem });
    }
  }
}

/** The one rate in force that gives a paper's VAT, if any does. */
export function soleRateOf({ date, gross, vat }: Paper): VatRate | null {
  if (vat === 0) {
    return 0;
  }
  const missBy = (rate: VatRate): Bani => Math.abs(vatWithin(gross, rate) - vat);
  const [nearest] = vatRatesOn(date)
    .filter(rate => rate > 0)
    .sort((a, b) => missBy(a) - missBy(b));
  return missBy(nearest) <= ROUNDING ? nearest : null;
}
