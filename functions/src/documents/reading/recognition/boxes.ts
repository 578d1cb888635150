import { type Picture, scaled, type Size } from '../picture';

export interface Point {
  x: number;
  y: number;
}

/** A rectangle around a centre. Its text runs at `angle` radians, clockwise from left-to-right. */
export interface Box extends Point, Size {
  angle: number;
}

export function rotate({ x, y }: Point, angle: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function boxAround(points: Point[], angle: number): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    const { x, y } = rotate(point, -angle);
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  const centre = rotate({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { ...centre, width: right - left, height: bottom - top, angle };
}

export function cornersOf(box: Box): Point[] {
  return [-0.5, 0.5]
    .flatMap(along => [-0.5, 0.5].map(down => ({ x: along * box.width, y: down * box.height })))
    .map(corner => rotate(corner, box.angle))
    .map(({ x, y }) => ({ x: box.x + x, y: box.y + y }));
}

export function holds(box: Box, point: Point): boolean {
  const { x, y } = rotate({ x: point.x - box.x, y: point.y - box.y }, -box.angle);
  return Math.abs(x) <= box.width / 2 && Math.abs(y) <= box.height / 2;
}

export function widen(box: Box, margin: number): Box {
  return { ...box, width: box.width + 2 * margin, height: box.height + 2 * margin };
}

export function turnOver(box: Box): Box {
  return { ...box, angle: box.angle + Math.PI };
}

/** The part of a picture inside a box, level and `height` pixels tall. */
export function cutOut(picture: Picture, box: Box, height: number): Picture {
  const scale = height / box.height;
  const { width } = scaled(box, scale);
  const step = rotate({ x: 1 / scale, y: 0 }, box.angle);
  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const along = column - width / 2;
      const down = row - height / 2;
      const x = box.x + along * step.x - down * step.y;
      const y = box.y + along * step.y + down * step.x;
      pixels[row * width + column] = greyAt(picture, x, y);
    }
  }
  return { pixels, width, height };
}

/** Where a box found in a cut-out lies in the picture that it was cut from. */
export function putBack(found: Box, cut: Size, from: Box): Box {
  const along = from.width / cut.width;
  const down = from.height / cut.height;
  const { x, y } = rotate(
    { x: (found.x - cut.width / 2) * along, y: (found.y - cut.height / 2) * down },
    from.angle,
  );
  return {
    x: from.x + x,
    y: from.y + y,
    width: found.width * along,
    height: found.height * down,
    angle: found.angle + from.angle,
  };
}

/** Blends the four nearest pixels. Beyond the picture, its edge repeats. */
function greyAt({ pixels, width, height }: Picture, x: number, y: number): number {
  const column = Math.max(0, Math.min(x, width - 2));
  const row = Math.max(0, Math.min(y, height - 2));
  const at = Math.floor(row) * width + Math.floor(column);
  const upper = blend(pixels[at], pixels[at + 1], column);
  const lower = blend(pixels[at + width], pixels[at + width + 1], column);
  return blend(upper, lower, row);
}

function blend(from: number, to: number, position: number): number {
  return from + (to - from) * (position - Math.floor(position));
}
