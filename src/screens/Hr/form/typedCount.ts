import { z } from 'zod';

/** A blank counts as zero. */
export function typedCount(rule: z.ZodNumber): z.ZodType<number, string> {
  return z.string().transform(Number).pipe(rule);
}
