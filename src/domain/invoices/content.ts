import { z } from 'zod';
import type { Day } from '../dates/days';
import { daySchema } from '../dates/schemas';
import { message } from '../errors/validation';
import { idSchema } from '../identifiers/schemas';
import { positiveAmountSchema } from '../money/schemas';
import { optionalText, requiredText } from '../text/schemas';
import { INVOICE_TYPES } from './invoice';
import { MAX_NUMBER } from './keys';
import { type Line, lineSchema, linesOf } from './lines';

/** What the user says of an invoice. The lengths are those that e-Factura allows. */
export const contentSchema = z.object({
  type: z.enum(INVOICE_TYPES),
  customerId: idSchema,
  series: idSchema,
  issueDate: daySchema,
  dueDate: daySchema,
  supplyDate: daySchema.nullable(),
  lines: linesOf(lineSchema),
  exemptionGround: optionalText(100),
  notes: optionalText(300),
});

export type InvoiceContent = z.infer<typeof contentSchema>;

/** An invoice from before the app, of which `amount` is still unpaid. */
export const openingSchema = z.object({
  customerId: idSchema,
  series: requiredText(12)
    .toUpperCase()
    .regex(/^[A-Z0-9][A-Z0-9-]*$/, message('invoices.invalidSeries')),
  number: z.int().min(1).max(MAX_NUMBER),
  issueDate: daySchema,
  dueDate: daySchema,
  amount: positiveAmountSchema,
});

export type Opening = z.infer<typeof openingSchema>;

interface Dates {
  issueDate: Day;
  dueDate: Day;
  supplyDate?: Day | null;
}

export function checkDates(
  { issueDate, dueDate, supplyDate }: Dates,
  context: z.RefinementCtx,
): void {
  if (dueDate < issueDate) {
    context.addIssue({
      code: 'custom',
      path: ['dueDate'],
      message: message('invoices.dueBeforeIssue'),
    });
  }
  if (supplyDate && supplyDate > issueDate) {
    context.addIssue({
      code: 'custom',
      path: ['supplyDate'],
      message: message('invoices.suppliedAfterIssue'),
    });
  }
}

/** A VAT payer has to say why a line carries no VAT. */
export function checkZeroVat(
  { lines, exemptionGround }: Pick<InvoiceContent, 'lines' | 'exemptionGround'>,
  context: z.RefinementCtx,
): void {
  lines.forEach(({ vatRate, zeroVatReason }, index) => {
    if (vatRate === 0 && zeroVatReason === null) {
      context.addIssue({
        code: 'custom',
        path: ['lines', index, 'zeroVatReason'],
        message: message('invoices.noZeroVatReason'),
      });
    }
  });
  if (hasExemptLine(lines) && exemptionGround === '') {
    context.addIssue({
      code: 'custom',
      path: ['exemptionGround'],
      message: message('invoices.noExemptionGround'),
    });
  }
}

export function hasExemptLine(lines: Pick<Line, 'vatRate' | 'zeroVatReason'>[]): boolean {
  return lines.some(line => line.vatRate === 0 && line.zeroVatReason === 'exempt');
}
