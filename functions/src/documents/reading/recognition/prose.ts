import { type Picture, removeShadows, resize } from '../picture';
import { type Box, cutOut, holds, putBack } from './boxes';
import { PROSE_LINE_HEIGHT, type Scan } from './scan';
import { type Prose, readBlock, readSingleLine, textOf } from './tesseract';

/** Tesseract's time grows with the length of the lines, and it reads condensed print as well. */
const NARROWING = 0.8;

/** A block as narrow as this is a till roll, whose print is condensed already. */
const MAX_ROLL_WIDTH = 25 * PROSE_LINE_HEIGHT;

const MIN_SKIPPED_WIDTH_IN_HEIGHTS = 10;
const CONFIDENCE_TO_KEEP = 0.6;

/** Tesseract knows Romanian words and their diacritics, but misreads a till's print. */
export async function readProse({ picture, lines, block, level }: Scan): Promise<Prose> {
  const narrow = await narrowed(level);
  const prose = await readBlock(await removeShadows(narrow));
  const words = prose.words.map(word => ({ ...word, ...putBack(word, narrow, block) }));
  const isSkipped = (line: Box): boolean =>
    line.width > MIN_SKIPPED_WIDTH_IN_HEIGHTS * line.height &&
    !words.some(word => holds(line, word));

  // Tesseract now and then takes a long line for a picture, and passes over it.
  const texts = [prose.text];
  for (const line of lines.filter(isSkipped)) {
    const found = await readSingleLine(cutOut(picture, line, PROSE_LINE_HEIGHT));
    texts.push(textOf(found.filter(word => word.confidence >= CONFIDENCE_TO_KEEP)));
  }
  return { text: texts.filter(Boolean).join('\n'), words };
}

async function narrowed(level: Picture): Promise<Picture> {
  return level.width > MAX_ROLL_WIDTH
    ? resize(level, { ...level, width: Math.ceil(level.width * NARROWING) })
    : level;
}
