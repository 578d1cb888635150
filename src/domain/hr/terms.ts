import type { Day } from '../dates/days';
import type { Terms } from './employee';

/** The terms in force on a day; before the hire date, the first ones. */
export function termsOn(history: readonly Terms[], day: Day): Terms {
  return history.reduce((inForce, terms) => (terms.from <= day ? terms : inForce));
}

/** A change takes the place of one made for the same day. */
export function withChange(history: readonly Terms[], change: Terms): Terms[] {
  return [
    ...history.filter(({ from }) => from < change.from),
    change,
    ...history.filter(({ from }) => from > change.from),
  ];
}

/** Fits a history to a corrected hire date. */
export function startingOn(history: readonly Terms[], hireDate: Day): Terms[] {
  const changes = history.slice(1).filter(({ from }) => from > hireDate);
  return [{ ...termsOn(history, hireDate), from: hireDate }, ...changes];
}

/** The first terms are no change, so they stay. */
export function withoutChange(history: readonly Terms[], day: Day): Terms[] {
  return history.filter(({ from }, index) => index === 0 || from !== day);
}
