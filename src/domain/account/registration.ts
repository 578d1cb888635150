import { z } from 'zod';
import { message } from '../errors/validation';
import { MAX_FIRM_NAME } from '../firms/firm';
import { emailSchema, fiscalCodeSchema } from '../identifiers/schemas';
import { blankOr, optionalText } from '../text/schemas';
import { displayNameSchema, ROLES } from './profile';

const MIN_PASSWORD_LENGTH = 8;

export const registrationSchema = z
  .object({
    displayName: displayNameSchema,
    role: z.enum(ROLES),
    firmName: optionalText(MAX_FIRM_NAME),
    firmFiscalCode: blankOr(fiscalCodeSchema),
  })
  .refine(({ role, firmName }) => role !== 'accountant' || firmName !== '', {
    path: ['firmName'],
    message: message('common.required'),
  });

export type Registration = z.infer<typeof registrationSchema>;

export const signUpSchema = registrationSchema.safeExtend({
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH, message('account.weakPassword')).max(128),
});

export const signInSchema = z.object({ email: emailSchema, password: z.string().min(1) });

export type Credentials = z.infer<typeof signInSchema>;
