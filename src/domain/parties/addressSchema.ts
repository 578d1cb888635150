import { z } from 'zod';
import { optionalText } from '../text/schemas';
import { COUNTIES } from './counties';

/** May be incomplete until it goes on an invoice. In Bucharest, `city` is the sector. */
export const addressSchema = z.object({
  street: optionalText(150),
  city: optionalText(50),
  county: z.enum(COUNTIES).nullable(),
});
