import { sumOf } from '../../../../../src/domain/money/bani';
import {
  type Picture,
  READING_PIXELS,
  removeShadows,
  resize,
  scaleToArea,
  toSharp,
} from '../picture';
import { type Box, boxAround, cornersOf, cutOut, turnOver, widen } from './boxes';
import { findLines } from './findLines';
import { LINE_HEIGHT, type LineReading, readLine } from './paddle';
import { groupInRows } from './rows';
import { readBlock } from './tesseract';

/** A picture whose text has been found but not yet read. */
export interface Scan {
  picture: Picture;
  lines: Box[];
  /** Holds all the lines, the right way up. */
  block: Box;
}

const SAMPLE_LINES = 3;
const SAMPLE_WIDTH_IN_HEIGHTS = 6;
const PROSE_LINE_HEIGHT = 38;
const CONFIDENCE_TO_KEEP = 0.6;
const CONFIDENCE_TO_READ_ONCE = 0.93;
const SECOND_READING_STRETCH = 1.6;

/** Longer lines are small print, which is slow to read for figures and holds none. */
const MAX_CELL_WIDTH_IN_HEIGHTS = 35;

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

/** The quarter turns, in degrees clockwise, that bring the text nearest to upright. */
export function uprightTurn({ block }: Scan): number {
  return -90 * Math.round(block.angle / (Math.PI / 2));
}

/** Tesseract knows Romanian words and their diacritics, but misreads a till's print. */
export async function readProse({ picture, lines, block }: Scan): Promise<string> {
  const scale = Math.min(
    PROSE_LINE_HEIGHT / typical(lines, 'height'),
    scaleToArea(block, READING_PIXELS),
  );
  const clean = await removeShadows(cutOut(picture, block, Math.ceil(block.height * scale)));
  return readBlock(await toSharp(clean).png({ compressionLevel: 0 }).toBuffer());
}

/** PaddleOCR gets figures right even on worn paper. A tab parts the cells of a row. */
export async function readFigures({ picture, lines, block }: Scan): Promise<string> {
  const rows: string[] = [];
  const short = lines.filter(line => line.width <= MAX_CELL_WIDTH_IN_HEIGHTS * line.height);
  for (const row of groupInRows(short, block)) {
    const cells = await Promise.all(row.map(cell => readCell(picture, cell)));
    const legible = cells.filter(cell => cell.confidence >= CONFIDENCE_TO_KEEP);
    rows.push(legible.map(cell => cell.text).join('\t'));
  }
  return rows.filter(Boolean).join('\n');
}

/** The model drops letters from narrow print, and finds them once the line is stretched. */
async function readCell(picture: Picture, cell: Box): Promise<LineReading> {
  const line = cutOut(picture, cell, LINE_HEIGHT);
  const first = await readLine(line);
  if (first.confidence >= CONFIDENCE_TO_READ_ONCE) {
    return first;
  }
  const width = Math.ceil(line.width * SECOND_READING_STRETCH);
  const second = await readLine(await resize(line, { width, height: LINE_HEIGHT }));
  return second.confidence > first.confidence ? second : first;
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
