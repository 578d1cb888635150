import type { z } from 'zod';
import { message } from '../errors/validation';
import { formatIban } from '../identifiers/iban';
import { amountAsTyped } from '../money/bani';
import { typedAmount } from '../money/schemas';
import { partyOf } from '../parties/party';
import { blankOr, requiredText } from '../text/schemas';
import type { Company } from './company';
import { companySettingsSchema, seriesSettingsSchema } from './settings';

/** Reads the typed digits, then applies the number's own rule. */
export function typedWhole(rule: z.ZodType<number, number>): z.ZodType<number, string> {
  return requiredText(15)
    .regex(/^\d+$/, message('companies.notWhole'))
    .transform(Number)
    .pipe(rule);
}

export const settingsFormSchema = companySettingsSchema.extend({
  shareCapital: blankOr(typedAmount(companySettingsSchema.shape.shareCapital.unwrap())),
  paymentTermDays: typedWhole(companySettingsSchema.shape.paymentTermDays),
});

export type TypedSettings = z.input<typeof settingsFormSchema>;

export function settingsAsTyped(company: Company): TypedSettings {
  const { fiscalCode, bankAccounts, shareCapital, paymentTermDays } = company;
  return {
    ...partyOf(company),
    fiscalCode,
    bankAccounts: bankAccounts.map(({ iban, bank }) => ({ iban: formatIban(iban), bank })),
    shareCapital: shareCapital === null ? '' : amountAsTyped(shareCapital),
    paymentTermDays: String(paymentTermDays),
  };
}

export const seriesFormSchema = seriesSettingsSchema.extend({
  nextNumber: typedWhole(seriesSettingsSchema.shape.nextNumber),
});
