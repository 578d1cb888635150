import fc from 'fast-check';
import { AppError } from '../../src/domain/errors/AppError';

/** `RABOJ_SEED` picks other inputs, and `RABOJ_ROUNDS` multiplies how many are tried. */
export const SEED = Number(process.env.RABOJ_SEED ?? 1);
export const ROUNDS = Number(process.env.RABOJ_ROUNDS ?? 1);

/** Each means something to at least one of the formats, or to JavaScript. */
const AWKWARD_PIECES = [
  ...' \t\n\r\0.,;:|/\\-+"\'<>{}()[]&@$%=?~^019CDe',
  ...['\u00a0', '\ufeff', '\u0326', '\ud83d', '😀', '−', 'Ș', 'İ', '٣'],
  ...['{{', '}}', '<@', '<b>', '</p>', '<!--', '<![CDATA[', '&#0;', '&amp;', '$&', '<script>'],
  ...[':61:', ':86:', '00', '99', '1e308', '9'.repeat(25), 'NaN', '0000-00-00', '31.02.2026'],
  ...['constructor', '__proto__'],
];

// An edit is given the stretch that it replaces.
const anyEdit = fc.record({
  where: fc.noBias(fc.nat()),
  length: fc.oneof(fc.nat(2), fc.nat(60)),
  piece: fc.constantFrom(...AWKWARD_PIECES),
  kind: fc.constantFrom('insert', 'replace', 'remove', 'double'),
});

function edited(text, { where, length, piece, kind }) {
  const start = where % (text.length + 1);
  const old = text.slice(start, start + length);
  const replacement = { insert: piece + old, replace: piece, remove: '', double: old + old }[kind];
  return text.slice(0, start) + replacement + text.slice(start + length);
}

/** One of the valid texts after a few edits, and sometimes cut short. */
export function anyDamaged(texts) {
  return fc
    .tuple(
      fc.constantFrom(...texts),
      fc.array(anyEdit, { minLength: 1, maxLength: 4 }),
      fc.noBias(fc.integer({ min: 0, max: 1000 })),
    )
    .map(([text, edits, keptPercent]) => {
      const whole = edits.reduce(edited, text);
      return whole.slice(0, (whole.length * keptPercent) / 100);
    });
}

export function anyDamagedBytes(files) {
  return anyDamaged(files.map(bytes => bytes.toString('latin1'))).map(text =>
    Buffer.from(text, 'latin1'),
  );
}

/** Gives `{ result }`, or `{ refusal }` for an error that is worded for the user. Throws any other. */
export async function resultOrRefusal(work) {
  try {
    return { result: await work() };
  } catch (error) {
    if (error instanceof AppError && error.code !== 'common.unexpected') {
      return { refusal: error };
    }
    throw error;
  }
}
