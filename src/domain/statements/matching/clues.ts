import type { Bani } from '../../money/bani';
import type { Proposal } from '../match';
import type { Movement } from '../movement';
import { termsOf } from './phrases';
import { type Purpose, purposeOf } from './purpose';

/** A row, with what its text gives away. */
export interface Clues extends Movement {
  /** The amount without its sign. */
  sum: Bani;
  terms: string[];
  purpose: Purpose | null;
}

/** One way to explain a row. What it proposes is no longer there for other rows. */
export type Rule = (row: Clues) => Proposal | null;

export function cluesOf(row: Movement): Clues {
  const terms = termsOf(row.text);
  return { ...row, sum: Math.abs(row.amount), terms, purpose: purposeOf(row, terms) };
}
