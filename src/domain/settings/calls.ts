import { z } from 'zod';
import type { CallGroup } from '../calls/definition';
import type { DeletionEffect } from './deletion';

export const settingsCalls = {
  deletionEffects: { access: 'user', input: z.object({}), output: z.custom<DeletionEffect[]>() },
} satisfies CallGroup;
