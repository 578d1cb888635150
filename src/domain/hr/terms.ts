import type { Day } from '../dates/days';
import type { Terms } from './employee';

/** The terms that differ from a day on. */
type TermsChange = Partial<Terms> & { from: Day };

/** The terms in force on a day; before the hire date, the first ones. */
export function termsOn(history: readonly Terms[], day: Day): Terms {
  return history.reduce((inForce, terms) => (terms.from <= day ? terms : inForce));
}

/** A change carries on into later terms, except where those set a value of their own. */
export function withChange(history: readonly Terms[], change: TermsChange): Terms[] {
  const inForce = termsOn(history, change.from);
  const fields = Object.keys(change) as (keyof Terms)[];

  function carriedInto(later: Terms): Terms {
    const inherited = fields.filter(field => later[field] === inForce[field]);
    return { ...later, ...Object.fromEntries(inherited.map(field => [field, change[field]])) };
  }

  return [
    ...history.filter(({ from }) => from < change.from),
    { ...inForce, ...change },
    ...history.filter(({ from }) => from > change.from).map(carriedInto),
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
