import { z } from 'zod';
import { formatFiscalCode } from '../identifiers/fiscalCode';
import { fiscalCodeSchema } from '../identifiers/schemas';
import { blankOr, optionalText, requiredText } from '../text/schemas';
import { NO_ADDRESS } from './address';
import { addressSchema } from './addressSchema';

/** A seller or a buyer, as papers name them. A private person has no fiscal code. */
export const partySchema = z.object({
  name: requiredText(200),
  fiscalCode: blankOr(fiscalCodeSchema),
  regNumber: optionalText(30),
  address: addressSchema,
  vatPayer: z.boolean(),
});

export type Party = z.infer<typeof partySchema>;

/** What an empty form holds. */
export const BLANK_PARTY = {
  name: '',
  fiscalCode: '',
  regNumber: '',
  address: NO_ADDRESS,
  vatPayer: false,
};

/** Only what a paper says of a company or a customer. */
export function partyOf({ name, fiscalCode, regNumber, address, vatPayer }: Party): Party {
  return { name, fiscalCode, regNumber, address, vatPayer };
}

/** The fiscal code as it is printed, with `RO` for a VAT payer. */
export function printedCodeOf({ fiscalCode, vatPayer }: Party): string | null {
  return fiscalCode && formatFiscalCode(fiscalCode, vatPayer);
}
