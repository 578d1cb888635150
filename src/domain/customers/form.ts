import { z } from 'zod';
import { isValidFiscalCode, normaliseFiscalCode } from '../identifiers/fiscalCode';
import { formatIban } from '../identifiers/iban';
import { fiscalCodeSchema } from '../identifiers/schemas';
import { BLANK_PARTY } from '../parties/party';
import { type CustomerDetails, customerSchema } from './customer';

const fields = z.object(customerSchema.shape);

/** A company needs its code. For a person, whatever the hidden company fields hold is dropped. */
export const customerFormSchema = z
  .discriminatedUnion('isPerson', [
    fields.extend({ isPerson: z.literal(false), fiscalCode: fiscalCodeSchema }),
    fields
      .omit({ fiscalCode: true, regNumber: true, vatPayer: true })
      .extend({ isPerson: z.literal(true) }),
  ])
  .transform((typed): CustomerDetails => ({
    fiscalCode: null,
    regNumber: '',
    vatPayer: false,
    ...typed,
  }));

export type TypedCustomer = z.input<typeof customerFormSchema>;

export function customerAsTyped(known: Partial<CustomerDetails>): TypedCustomer {
  const { name, fiscalCode, regNumber, address, vatPayer } = { ...BLANK_PARTY, ...known };
  const party = { name, fiscalCode: fiscalCode ?? '', regNumber, address, vatPayer };
  return {
    ...party,
    isPerson: fiscalCode === null,
    iban: formatIban(known.iban ?? ''),
    email: known.email ?? '',
  };
}

/** A search that found nobody starts the new customer, as their code or their name. */
export function knownFromSearch(typed: string): Partial<CustomerDetails> {
  const fiscalCode = normaliseFiscalCode(typed);
  return isValidFiscalCode(fiscalCode) ? { fiscalCode } : { name: typed.trim() };
}
