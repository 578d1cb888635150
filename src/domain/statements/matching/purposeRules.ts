import { EVENT_SHAPES } from '../../books/event';
import type { WageMonth } from '../../books/wages';
import { eventKindsFor } from '../match';
import type { Rule } from './clues';
import { monthStatedIn, usualWageMonth } from './purpose';

const OWN_TRANSFER =
  /\b(transfer intern|conturi proprii|conturile proprii|cont propriu|cont depozit)\b/;
const EXCHANGE = /\b(schimb valutar|exchange)\b/;

export function transferRule(ownIbans: string[]): Rule {
  return ({ account, text, terms, purpose }) => {
    const words = terms.join(' ');
    if (purpose || EXCHANGE.test(words)) {
      return null;
    }
    const named = ownIbans.filter(iban => iban !== account && text.toUpperCase().includes(iban));
    // When the file does not name its account, the one IBAN in the text may be just that.
    const isSure = named.length > (account === null ? 1 : 0);
    return named.length > 0 || OWN_TRANSFER.test(words)
      ? { match: { kind: 'transfer' }, isSure }
      : null;
  };
}

/** Wages are sure only for a stated month, and up to what its closed payroll leaves to pay. */
export function eventRule(wageMonths: WageMonth[]): Rule {
  const unpaid = new Map(
    wageMonths.map(({ id, payrollCost, paid }) => [id, (payrollCost ?? Infinity) - paid]),
  );

  return row => {
    if (!row.purpose || !eventKindsFor(row).includes(row.purpose.kind)) {
      return null;
    }
    const { kind: event, isPlain } = row.purpose;
    if (!EVENT_SHAPES[event].extras.includes('wageMonth')) {
      return { match: { kind: 'event', event, wageMonth: null }, isSure: isPlain };
    }
    const stated = monthStatedIn(row, row.terms);
    const wageMonth = stated ?? usualWageMonth(row);
    const left = (unpaid.get(wageMonth) ?? 0) - row.sum;
    unpaid.set(wageMonth, left);
    return {
      match: { kind: 'event', event, wageMonth },
      isSure: isPlain && stated !== null && left >= 0,
    };
  };
}
