import { message } from '../errors/validation';
import { requiredText } from '../text/schemas';

/** Crockford's base 32, which leaves out the letters that look like digits. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Sixty bits. */
export const CODE_LENGTH = 12;

const AS_SHARED = /[0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4}\b/g;

/** Chat apps copy a whole message, so the code is also found inside one. */
function normaliseCode(typed: string): string {
  return (typed.match(AS_SHARED)?.pop() ?? typed)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export const codeSchema = requiredText(1000)
  .overwrite(normaliseCode)
  .length(CODE_LENGTH, message('firms.malformedCode', { length: CODE_LENGTH }));

/** `7K2M-9QXD-4HTB` */
export function formatCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
