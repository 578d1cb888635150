import type { EventKind } from '../../books/event';
import { monthNamed } from '../../dates/monthNames';
import { addMonths, type Month, monthOf } from '../../dates/months';
import type { Movement } from '../movement';

/** What a row's words say that it is for. */
export interface Purpose {
  kind: EventKind;
  /** The words could hardly mean anything else. */
  isPlain: boolean;
}

type Sign = [kind: EventKind, words: RegExp, isPlain: boolean];

const TREASURY = /\b(trez|trezoreria|trezorerie|bugetul|bugetele|buget de stat|anaf)\b/;

// In each list, the first that fits wins.
const MONEY_IN: Sign[] = [
  ['cashDeposited', /\b(depunere (de )?numerar|cash deposit)\b/, true],
  ['tillSales', /\b(pos|carduri)\b/, false],
  ['vatRefunded', /\b(rambursare|restituire) tva\b/, false],
  ['otherIncome', /\b(dobanda|dobanzi|interest)\b/, false],
  ['fundingIn', /\b(aport|imprumut|creditare)\b/, false],
];
const TO_TREASURY: Sign[] = [
  ['vatPaid', /\b(tva|d 300)\b/, true],
  ['wageTaxesPaid', /\b(cas|cass|cam|contributi\w*|salari\w*|d 112)\b/, true],
  ['taxPaid', /\bimpozit\w* .{0,20}\b(micro\w*|profit|cladiri|auto)\b/, true],
  ['taxPaid', TREASURY, false],
];
const MONEY_OUT: Sign[] = [
  ['cashWithdrawn', /\b((retragere|ridicare) (de )?numerar|cash withdrawal)\b/, true],
  ['wageTaxesPaid', /\b(cass|contributii|(impozit|taxe) (pe )?salarii)\b/, false],
  ['wagesPaid', /\b(salariu|salariul|salarii|salary)\b/, true],
  ['vatPaid', /^(plata )?tva\b/, false],
  ['taxPaid', /\bimpozit\b/, false],
  ['fundingOut', /\b(dividende|(restituire|rambursare|rata) (imprumut|credit|creditare))\b/, false],
  // A card payment's text often ends by stating its fee: `comision tranzactie 0.00 RON`.
  ['feePaid', /\b(comision(?! tranzactie \d)|dobanda|administrare cont|fee)\b/, false],
];
const FEE = /^(comision|comisioane|taxa (de )?administrare cont)\b/;

export function purposeOf({ amount, isFee, partyName }: Movement, terms: string[]): Purpose | null {
  const words = terms.join(' ');
  if (amount < 0 && (isFee || FEE.test(words))) {
    // A commission that goes to somebody else is a purchase, with an invoice.
    return { kind: 'feePaid', isPlain: isFee || partyName === '' };
  }
  const outgoing = TREASURY.test(words) ? TO_TREASURY : MONEY_OUT;
  const [sign, ...others] = (amount > 0 ? MONEY_IN : outgoing).filter(([, pattern]) =>
    pattern.test(words),
  );
  const isMixed = others.some(([, , isPlain]) => isPlain);
  return sign ? { kind: sign[0], isPlain: sign[2] && !isMixed } : null;
}

/** The last such month up to the row's own, for `salariu martie` and `CAS 03/2027`. */
export function monthStatedIn({ date, text }: Movement, terms: string[]): Month | null {
  const inFigures = /(?:^|[^\d./-])(0?[1-9]|1[0-2])[./-]20\d\d\b/.exec(text)?.[1];
  const number = terms.map(monthNamed).find(Boolean) ?? Number(inFigures);
  const monthsBack = (Number(date.slice(5, 7)) - number + 12) % 12;
  return number ? addMonths(monthOf(date), -monthsBack) : null;
}

/** Wages are paid in the month after they are earned, except for an advance. */
export function usualWageMonth({ date, text }: Movement): Month {
  return addMonths(monthOf(date), /\bavans\b/i.test(text) ? 0 : -1);
}
