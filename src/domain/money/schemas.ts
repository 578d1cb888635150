import { z } from 'zod';
import { message, readWith } from '../errors/validation';
import { type Bani, MAX_BANI, parseAmount } from './bani';

export const amountSchema = z.int().min(-MAX_BANI).max(MAX_BANI);
export const positiveAmountSchema = amountSchema.positive(message('common.notPositive'));
export const unsignedAmountSchema = amountSchema.nonnegative(message('common.negative'));

/** A form's field for an amount: reads the typed text, then applies the amount's own rule. */
export function typedAmount(rule: z.ZodType<Bani, Bani>): z.ZodType<Bani, string> {
  return z.string().transform(readWith(parseAmount)).pipe(rule);
}
