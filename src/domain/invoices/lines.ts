import { z } from 'zod';
import { message } from '../errors/validation';
import type { Bani } from '../money/bani';
import type { Decimal } from '../money/decimals';
import { requiredText } from '../text/schemas';
import { UNITS } from './units';
import { VAT_RATES, ZERO_VAT_REASONS } from './vat';

export const MAX_LINES = 200;
export const MAX_DESCRIPTION = 200;
export const DECIMALS = { qty: 3, unitPrice: 4, discountPercent: 2 };

const MAX_FIGURE = 999_999_999;

function decimalSchema(decimals: number, highest: number): z.ZodString {
  return z
    .string()
    .max(30)
    .regex(new RegExp(`^-?\\d+(\\.\\d{1,${decimals}})?$`), message('common.notANumber'))
    .refine(value => Number(value) >= 0, message('common.negative'))
    .refine(value => Number(value) <= highest, message('common.tooLarge'));
}

export const quantitySchema = decimalSchema(DECIMALS.qty, MAX_FIGURE);

export const lineSchema = z.object({
  description: requiredText(MAX_DESCRIPTION),
  qty: quantitySchema.refine(qty => Number(qty) > 0, message('invoices.zeroQuantity')),
  unit: z.enum(UNITS),
  unitPrice: decimalSchema(DECIMALS.unitPrice, MAX_FIGURE),
  discountPercent: decimalSchema(DECIMALS.discountPercent, 100),
  vatRate: z.literal(VAT_RATES),
  /** Null on a taxed line, and on every line of a seller who is not a VAT payer. */
  zeroVatReason: z.enum(ZERO_VAT_REASONS).nullable(),
});

export type Line = z.infer<typeof lineSchema>;

export function linesOf<Schema extends z.ZodType>(line: Schema): z.ZodArray<Schema> {
  return z.array(line).min(1, message('invoices.noLines')).max(MAX_LINES);
}

/** All of a line, or a part of it. */
export interface LineShare {
  qty: Decimal;
  net: Bani;
  vat: Bani;
}

/** A line as issued. On a storno its quantity and amounts are negative, and its price is not. */
export interface InvoiceLine extends Line, LineShare {
  /** On a storno, the position of the original's line. */
  originalLine: number | null;
}
