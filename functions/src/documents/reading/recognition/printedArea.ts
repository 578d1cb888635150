import type { Region } from 'sharp';
import type { Picture } from '../picture';

/** A stroke is darker than the paper this far away on both sides, which the edge of a sheet is not. */
const STROKE_REACH = 4;
const MIN_STROKE_CONTRAST = 20;

/** A row or a column with fewer holds only dust. */
const MIN_STROKE_PIXELS = 3;
const MARGIN = 16;

/** The part of a picture that may hold print; all of it if nothing stands out. */
export function printedArea({ pixels, width, height }: Picture): Region {
  const inRow = new Uint32Array(height);
  const inColumn = new Uint32Array(width);
  for (let y = STROKE_REACH; y < height - STROKE_REACH; y++) {
    for (let x = STROKE_REACH; x < width - STROKE_REACH; x++) {
      const at = y * width + x;
      if (isStroke(pixels, at, STROKE_REACH) || isStroke(pixels, at, STROKE_REACH * width)) {
        inRow[y]++;
        inColumn[x]++;
      }
    }
  }
  const [left, right] = spanOf(inColumn);
  const [top, bottom] = spanOf(inRow);
  return { left, top, width: right - left, height: bottom - top };
}

function isStroke(pixels: Uint8Array, at: number, step: number): boolean {
  return Math.min(pixels[at - step], pixels[at + step]) - pixels[at] >= MIN_STROKE_CONTRAST;
}

function spanOf(counts: Uint32Array): [start: number, end: number] {
  const hasPrint = (count: number): boolean => count >= MIN_STROKE_PIXELS;
  if (!counts.some(hasPrint)) {
    return [0, counts.length];
  }
  return [
    Math.max(0, counts.findIndex(hasPrint) - MARGIN),
    Math.min(counts.length, counts.findLastIndex(hasPrint) + MARGIN),
  ];
}
