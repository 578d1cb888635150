import { z } from 'zod';
import { MEGABYTE } from '../documents/files';
import { message } from '../errors/validation';
import { requiredText } from '../text/schemas';

/** As base64 it is a third larger, which is well within the 32 MB that a call can carry. */
export const MAX_FILE_MEGABYTES = 10;

const MAX_BASE64_LENGTH = Math.ceil((MAX_FILE_MEGABYTES * MEGABYTE) / 3) * 4;

/** A file that travels inside a call, for the server to read. */
export const sentFileSchema = z.object({
  name: requiredText(255),
  base64: z
    .string()
    .min(1, message('imports.emptyFile'))
    .max(MAX_BASE64_LENGTH, message('imports.fileTooLarge', { max: MAX_FILE_MEGABYTES })),
});

export type SentFile = z.infer<typeof sentFileSchema>;
