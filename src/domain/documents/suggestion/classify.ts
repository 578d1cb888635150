import { CLUES, type Clues } from './clues';
import { linesOf, squash } from './labels';
import { DOCUMENT_CATEGORIES, type Suggestion } from './types';

const HEAD_LINES = 15;
const OPENING_LETTERS = 6000;

/** A phrase is worth one point, and a title more where a heading would stand. */
const TITLE_POINTS = { heading: 7, startingALine: 5, mentioned: 2 };
const POINTS_TO_GUESS = 2;
const POINTS_TO_BE_SURE = 5;
const LEAD_TO_BE_SURE = 2;

const KINDS = DOCUMENT_CATEGORIES.flatMap(category =>
  CLUES[category].map(clues => ({ ...clues, category })),
);

/** A paper that gives no clue is most often one for the books. */
const UNKNOWN = { category: 'accounting', type: 'other', sure: false } as const;

/** The opening of a document, squashed into one string. */
interface Opening {
  letters: string;
  /** Where each line, and each cell of a line, starts. */
  starts: number[];
  headLength: number;
}

/** Takes one or more readings of a document; each type scores by the one that suits it best. */
export function classify(texts: string[]): Omit<Suggestion, 'purchase'> {
  const scores = texts.map(text => pointsByKind(openingOf(text)));
  const ranked = KINDS.map(({ category, type }, i) => ({
    category,
    type,
    points: Math.max(...scores.map(points => points[i])),
  })).sort((a, b) => b.points - a.points);
  // A cash receipt is often printed under the invoice that it pays.
  const isInvoice = ranked.some(
    ({ type, points }) => type === 'purchaseInvoice' && points > TITLE_POINTS.heading + 2,
  );
  const [{ points, ...best }, second] = ranked.filter(
    ({ type }) => !(isInvoice && type === 'cashReceipt'),
  );
  const sure = points >= POINTS_TO_BE_SURE && points - second.points >= LEAD_TO_BE_SURE;
  return points >= POINTS_TO_GUESS ? { ...best, sure } : UNKNOWN;
}

function openingOf(text: string): Opening {
  const lines = linesOf(text.slice(0, OPENING_LETTERS));
  const starts: number[] = [];
  let letters = '';
  for (const cell of lines.flatMap(line => line.split('\t'))) {
    starts.push(letters.length);
    letters += squash(cell);
  }
  return { letters, starts, headLength: squash(lines.slice(0, HEAD_LINES).join(' ')).length };
}

/** Only the first title is the paper's own. Later ones name the papers that it refers to. */
function pointsByKind(opening: Opening): number[] {
  const { letters, headLength } = opening;
  const places = KINDS.map(clues => placeOfTitle(opening, clues));
  const headingPlace = Math.min(...places, headLength - 1);
  const titlePoints = ({ title }: Clues, place: number): number => {
    if (place < Infinity) {
      return place === headingPlace ? TITLE_POINTS.heading : TITLE_POINTS.startingALine;
    }
    return title.test(letters) ? TITLE_POINTS.mentioned : 0;
  };
  return KINDS.map(
    (clues, i) => titlePoints(clues, places[i]) + new Set(letters.match(clues.phrases)).size,
  );
}

/** A title starts a line or a cell, and may run on into the next. */
function placeOfTitle({ letters, starts }: Opening, { title }: Clues): number {
  const leading = new RegExp(`^(?:${title.source})`);
  return starts.find(start => leading.test(letters.slice(start))) ?? Infinity;
}
