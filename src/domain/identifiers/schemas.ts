import { isValidIBAN } from 'ibantools';
import { z } from 'zod';
import { message } from '../errors/validation';
import { requiredText } from '../text/schemas';
import { isValidFiscalCode, normaliseFiscalCode } from './fiscalCode';
import { normaliseIban } from './iban';

/** Safe as one segment of a Firestore path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export const fiscalCodeSchema = requiredText(30)
  .overwrite(normaliseFiscalCode)
  .refine(isValidFiscalCode, message('common.invalidFiscalCode'));

export const ibanSchema = requiredText(50)
  .overwrite(normaliseIban)
  .refine(iban => isValidIBAN(iban), message('common.invalidIban'));

export const emailSchema = requiredText(254)
  .toLowerCase()
  .regex(z.regexes.email, message('common.invalidEmail'));
