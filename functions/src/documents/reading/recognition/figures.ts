import { type Picture, resize, scaleToArea, type Size } from '../picture';
import { type Box, boxAround, cornersOf, cutOut, holds, putBack } from './boxes';
import { findLines } from './findLines';
import { LINE_HEIGHT, readLine } from './paddle';
import { groupInRows } from './rows';
import type { Scan } from './scan';
import { textOf, type Word } from './tesseract';

const CLOSE_LOOK_SCALE = 0.7;
const MAX_CLOSE_LOOK_PIXELS = 2_000_000;

/** An amount, a date or a code, unlike a quantity or a house number. */
const FIGURE = /\d.+\d/;

const CONFIDENCE_TO_TRUST_A_WORD = 0.9;
const CONFIDENCE_TO_KEEP = 0.6;
const CONFIDENCE_TO_READ_ONCE = 0.93;
const LETTER_WIDTH = 16;
const MAX_NARROWING = 0.65;
const SECOND_READING_STRETCH = 1.6;

/** Longer lines are small print, which is slow to read for figures and holds none. */
const MAX_CELL_WIDTH_IN_HEIGHTS = 35;

/** PaddleOCR gets figures right even on worn paper. A tab parts the cells of a row. */
export async function readFigures(scan: Scan, words: Word[]): Promise<string> {
  const lines = scan.isSmallPrint ? await lookCloser(scan) : scan.lines;
  const short = lines.filter(line => line.width <= MAX_CELL_WIDTH_IN_HEIGHTS * line.height);
  const rows: string[] = [];
  for (const row of groupInRows(short, scan.block)) {
    const cells = await Promise.all(row.map(cell => readCell(scan.picture, cell, words)));
    rows.push(cells.filter(Boolean).join('\t'));
  }
  return rows.filter(Boolean).join('\n');
}

/** The first look misses some of the small print, so the lines are sought again at a size that suits them. */
async function lookCloser({ block, level }: Scan): Promise<Box[]> {
  const scale = Math.min(CLOSE_LOOK_SCALE, scaleToArea(level, MAX_CLOSE_LOOK_PIXELS));
  return (await findLines(level, scale)).map(line => putBack(line, level, block));
}

async function readCell(picture: Picture, cell: Box, pageWords: Word[]): Promise<string> {
  const words = pageWords.filter(word => holds(cell, word));
  const isFilled = boxAround(words.flatMap(cornersOf), cell.angle).width > cell.width - cell.height;
  if (isFilled && words.every(needsNoSecondReading)) {
    return textOf(words);
  }
  const line = cutOut(picture, cell, LINE_HEIGHT);
  const isLengthKnown = isFilled && words.every(word => word.confidence >= CONFIDENCE_TO_KEEP);
  return readTwiceIfInDoubt(line, isLengthKnown ? widthFor(words, line) : line.width);
}

function needsNoSecondReading({ text, confidence }: Word): boolean {
  return confidence >= CONFIDENCE_TO_TRUST_A_WORD && !FIGURE.test(text);
}

/** The model's time grows with a line's width, and wide print has more than its letters need. */
function widthFor(words: Word[], { width, height }: Size): number {
  const needed = textOf(words).length * LETTER_WIDTH + height;
  return Math.min(width, Math.ceil(Math.max(needed, width * MAX_NARROWING)));
}

async function readTwiceIfInDoubt(line: Picture, width: number): Promise<string> {
  const first = await readLine(await resize(line, { ...line, width }));
  if (first.confidence >= CONFIDENCE_TO_READ_ONCE) {
    return first.text;
  }
  // The model drops letters from narrow print, and finds them once the line is stretched.
  const stretched = { ...line, width: Math.ceil(width * SECOND_READING_STRETCH) };
  const second = await readLine(await resize(line, stretched));
  const best = second.confidence > first.confidence ? second : first;
  return best.confidence >= CONFIDENCE_TO_KEEP ? best.text : '';
}
