import { sumOf } from '../../../../../src/domain/money/bani';
import { type Picture, READING_PIXELS, removeShadows, scaleToArea } from '../picture';
import { type Box, boxAround, cornersOf, cutOut, turnOver, widen } from './boxes';
import { findLines } from './findLines';
import { LINE_HEIGHT, readLine } from './paddle';
import { groupInRows } from './rows';
import { readBlock } from './tesseract';

/** A picture whose text has been found but not yet read. */
export interface Scan {
  picture: Picture;
  lines: Box[];
  /** Holds all the lines, the right way up. */
  block: Box;
}

const SAMPLE_LINES = 4;
const SAMPLE_WIDTH_IN_HEIGHTS = 8;
const PROSE_LINE_HEIGHT = 42;
const MIN_LINE_CONFIDENCE = 0.6;

/** Null for a picture with no text. */
export async function findText(picture: Picture): Promise<Scan | null> {
  const found = await findLines(picture);
  if (found.length === 0) {
    return null;
  }
  const turned = found.map(turnOver);
  const lines =
    (await legibility(picture, turned)) > (await legibility(picture, found)) ? turned : found;
  const block = boxAround(lines.flatMap(cornersOf), typical(lines, 'angle'));
  return { picture, lines, block: widen(block, typical(lines, 'height')) };
}

/** The clockwise quarter turns, in degrees, that bring the text nearest to upright. */
export function uprightTurn({ block }: Scan): number {
  return -90 * Math.round(block.angle / (Math.PI / 2));
}

/** Tesseract knows Romanian words and their diacritics, but misreads a till's print. */
export async function readProse({ picture, lines, block }: Scan): Promise<string> {
  const scale = Math.min(
    PROSE_LINE_HEIGHT / typical(lines, 'height'),
    scaleToArea(block, READING_PIXELS),
  );
  return readBlock(await removeShadows(cutOut(picture, block, Math.ceil(block.height * scale))));
}

/** PaddleOCR gets figures right even on worn paper. A tab parts the cells of a row. */
export async function readFigures({ picture, lines, block }: Scan): Promise<string> {
  const rows: string[] = [];
  for (const row of groupInRows(lines, block)) {
    const cells = await Promise.all(row.map(line => readLine(cutOut(picture, line, LINE_HEIGHT))));
    const legible = cells.filter(cell => cell.confidence >= MIN_LINE_CONFIDENCE);
    rows.push(legible.map(cell => cell.text).join('\t'));
  }
  return rows.filter(Boolean).join('\n');
}

async function legibility(picture: Picture, lines: Box[]): Promise<number> {
  const samples = lines
    .toSorted((a, b) => b.width * b.height - a.width * a.height)
    .slice(0, SAMPLE_LINES)
    .map(line => ({ ...line, width: Math.min(line.width, SAMPLE_WIDTH_IN_HEIGHTS * line.height) }));
  const readings = await Promise.all(
    samples.map(line => readLine(cutOut(picture, line, LINE_HEIGHT))),
  );
  return sumOf(readings, reading => reading.confidence);
}

/** The median, with each line counted by its length. */
function typical(lines: Box[], measure: 'angle' | 'height'): number {
  const sorted = lines.toSorted((a, b) => a[measure] - b[measure]);
  let remaining = sumOf(lines, line => line.width) / 2;
  return (sorted.find(line => (remaining -= line.width) <= 0) ?? sorted[0])[measure];
}
