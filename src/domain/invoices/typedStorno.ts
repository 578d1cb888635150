import { z } from 'zod';
import { message } from '../errors/validation';
import { formatDecimal } from '../money/decimals';
import { contentSchema } from './content';
import type { Invoice } from './invoice';
import { DECIMALS, type InvoiceLine, quantitySchema } from './lines';
import { stornoLines, type StornoRequest, uncreditedShares } from './storno';
import { typedFigure } from './typedLine';

const typedSchema = z.object({
  quantities: z.array(typedFigure(quantitySchema, DECIMALS.qty, '0')),
  notes: contentSchema.shape.notes,
});

/** The form of a storno. A blank quantity takes nothing back. */
export function typedStornoSchema(original: Invoice): z.ZodType<StornoRequest, StornoRequest> {
  return typedSchema.superRefine(({ quantities }, context) =>
    uncreditedShares(original).forEach(({ qty }, index) => {
      if (Number(quantities[index]) > Number(qty)) {
        const tooLarge = message('invoices.stornoTooLarge', { max: formatDecimal(qty) });
        context.addIssue({ code: 'custom', path: ['quantities', index], message: tooLarge });
      }
    }),
  );
}

/** Empty while a quantity is wrong. */
export function previewStorno(original: Invoice, quantities: string[]): InvoiceLine[] {
  const { data } = typedStornoSchema(original).safeParse({ quantities, notes: '' });
  return stornoLines(original, data?.quantities ?? []);
}
