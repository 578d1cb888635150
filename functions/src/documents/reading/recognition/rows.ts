import { sumOf } from '../../../../../src/domain/money/bani';
import { type Box, boxAround, cornersOf, rotate } from './boxes';

/** Lines side by side make a row, as a label and its amount do. Both come in reading order. */
export function groupInRows(lines: Box[], block: Box): Box[][] {
  const upright = lines.map(line => ({
    ...line,
    ...rotate({ x: line.x - block.x, y: line.y - block.y }, -block.angle),
    angle: line.angle - block.angle,
  }));
  const placed = upright
    .map((box, i) => ({ line: lines[i], x: box.x, y: box.y - box.x * slopeNear(box, upright) }))
    .sort((a, b) => a.y - b.y);

  const rows: (typeof placed)[] = [];
  for (const next of placed) {
    const row = rows.at(-1);
    if (row && next.y - row[0].y < Math.min(next.line.height, row[0].line.height) / 2) {
      row.push(next);
    } else {
      rows.push([next]);
    }
  }
  return rows.map(row => joinTouching(row.sort((a, b) => a.x - b.x).map(({ line }) => line)));
}

/** Faint print is found in pieces, and an amount cut at its comma would be lost. */
function joinTouching(row: Box[]): Box[] {
  const cells: Box[] = [];
  for (const next of row) {
    const last = cells.at(-1);
    if (last && Math.hypot(next.x - last.x, next.y - last.y) < (last.width + next.width) / 2) {
      const { angle } = last.width > next.width ? last : next;
      cells[cells.length - 1] = boxAround([last, next].flatMap(cornersOf), angle);
    } else {
      cells.push(next);
    }
  }
  return cells;
}

/** On curled or tilted paper the slope changes down the page. Long lines nearby show it best. */
function slopeNear(box: Box, boxes: Box[]): number {
  const weight = (other: Box): number =>
    Math.abs(other.width * Math.cos(other.angle)) ** 3 /
    (4 + ((other.y - box.y) / box.height) ** 2);
  return sumOf(boxes, other => weight(other) * Math.sin(other.angle)) / sumOf(boxes, weight);
}
