import { sumOf } from '../../../../../src/domain/money/bani';
import { type Picture, resize, scaled, type Size, toPicture, toSharp } from '../picture';
import { type Box, boxAround, type Point, widen } from './boxes';
import { textChances } from './paddle';
import { printedArea } from './printedArea';

const DETECTION_STEP = 32;
const MAX_DETECTION_SIDE = 4096;

// PaddleOCR's own settings for this model.
const MIN_TEXT_CHANCE = 0.3;
const CORE_GROWTH = 1.6;

const MIN_CORE_PIXELS = 16;

/** Whether a box is long enough to show which way its text runs. */
function isLong(box: Box): boolean {
  return box.width > 3 * box.height;
}

/**
 * A box for each run of text, sought in a copy of the picture at this scale. They all point one
 * way, which may be backwards.
 */
export async function findLines(picture: Picture, scale: number): Promise<Box[]> {
  const copy = await resize(picture, withinLimit(scaled(picture, scale)));
  // The model's time grows with the pixels, so it is spared the blank paper and the desk.
  const area = printedArea(copy);
  const printed = await toPicture(
    toSharp(copy)
      .extract(area)
      .extend({ right: padding(area.width), bottom: padding(area.height), extendWith: 'copy' }),
  );
  const cores = connectedAreas(await textChances(printed), printed.width).map(core =>
    core.map(at => ({
      x: ((area.left + (at % printed.width) + 0.5) * picture.width) / copy.width,
      y: ((area.top + Math.floor(at / printed.width) + 0.5) * picture.height) / copy.height,
    })),
  );
  const pageAngle = longAxis(cores.flatMap(aroundCentre));
  return cores.map(core => lineAround(core, pageAngle)).filter(line => line.height > 1);
}

function withinLimit({ width, height }: Size): Size {
  return {
    width: Math.min(width, MAX_DETECTION_SIDE),
    height: Math.min(height, MAX_DETECTION_SIDE),
  };
}

function padding(side: number): number {
  return Math.ceil(side / DETECTION_STEP) * DETECTION_STEP - side;
}

function connectedAreas(chances: Float32Array, width: number): number[][] {
  const taken = new Uint8Array(chances.length);
  const isFree = (at: number): boolean => chances[at] > MIN_TEXT_CHANCE && !taken[at];
  const areas: number[][] = [];
  for (let start = 0; start < chances.length; start++) {
    if (!isFree(start)) {
      continue;
    }
    const area = [start];
    taken[start] = 1;
    for (const at of area) {
      const left = at % width > 0 ? at - 1 : at;
      const right = (at + 1) % width > 0 ? at + 1 : at;
      for (const next of [left, right, at - width, at + width].filter(isFree)) {
        taken[next] = 1;
        area.push(next);
      }
    }
    areas.push(area);
  }
  return areas.filter(area => area.length >= MIN_CORE_PIXELS);
}

function aroundCentre(points: Point[]): Point[] {
  const centreX = sumOf(points, ({ x }) => x) / points.length;
  const centreY = sumOf(points, ({ y }) => y) / points.length;
  return points.map(({ x, y }) => ({ x: x - centreX, y: y - centreY }));
}

/** The direction in which points around the origin spread furthest. */
function longAxis(points: Point[]): number {
  return (
    Math.atan2(
      sumOf(points, ({ x, y }) => 2 * x * y),
      sumOf(points, ({ x, y }) => x * x - y * y),
    ) / 2
  );
}

/** The model marks only the core of a line, which has to grow to hold whole letters. */
function lineAround(core: Point[], pageAngle: number): Box {
  const axis = longAxis(aroundCentre(core));
  const own = boxAround(core, axis + Math.PI * Math.round((pageAngle - axis) / Math.PI));
  const box = isLong(own) ? own : boxAround(core, pageAngle);
  return widen(box, (CORE_GROWTH * box.width * box.height) / (2 * (box.width + box.height)));
}
