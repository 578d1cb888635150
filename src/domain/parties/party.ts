import { z } from 'zod';
import { fiscalCodeSchema } from '../identifiers/schemas';
import { blankOr, optionalText, requiredText } from '../text/schemas';
import { addressSchema } from './address';

/** A seller or a buyer, as papers name them. A private person has no fiscal code. */
export const partySchema = z.object({
  name: requiredText(200),
  fiscalCode: blankOr(fiscalCodeSchema),
  regNumber: optionalText(30),
  address: addressSchema,
  vatPayer: z.boolean(),
});

export type Party = z.infer<typeof partySchema>;
