import type { Bani } from '../../money/bani';
import {
  type AmountKind,
  amountsOf,
  endsOf,
  entriesOf,
  type Entry,
  isInForeignCurrency,
} from './amounts';
import { squash } from './labels';
import { provenVat, repeatedVat, vatBesideNet } from './vatProof';

interface Totals {
  gross: Bani;
  vat: Bani | null;
}

const NEAR_MISS: Bani = 30;
const VAT_WORD = /t\.?v\.?a|\bvat\b|\btax/i;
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
    const vat = invoiceVat(gross, entries);
    if (vat !== null) {
      const sums = amountsOf(entries, 'net').map(net => net + vat);
      return exact || !isContradicted(gross, sums) ? { gross, vat } : null;
    }
  }

  const hasOtherTotal = amountsOf(entries, 'total').some(
    total => provenVat(total, entries) !== null,
  );
  const gross = invoiced || (balances.length > 0 || hasOtherTotal ? 0 : due);
  const printed = entries.flatMap(entry => entry.amounts);
  const hasWitness = count(printed, gross) > 1 || balances.includes(due - gross);
  if (gross <= 0 || !(exact || hasWitness)) {
    return null;
  }
  // Recognition may miss the word, so only the file's own text shows that VAT is never mentioned.
  const isFree = carriesNoVat(lines, entries) || (exact && !VAT_WORD.test(lines.join(' ')));
  return { gross, vat: isFree ? 0 : repeatedVat(gross, entries, exact) };
}

/** A zero beside the total may be a discount or a payment, so any VAT that fits comes before it. */
function invoiceVat(gross: Bani, entries: Entry[]): Bani | null {
  const beside = vatBesideNet(gross, entries);
  return beside || (provenVat(gross, entries) ?? beside);
}

export function tillTotals(lines: string[], exact: boolean): Totals | null {
  const entries = entriesOf(lines);
  const totals = [...amountsOf(entries, 'payable'), ...amountsOf(entries, 'total')];
  const paid =
    largest(entries, 'card') + largest(entries, 'cash') - Math.abs(largest(entries, 'change'));
  // A till's subtotal includes VAT, so it is one more witness to the total.
  const witnesses = [...totals, paid, ...amountsOf(entries, 'net')].filter(amount => amount > 0);
  const bestAttested = [...witnesses].sort((a, b) => count(witnesses, b) - count(witnesses, a));
  // On curled paper the total can slip onto a line of its own.
  const slipped = entries
    .filter(({ kind }, i) => kind === 'unlabelled' && entries[i + 1]?.kind === 'total')
    .flatMap(entry => entry.amounts);
  const gross = [...bestAttested, ...endsOf(slipped)].find(
    amount =>
      provenVat(amount, entries) !== null ||
      (totals.includes(amount) && count(witnesses, amount) > 1),
  );
  const others = witnesses.filter((_, i) => i !== witnesses.indexOf(gross ?? 0));
  if (gross === undefined || isContradicted(gross, others)) {
    return null;
  }
  const vat = carriesNoVat(lines, entries) ? 0 : repeatedVat(gross, entries, exact);
  return { gross, vat: provenVat(gross, entries) ?? vat };
}

/** A VAT rate cannot show that a last digit is misread, but a witness that differs by little can. */
function isContradicted(gross: Bani, witnesses: Bani[]): boolean {
  return !witnesses.includes(gross) && witnesses.some(other => Math.abs(other - gross) < NEAR_MISS);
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
