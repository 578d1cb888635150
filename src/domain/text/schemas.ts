import { z } from 'zod';
import { wholeCharacters } from './wholeCharacters';

export function requiredText(maxLength: number): z.ZodString {
  return optionalText(maxLength).min(1);
}

/** May be the empty string. */
export function optionalText(maxLength: number): z.ZodString {
  return z.string().overwrite(wholeCharacters).trim().max(maxLength);
}

/** A blank field is null; anything else has to pass `schema`. */
export function blankOr<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output | null, string | null> {
  return z
    .string()
    .nullable()
    .transform(text => text?.trim() || null)
    .pipe(schema.nullable());
}
