import type { z } from 'zod';
import { typedWhole } from '../companies/forms';
import { seriesSettingsSchema } from '../companies/settings';
import { positiveAmountSchema, typedAmount } from '../money/schemas';
import { checkDates, contentSchema } from './content';

/** An invoice from before the app, of which `amount` is still unpaid. */
export const openingSchema = contentSchema
  .pick({ customerId: true, issueDate: true, dueDate: true })
  .extend({
    series: seriesSettingsSchema.shape.name,
    number: seriesSettingsSchema.shape.nextNumber,
    amount: positiveAmountSchema,
  });

export type Opening = z.infer<typeof openingSchema>;

export const typedOpeningSchema = openingSchema
  .extend({
    number: typedWhole(openingSchema.shape.number),
    amount: typedAmount(openingSchema.shape.amount),
  })
  .superRefine(checkDates);
