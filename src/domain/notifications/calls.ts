import { z } from 'zod';
import type { CallGroup } from '../calls/definition';
import type { Description } from './notification';

/** How far back the list goes. */
export const MAX_NOTIFICATIONS = 400;

export const notificationsCalls = {
  /** Words the caller's newest notifications, and drops those that they can no longer open. */
  describe: {
    access: 'user',
    input: z.object({ count: z.int().min(1).max(MAX_NOTIFICATIONS) }),
    output: z.custom<Description[]>(),
  },
} satisfies CallGroup;
