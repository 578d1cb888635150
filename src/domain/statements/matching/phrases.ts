import { groupBy } from '../../lists/groups';
import { fold } from '../../text/fold';

/** Payers put these in or leave them out as they please. */
const FILLERS = new Set([
  'factura',
  'seria',
  'serie',
  'nr',
  'no',
  'numar',
  'numarul',
  'sc',
  'srl',
  'sa',
  'pfa',
  'si',
]);
const DATES = /\b\d\d?[./-]\d\d?[./-]20\d\d\b/g;
const POINTS_IN_INITIALS = /\b([a-z])\.(?=[a-z]\b)/g;

/** Runs of letters or of digits, so that `GOR 0012`, `gor12` and `seria GOR nr. 12` are alike. */
export function termsOf(text: string): string[] {
  const plain = fold(text).replace(DATES, ' ').replace(POINTS_IN_INITIALS, '$1');
  return (plain.match(/[a-z]+|\d+/g) ?? [])
    .filter(term => !FILLERS.has(term))
    .map(term => term.replace(/^0+(?=\d)/, ''));
}

export function isNumeric(term: string): boolean {
  return /^\d/.test(term);
}

/**
 * Finds the items that a text mentions, in a time that depends on the text alone. Where one phrase
 * begins another, as `Alfa` does `Alfa Construct`, the longer wins.
 */
export function phraseFinder<Item>(
  items: Item[],
  phrasesOf: (item: Item) => string[],
): (terms: string[]) => Item[] {
  const phrases = items.flatMap(item =>
    phrasesOf(item).map(phrase => ({ item, terms: termsOf(phrase) })),
  );
  const whole = groupBy(phrases, ({ terms }) => terms.join(' '));
  const beginnings = new Set(
    phrases.flatMap(({ terms }) => terms.map((_, last) => terms.slice(0, last + 1).join(' '))),
  );

  function longestAt(terms: string[], start: number): Item[] {
    let found: typeof phrases = [];
    let phrase = terms[start];
    for (let next = start + 1; beginnings.has(phrase); next++) {
      found = whole.get(phrase) ?? found;
      phrase = `${phrase} ${terms[next] ?? ''}`;
    }
    return found.map(({ item }) => item);
  }

  return terms => [...new Set(terms.flatMap((_, start) => longestAt(terms, start)))];
}
