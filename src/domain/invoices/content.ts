import { z } from 'zod';
import type { Day } from '../dates/days';
import { daySchema } from '../dates/schemas';
import { message } from '../errors/validation';
import { idSchema } from '../identifiers/schemas';
import { optionalText } from '../text/schemas';
import { INVOICE_TYPES } from './invoice';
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
