import { z } from 'zod';
import { daySchema } from '../dates/schemas';
import { message } from '../errors/validation';
import { amountSchema, typedAmount } from '../money/schemas';
import { blankOr } from '../text/schemas';
import { isInOrder, STATUS_FILTERS } from './filter';
import { INVOICE_TYPES } from './invoice';

export const filterSchema = z
  .object({
    status: z.enum(STATUS_FILTERS).nullable(),
    type: z.enum(INVOICE_TYPES).nullable(),
    customerId: z.string().nullable(),
    from: daySchema.nullable(),
    to: daySchema.nullable(),
    min: blankOr(typedAmount(amountSchema)),
    max: blankOr(typedAmount(amountSchema)),
  })
  .refine(({ from, to }) => isInOrder(from, to), {
    path: ['to'],
    error: message('invoices.reversedRange'),
  })
  .refine(({ min, max }) => isInOrder(min, max), {
    path: ['max'],
    error: message('invoices.reversedRange'),
  });
