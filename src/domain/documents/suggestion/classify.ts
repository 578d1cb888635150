import { CLUES, type Clues } from './clues';
import { linesOf, squash } from './labels';
import {
  DOCUMENT_CATEGORIES,
  type DocumentCategory,
  type DocumentType,
  TYPES_BY_CATEGORY,
} from './types';

const HEAD_LINES = 15;
const OPENING_LETTERS = 6000;

/** A phrase is worth one point, and a title more where a heading would stand. */
const TITLE_POINTS = { atTheTop: 6, startingALine: 4, mentioned: 2 };
const POINTS_TO_GUESS = 2;
const POINTS_TO_BE_SURE = 5;
const LEAD_TO_BE_SURE = 2;

/** Takes one or more readings of a document; each type scores by the one that suits it best. */
export function classify(texts: string[]): { type: DocumentType; sure: boolean } {
  const readings = texts.map(text =>
    linesOf(text.slice(0, OPENING_LETTERS)).map(line => line.split('\t').map(squash)),
  );
  const ranked = CLUES.map(clues => ({
    type: clues.type,
    points: Math.max(...readings.map(rows => titlePoints(rows, clues) + phrasePoints(rows, clues))),
  })).sort((a, b) => b.points - a.points);
  // A cash receipt is often printed under the invoice that it pays.
  const isInvoice = ranked.some(
    ({ type, points }) => type === 'purchaseInvoice' && points > TITLE_POINTS.atTheTop + 1,
  );
  const [best, second] = ranked.filter(({ type }) => !(isInvoice && type === 'cashReceipt'));

  return {
    type: best.points >= POINTS_TO_GUESS ? best.type : 'other',
    sure: best.points >= POINTS_TO_BE_SURE && best.points - second.points >= LEAD_TO_BE_SURE,
  };
}

/** A paper of no known type is most often one for the books. */
export function categoryOf(type: DocumentType): DocumentCategory {
  return (
    DOCUMENT_CATEGORIES.find(category => TYPES_BY_CATEGORY[category].some(own => own === type)) ??
    'accounting'
  );
}

function titlePoints(rows: string[][], { title }: Clues): number {
  const heading = rows.findIndex(cells => cells.some(cell => cell.search(title) === 0));
  if (heading >= 0) {
    return heading < HEAD_LINES ? TITLE_POINTS.atTheTop : TITLE_POINTS.startingALine;
  }
  return title.test(rows.flat().join('')) ? TITLE_POINTS.mentioned : 0;
}

function phrasePoints(rows: string[][], { phrases }: Clues): number {
  return new Set(rows.flat().join('').match(phrases)).size;
}
