import { sumOf } from '../../../../../src/domain/money/bani';
import { type Picture, READING_PIXELS, scaleToArea } from '../picture';
import { type Box, boxAround, cornersOf, cutOut, turnOver, widen } from './boxes';
import { findLines } from './findLines';
import { LINE_HEIGHT, type LineReading, readLine } from './paddle';

/** A picture whose text has been found but not yet read. */
export interface Scan {
  picture: Picture;
  lines: Box[];
  /** Some lines may then be missing. */
  isSmallPrint: boolean;
  /** Holds all the lines, the right way up. */
  block: Box;
  /** The block cut out, with its lines at the height that suits prose. */
  level: Picture;
}

export const PROSE_LINE_HEIGHT = 38;

/** Enough to show where the text lies and how it runs, though some small print goes unseen. */
const FIRST_LOOK_PIXELS = 800_000;
const SMALL_PRINT_HEIGHT = 19;

const SAMPLE_LINES = 6;
const SAMPLE_WIDTH_IN_HEIGHTS = 6;
const CLEAR_CONFIDENCE = 0.9;
const CLEAR_LEAD = 0.6;

/** Null for a picture with no text. */
export async function findText(picture: Picture): Promise<Scan | null> {
  const lookScale = Math.min(2, scaleToArea(picture, FIRST_LOOK_PIXELS));
  const found = await findLines(picture, lookScale);
  if (found.length === 0) {
    return null;
  }
  const lines = (await isUpsideDown(picture, found)) ? found.map(turnOver) : found;
  const lineHeight = typical(lines, 'height');
  const block = widen(boxAround(lines.flatMap(cornersOf), typical(lines, 'angle')), lineHeight);
  const scale = Math.min(PROSE_LINE_HEIGHT / lineHeight, scaleToArea(block, READING_PIXELS));
  return {
    picture,
    lines,
    isSmallPrint: lineHeight * lookScale < SMALL_PRINT_HEIGHT,
    block,
    level: cutOut(picture, block, Math.ceil(block.height * scale)),
  };
}

/** The quarter turns, in degrees clockwise, that bring the text nearest to upright. */
export function uprightTurn({ block }: Scan): number {
  return -90 * Math.round(block.angle / (Math.PI / 2));
}

/** Reads the largest lines both ways round, until one way is clearly the more legible. */
async function isUpsideDown(picture: Picture, lines: Box[]): Promise<boolean> {
  const samples = lines
    .toSorted((a, b) => b.width * b.height - a.width * a.height)
    .slice(0, SAMPLE_LINES)
    .map(line => ({ ...line, width: Math.min(line.width, SAMPLE_WIDTH_IN_HEIGHTS * line.height) }));
  let lead = 0;
  for (const sample of samples) {
    const asFound = await readLine(cutOut(picture, sample, LINE_HEIGHT));
    if (isPlainlyAWord(asFound)) {
      return false;
    }
    const turned = await readLine(cutOut(picture, turnOver(sample), LINE_HEIGHT));
    lead += turned.confidence - asFound.confidence;
    if (Math.abs(lead) >= CLEAR_LEAD) {
      break;
    }
  }
  return lead > 0;
}

/** Digits, unlike words, can be legible either way round. */
function isPlainlyAWord({ text, confidence }: LineReading): boolean {
  return confidence >= CLEAR_CONFIDENCE && /[a-z]{5}/i.test(text);
}

/** The median, with each line counted by its length. */
function typical(lines: Box[], measure: 'angle' | 'height'): number {
  const sorted = lines.toSorted((a, b) => a[measure] - b[measure]);
  let remaining = sumOf(lines, line => line.width) / 2;
  return (sorted.find(line => (remaining -= line.width) <= 0) ?? sorted[0])[measure];
}
