import { z } from 'zod';
import { message } from '../errors/validation';
import { ibanSchema } from '../identifiers/schemas';
import { positiveAmountSchema } from '../money/schemas';
import { optionalText, requiredText } from '../text/schemas';
import { companyIdentitySchema } from './company';
import { SERIES_KINDS } from './series';

export const MAX_BANK_ACCOUNTS = 5;
export const MAX_SERIES = 50;

const bankAccountsSchema = z
  .array(z.object({ iban: ibanSchema, bank: optionalText(60) }))
  .max(MAX_BANK_ACCOUNTS)
  .superRefine((accounts, context) => {
    const ibans = accounts.map(({ iban }) => iban);
    const repeat = ibans.findIndex((iban, index) => ibans.indexOf(iban) < index);
    if (repeat >= 0) {
      const path = [repeat, 'iban'];
      context.addIssue({ code: 'custom', path, message: message('companies.repeatedIban') });
    }
  });

export const companySettingsSchema = companyIdentitySchema.extend({
  shareCapital: positiveAmountSchema.nullable(),
  bankAccounts: bankAccountsSchema,
  paymentTermDays: z.int().nonnegative(message('common.negative')).max(365),
});

export const seriesSettingsSchema = z.object({
  name: requiredText(10)
    .toUpperCase()
    .regex(/^[A-Z0-9][A-Z0-9-]*$/, message('companies.invalidSeriesName')),
  kind: z.enum(SERIES_KINDS),
  nextNumber: z.int().positive(message('common.notPositive')).max(999_999_999),
});
