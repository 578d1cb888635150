import type { Day } from './days';
import type { Month } from './months';

export function yearOf(date: Day | Month): number {
  return Number(date.slice(0, 4));
}
