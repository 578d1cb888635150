import { z } from 'zod';
import type { Day } from '../dates/days';
import { readWith } from '../errors/validation';
import { MAX_BANI } from '../money/bani';
import { type Decimal, decimalAsTyped, parseDecimal } from '../money/decimals';
import type { Item } from './item';
import { DECIMALS, type InvoiceLine, type Line, lineSchema } from './lines';
import { priceLine } from './totals';
import { PIECE } from './units';
import { rateAfterMove, type VatRate } from './vat';

export function typedFigure(
  rule: z.ZodString,
  decimals: number,
  ifBlank = '',
): z.ZodType<Decimal, string> {
  return z
    .string()
    .transform(readWith((typed: string) => parseDecimal(typed.trim() || ifBlank, decimals)))
    .pipe(rule);
}

const typedFiguresSchema = z.object({
  qty: typedFigure(lineSchema.shape.qty, DECIMALS.qty),
  unitPrice: typedFigure(lineSchema.shape.unitPrice, DECIMALS.unitPrice),
  discountPercent: typedFigure(lineSchema.shape.discountPercent, DECIMALS.discountPercent, '0'),
});

export const typedLineSchema = lineSchema.extend(typedFiguresSchema.shape);

/** A line as the form holds it, with its figures as they were typed. */
type TypedLine = z.input<typeof typedLineSchema>;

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

/** Prices the lines whose figures can be read so far. */
export function readableLines(lines: TypedLine[], sellerPaysVat: boolean): InvoiceLine[] {
  return lines.flatMap(typed => {
    const { data: figures } = typedFiguresSchema.safeParse(typed);
    const line = figures && priceLine({ ...typed, ...figures }, sellerPaysVat);
    return line && line.net <= MAX_BANI ? line : [];
  });
}

/** Fills a line in from an earlier one. Its quantity and its discount stay. */
export function lineFromItem(typed: TypedLine, item: Item, suppliedOn: Day): TypedLine {
  const { description, unit, zeroVatReason } = item;
  const vatRate = rateAfterMove(item.vatRate, item.suppliedOn, suppliedOn);
  return {
    ...typed,
    description,
    unit,
    unitPrice: decimalAsTyped(item.unitPrice),
    vatRate,
    zeroVatReason,
  };
}
