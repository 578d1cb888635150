import { z } from 'zod';
import { readWith } from '../errors/validation';
import { MAX_BANI } from '../money/bani';
import { type Decimal, decimalAsTyped, parseDecimal } from '../money/decimals';
import { DECIMALS, type InvoiceLine, type Line, lineSchema } from './lines';
import { priceLine } from './totals';
import { PIECE } from './units';
import type { VatRate } from './vat';

function typedFigure(field: keyof typeof DECIMALS, ifBlank = ''): z.ZodType<Decimal, string> {
  return z
    .string()
    .transform(readWith((typed: string) => parseDecimal(typed.trim() || ifBlank, DECIMALS[field])))
    .pipe(lineSchema.shape[field]);
}

const typedFiguresSchema = z.object({
  qty: typedFigure('qty'),
  unitPrice: typedFigure('unitPrice'),
  discountPercent: typedFigure('discountPercent', '0'),
});

export const typedLineSchema = lineSchema.extend(typedFiguresSchema.shape);

/** A line as the form holds it, with its figures as they were typed. */
export type TypedLine = z.input<typeof typedLineSchema>;

export function blankLine(vatRate: VatRate): TypedLine {
  return {
    description: '',
    qty: '1',
    unit: PIECE,
    unitPrice: '',
    discountPercent: '',
    vatRate,
    zeroVatReason: null,
  };
}

export function lineAsTyped(line: Line): TypedLine {
  const { description, qty, unit, unitPrice, discountPercent, vatRate, zeroVatReason } = line;
  return {
    description,
    qty: decimalAsTyped(qty),
    unit,
    unitPrice: decimalAsTyped(unitPrice),
    discountPercent: Number(discountPercent) === 0 ? '' : decimalAsTyped(discountPercent),
    vatRate,
    zeroVatReason,
  };
}

/** Null while one of its figures cannot be read. */
export function priceTypedLine(typed: TypedLine, sellerPaysVat: boolean): InvoiceLine | null {
  const { data: figures } = typedFiguresSchema.safeParse(typed);
  const line = figures && priceLine({ ...typed, ...figures }, sellerPaysVat);
  return line && line.net <= MAX_BANI ? line : null;
}
