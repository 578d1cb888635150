import { formatDecimal } from '../money/decimals';

export type ChartPoint = {
  label: string;
  value: number;
};

/** Money is given in bani, and marked in whole lei. */
export type ChartUnit = 'money' | 'count';

const SMALLEST_STEP = { money: 100, count: 1 };
const MAX_STEPS = 4;

/** Round marks for a chart's upright axis, lowest first. They cover zero and every point. */
export function axisMarksOf(points: ChartPoint[], unit: ChartUnit): number[] {
  const values = points.map(point => point.value);
  const [lowest, highest] = [Math.min(0, ...values), Math.max(0, ...values)];
  const roughStep = Math.max((highest - lowest) / MAX_STEPS, SMALLEST_STEP[unit]);
  const power = 10 ** Math.floor(Math.log10(roughStep));
  const step = power * ([1, 2, 5].find(times => times * power >= roughStep) ?? 10);
  const first = Math.floor(lowest / step);
  const steps = Math.max(Math.ceil(highest / step) - first, 1);
  return Array.from({ length: steps + 1 }, (_, index) => (first + index) * step);
}

/** A mark between two whole lei, or two whole people, has no text. */
export function formatAxisMark(mark: number, unit: ChartUnit): string {
  const wholes = mark / SMALLEST_STEP[unit];
  return Number.isInteger(wholes) ? formatDecimal(String(wholes)) : '';
}
