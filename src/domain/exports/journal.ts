import type { MoneyAccount } from '../books/amounts';
import type { Trail } from '../books/trail';
import type { Day } from '../dates/days';
import { formatDay } from '../dates/format';
import { type Month, monthOf } from '../dates/months';
import type { Bani } from '../money/bani';
import type { Decimal } from '../money/decimals';
import type { Party } from '../parties/party';
import type { VatShare } from './vatShares';

export interface JournalLine extends VatShare {
  description: string;
  /** Only an issued invoice has them. The price is after any discount. */
  measure?: { unit: string; qty: Decimal; price: Decimal };
}

/** A paper in the sales or the purchase journal. Its words are Romanian, as on all papers. */
export interface JournalRow {
  id: string;
  kind: 'invoice' | 'storno' | 'tillReceipt' | 'tillSales' | 'otherIncome';
  date: Day;
  dueDate: Day | null;
  number: string;
  partner: Party;
  /** None on a cancelled invoice, which is listed only to account for its number. */
  lines: JournalLine[];
  remark: string;
  purchase?: { isMerchandise: boolean; deductiblePercent: number };
}

/** Money received for a sale, or paid for a purchase. It is negative when it went back. */
export interface MoneyRow {
  date: Day;
  number: string;
  amount: Bani;
  account: MoneyAccount;
  paper: Pick<JournalRow, 'id' | 'number' | 'partner'>;
}

/** A record, or its reversal, in a month's books. */
interface Appearance {
  id: string;
  date: Day;
  remark: string;
  signed(amount: Bani): Bani;
}

/** A record that was reversed within its own month does not appear at all. */
export function appearancesIn(
  month: Month,
  record: Trail & { id: string; date: Day },
): Appearance[] {
  const { id, date, reversal } = record;
  const isBookedHere = monthOf(date) === month;
  if (reversal === null || monthOf(reversal.date) !== month) {
    return isBookedHere ? [{ id, date, remark: '', signed: amount => amount }] : [];
  }
  const remark = `Anulează înregistrarea din ${formatDay(date)}`;
  return isBookedHere
    ? []
    : [{ id: `${id}-reversal`, date: reversal.date, remark, signed: amount => 0 - amount }];
}

export function linesOf(shares: VatShare[], description: string, seen: Appearance): JournalLine[] {
  return shares.map(({ heading, net, vat }) => ({
    description,
    heading,
    net: seen.signed(net),
    vat: seen.signed(vat),
  }));
}

/**
 * SAGA's files have no place for income without a paper, for a line without a rate, or for reverse
 * charge on only a part of an invoice.
 */
export function isEnteredByHand({ kind, lines }: JournalRow): boolean {
  const headings = new Set(lines.map(line => line.heading));
  const isPartlyReverse = headings.has('reverse_charge') && headings.size > 1;
  return kind === 'otherIncome' || headings.has('mixed') || isPartlyReverse;
}
