import { z } from 'zod';
import { type CallGroup, companyQuery } from '../calls/definition';
import { idSchema } from '../identifiers/schemas';
import type { DeletionEffect } from './deletion';

export const settingsCalls = {
  auditNames: {
    access: 'member',
    input: companyQuery.extend({ userIds: z.array(idSchema).max(500) }),
    output: z.custom<Record<string, string | null>>(),
  },
  deletionEffects: { access: 'user', input: z.object({}), output: z.custom<DeletionEffect[]>() },
} satisfies CallGroup;
