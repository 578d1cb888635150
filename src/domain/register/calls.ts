import { z } from 'zod';
import type { CallGroup } from '../calls/definition';
import { fiscalCodeSchema } from '../identifiers/schemas';
import type { RegisterAnswer } from './entry';

export const checkSchema = z.object({ fiscalCode: fiscalCodeSchema });

export const registerCalls = {
  check: { access: 'user', input: checkSchema, output: z.custom<RegisterAnswer>() },
} satisfies CallGroup;
