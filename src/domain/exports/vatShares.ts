import { vatRatesOn, vatWithin } from '../books/amounts';
import type { Day } from '../dates/days';
import { LEI, type ReceivedSummary } from '../efactura/received';
import { totalOf } from '../invoices/totals';
import type { ZeroVatReason } from '../invoices/vat';
import type { Bani } from '../money/bani';

/** The journal's columns that an amount goes under: a rate, or why it has no single one. */
export type VatHeading = number | ZeroVatReason | 'none' | 'mixed';

export interface VatShare {
  heading: VatHeading;
  net: Bani;
  vat: Bani;
}

/** How far a paper that rounds each line's VAT is taken to stray from its rate. */
const ROUNDING: Bani = 5;

interface Paper {
  date: Day;
  gross: Bani;
  vat: Bani;
}

function headingOf({ date, gross, vat }: Paper): VatHeading {
  if (vat === 0) {
    return 'none';
  }
  const missBy = (rate: number): Bani => Math.abs(vatWithin(gross, rate) - vat);
  const [nearest] = vatRatesOn(date)
    .filter(rate => rate > 0)
    .sort((a, b) => missBy(a) - missBy(b));
  return missBy(nearest) <= ROUNDING ? nearest : 'mixed';
}

/**
 * The books keep only a paper's total and VAT. Its e-Factura gives the rates, if it was booked as
 * stated. Otherwise they show one rate, or none does; a split between rates is never guessed.
 */
export function vatSharesOf(paper: Paper, efactura?: ReceivedSummary): VatShare[] {
  const stated = efactura?.currency === LEI ? efactura.rates : [];
  const { grossTotal, vatTotal } = totalOf(stated);
  return grossTotal === paper.gross && vatTotal === paper.vat
    ? stated.map(({ percent, net, vat }) => ({ heading: percent || 'none', net, vat }))
    : [{ heading: headingOf(paper), net: paper.gross - paper.vat, vat: paper.vat }];
}
