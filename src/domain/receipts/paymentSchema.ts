import { z } from 'zod';
import { daySchema } from '../dates/schemas';
import { positiveAmountSchema } from '../money/schemas';
import { METHODS } from './receipt';

export const paymentSchema = z.object({
  amount: positiveAmountSchema,
  date: daySchema,
  method: z.enum(METHODS),
});
