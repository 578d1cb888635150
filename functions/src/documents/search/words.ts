import type { Snippet } from '../../../../src/domain/documents/search';
import { wordsOf } from '../../../../src/domain/text/fold';
import { matchesSearch } from '../../../../src/domain/text/searchKeys';

/** A fiscal code or an amount that is printed in pieces but typed in one. */
const IN_PIECES = /\bRO \d{2,10}\b|\b\d{1,3}(?:[.,]\d{3})+\b/g;
const WORD = new RegExp(String.raw`(${IN_PIECES.source}|[\p{L}\p{M}\p{N}]+)`, 'gu');
const CHARACTERS_BEFORE = 30;
const CHARACTERS_AFTER = 110;

/** Adds other ways to type a figure, so that `31415920` finds `RO31415920`, and `1210` finds `1.210,00`. */
export function searchable(text: string): string {
  const bare = text.match(/(?<=[a-z])\d{3,}/gi) ?? [];
  const joined = (text.match(IN_PIECES) ?? []).map(figure => wordsOf(figure).join(''));
  return [text, ...bare, ...joined].join(' ');
}

/** The words around the first place where the text has the longest of the typed words. */
export function snippetOf(text: string, typed: string): Snippet {
  const terms = wordsOf(typed).sort((a, b) => b.length - a.length);
  const match = firstMatch(text, terms);
  if (!match) {
    return [];
  }
  return excerptAround(text, match)
    .split(WORD)
    .map(piece => ({ text: piece, matches: terms.some(term => startsWith(piece, term)) }))
    .reduce(joinAlike, []);
}

function startsWith(word: string, term: string): boolean {
  return matchesSearch(term, searchable(word));
}

function firstMatch(text: string, terms: string[]): RegExpExecArray | null {
  for (const term of terms) {
    for (const word of text.matchAll(WORD)) {
      if (startsWith(word[0], term)) {
        return word;
      }
    }
  }
  return null;
}

/** Where the excerpt cuts the text, an ellipsis takes the place of the broken word. */
function excerptAround(text: string, { 0: word, index }: RegExpExecArray): string {
  const start = Math.max(0, index - CHARACTERS_BEFORE);
  const end = index + word.length + CHARACTERS_AFTER;
  const before = text.slice(start, index);
  const after = text.slice(index + word.length, end);
  return [
    start > 0 ? before.replace(/^\S*/, '…') : before,
    word,
    end < text.length ? after.replace(/\S*$/, '…') : after,
  ]
    .join('')
    .replace(/\s+/g, ' ');
}

function joinAlike(snippet: Snippet, piece: Snippet[number]): Snippet {
  const last = snippet.at(-1);
  if (last?.matches === piece.matches) {
    last.text += piece.text;
  } else if (piece.text) {
    snippet.push(piece);
  }
  return snippet;
}
