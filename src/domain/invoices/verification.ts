import type { Invoice } from './invoice';
import { priceLine, totalOf } from './totals';

export interface Verification {
  /** `unknown` when the register does not say, and `private` for a buyer with no fiscal code. */
  customer: 'active' | 'inactive' | 'unknown' | 'private' | 'invalidCode';
  totals: 'right' | 'wrong';
  number: 'unique' | 'duplicate';
}

export type Finding = Verification[keyof Verification];

const FLAGGED: Finding[] = ['inactive', 'invalidCode', 'wrong', 'duplicate'];

export function isFlagged(finding: Finding): boolean {
  return FLAGGED.includes(finding);
}

export function checkTotals(invoice: Invoice): Verification['totals'] {
  const { lines, stornoOf, seller } = invoice;
  // A storno's lines may carry the ban that rounding left over from earlier ones.
  const recomputed = stornoOf ? lines : lines.map(line => priceLine(line, seller.vatPayer));
  const isRight = [totalOf(lines), totalOf(recomputed)].every(
    ({ netTotal, vatTotal, grossTotal }) =>
      netTotal === invoice.netTotal &&
      vatTotal === invoice.vatTotal &&
      grossTotal === invoice.grossTotal,
  );
  return isRight || invoice.isOpening ? 'right' : 'wrong';
}
