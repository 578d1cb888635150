import { z } from 'zod';
import type { CallGroup } from '../calls/definition';
import { LANGUAGES } from '../text/language';
import { registrationSchema } from './registration';

export const accountCalls = {
  register: {
    access: 'user',
    input: registrationSchema.safeExtend({ language: z.enum(LANGUAGES) }),
    output: z.void(),
  },
} satisfies CallGroup;
