import { wordsOf } from './fold';

/**
 * Every beginning of every word of a record. Firestore has no text search, but it can match one
 * key a typed word, reading only the hits.
 */
export type SearchKeys = Record<string, true>;

const MAX_KEY_LENGTH = 12;
const MAX_TERMS = 6;

export function searchKeysOf(...texts: string[]): SearchKeys {
  const keys: SearchKeys = {};
  for (const word of wordsOf(texts.join(' '))) {
    for (let length = 1; length <= Math.min(word.length, MAX_KEY_LENGTH); length++) {
      keys[word.slice(0, length)] = true;
    }
  }
  return keys;
}

/** The keys that a record needs, all of them, to match what was typed. */
export function searchTermsOf(typed: string): string[] {
  const terms = wordsOf(typed).map(word => word.slice(0, MAX_KEY_LENGTH));
  return [...new Set(terms)].slice(0, MAX_TERMS);
}

/** The same match, for a list that is already on the phone. */
export function matchesSearch(typed: string, ...texts: string[]): boolean {
  const words = wordsOf(texts.join(' '));
  return wordsOf(typed).every(term => words.some(word => word.startsWith(term)));
}
