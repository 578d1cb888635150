import { z } from 'zod';
import { type CallGroup, companyQuery } from '../calls/definition';
import { idSchema } from '../identifiers/schemas';
import type { Activity, Attention } from './clients';

export const MAX_COMPANIES_AT_ONCE = 1000;

export const feedCalls = {
  /** Follows a phone's write: brings the post's counts up to date, and tells those mentioned. */
  follow: {
    access: 'member',
    input: companyQuery.extend({ postId: idSchema, commentId: idSchema.nullable() }),
    output: z.void(),
  },
  /** Leaves out the companies that the caller cannot open. */
  attention: {
    access: 'user',
    input: z.object({ companyIds: z.array(idSchema).min(1).max(MAX_COMPANIES_AT_ONCE) }),
    output: z.custom<Attention[]>(),
  },
  activity: { access: 'user', input: z.object({}), output: z.custom<Activity[]>() },
} satisfies CallGroup;
