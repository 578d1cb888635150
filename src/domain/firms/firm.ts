import { z } from 'zod';
import { fiscalCodeSchema } from '../identifiers/schemas';
import { blankOr, requiredText } from '../text/schemas';

export const MAX_FIRM_NAME = 200;

export const firmIdentitySchema = z.object({
  name: requiredText(MAX_FIRM_NAME),
  fiscalCode: blankOr(fiscalCodeSchema),
});

export type FirmIdentity = z.infer<typeof firmIdentitySchema>;

export interface Firm extends FirmIdentity {
  id: string;
  adminUserIds: string[];
}
