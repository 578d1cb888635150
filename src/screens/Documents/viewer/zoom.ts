interface Point {
  x: number;
  y: number;
}

/** How far a picture is enlarged, and how far its centre lies from its frame's. */
interface Zoom extends Point {
  scale: number;
}

/** Fingers on the frame: their middle, measured from its centre, and the distance between them. */
export interface Grip extends Point {
  /** Zero for one finger. */
  spread: number;
}

interface Frame {
  width: number;
  height: number;
}

export const WHOLE: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 6;

function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(Math.max(value, lowest), highest);
}

export function gripOf([first, second = first]: Point[]): Grip {
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    spread: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

/** Keeps what was under the fingers under them, and the picture over the whole frame. */
export function follow(zoom: Zoom, from: Grip, to: Grip, frame: Frame): Zoom {
  const pinch = from.spread > 0 && to.spread > 0 ? to.spread / from.spread : 1;
  const scale = clamp(zoom.scale * pinch, 1, MAX_SCALE);
  const along = (axis: keyof Point, length: number): number => {
    const slack = (length * (scale - 1)) / 2;
    return clamp(to[axis] + ((zoom[axis] - from[axis]) * scale) / zoom.scale, -slack, slack);
  };
  return { scale, x: along('x', frame.width), y: along('y', frame.height) };
}

export function enlarge(zoom: Zoom, factor: number, frame: Frame): Zoom {
  return follow(zoom, { x: 0, y: 0, spread: 1 }, { x: 0, y: 0, spread: factor }, frame);
}
