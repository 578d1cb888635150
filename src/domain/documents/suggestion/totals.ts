import type { Bani } from '../../money/bani';
import { type AmountKind, amountsOf, entriesOf, type Entry, isInForeignCurrency } from './amounts';
import { squash } from './labels';
import { provenVat, repeatedVat, vatBesideNet } from './vatProof';

export interface Totals {
  gross: Bani;
  vat: Bani | null;
}

const NO_VAT = /neplatito(a)?r(e)?(de)?tva|scutit(a)?(de)?tva|taxareinversa/;

export function invoiceTotals(lines: string[], exact: boolean): Totals | null {
  if (isInForeignCurrency(lines)) {
    return null;
  }
  const entries = entriesOf(lines);
  const invoiced = largest(entries, 'invoiced');
  const due = largest(entries, 'payable') || largest(entries, 'total');
  const balances = amountsOf(entries, 'balance').filter(balance => balance !== 0);
  // What is due may include an earlier balance, which is no part of this purchase.
  const candidates = [invoiced, ...balances.map(balance => due - balance), due];
  for (const gross of candidates.filter(amount => amount > 0)) {
    const vat = vatBesideNet(gross, entries) ?? provenVat(gross, entries);
    if (vat !== null) {
      return { gross, vat };
    }
  }

  const gross = invoiced || (balances.length === 0 ? due : 0);
  const printed = entries.flatMap(entry => entry.amounts);
  if (gross <= 0 || (!exact && count(printed, gross) < 2)) {
    return null;
  }
  return { gross, vat: carriesNoVat(lines, entries) ? 0 : repeatedVat(gross, entries, exact) };
}

export function tillTotals(lines: string[], exact: boolean): Totals | null {
  const entries = entriesOf(lines);
  const totals = [...amountsOf(entries, 'payable'), ...amountsOf(entries, 'total')];
  const paid =
    largest(entries, 'card') + largest(entries, 'cash') - Math.abs(largest(entries, 'change'));
  // A till's subtotal includes VAT, so it is one more witness to the total.
  const witnesses = [...totals, paid, ...amountsOf(entries, 'net')].filter(amount => amount > 0);
  const candidates = [...witnesses].sort((a, b) => count(witnesses, b) - count(witnesses, a));
  for (const gross of candidates) {
    const vat = provenVat(gross, entries);
    // Later candidates cannot overrule a total that has a second witness.
    if (vat !== null || (totals.includes(gross) && count(witnesses, gross) > 1)) {
      return {
        gross,
        vat: vat ?? (carriesNoVat(lines, entries) ? 0 : repeatedVat(gross, entries, exact)),
      };
    }
  }
  return null;
}

function carriesNoVat(lines: string[], entries: Entry[]): boolean {
  const vats = amountsOf(entries, 'vat');
  return vats.length > 0 ? vats.every(vat => vat === 0) : NO_VAT.test(squash(lines.join(' ')));
}

/** By size, so that a credit note's total stays negative. Zero when there is none. */
function largest(entries: Entry[], kind: AmountKind): Bani {
  return amountsOf(entries, kind).reduce(
    (best, next) => (Math.abs(next) > Math.abs(best) ? next : best),
    0,
  );
}

function count(amounts: Bani[], wanted: Bani): number {
  return amounts.filter(amount => amount === wanted).length;
}
