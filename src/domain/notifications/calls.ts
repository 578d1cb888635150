import { z } from 'zod';
import type { CallGroup } from '../calls/definition';
import { type Description, MAX_NOTIFICATIONS } from './notification';

export const notificationsCalls = {
  /** Words the caller's newest notifications, and drops those that they can no longer open. */
  describe: {
    access: 'user',
    input: z.object({ count: z.int().min(1).max(MAX_NOTIFICATIONS) }),
    output: z.custom<Description[]>(),
  },
} satisfies CallGroup;
