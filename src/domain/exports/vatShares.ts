import { type PaperWithRates, soleRateOf } from '../books/rates';
import type { ReceivedSummary } from '../efactura/received';
import { totalOf } from '../invoices/totals';
import type { ZeroVatReason } from '../invoices/vat';
import { type Bani, LEI } from '../money/bani';

/** The journal's columns that an amount goes under: a rate, or why it has no single one. */
export type VatHeading = number | ZeroVatReason | 'none' | 'mixed';

export interface VatShare {
  heading: VatHeading;
  net: Bani;
  vat: Bani;
}

/**
 * By the rates that were recorded with the paper, or else those of its e-Factura if it was booked
 * as stated. Otherwise its VAT shows one rate, or none does: a split is never guessed.
 */
export function vatSharesOf(paper: PaperWithRates, efactura?: ReceivedSummary): VatShare[] {
  const recorded = paper.rates.map(({ rate, gross, vat }) => ({
    percent: rate,
    net: gross - vat,
    vat,
  }));
  const stated = efactura?.currency === LEI ? efactura.rates : [];
  const split = [recorded, stated].find(parts => {
    const { grossTotal, vatTotal } = totalOf(parts);
    return grossTotal === paper.gross && vatTotal === paper.vat;
  });
  if (split) {
    return split.map(({ percent, net, vat }) => ({ heading: percent || 'none', net, vat }));
  }
  const rate = soleRateOf(paper) ?? 'mixed';
  return [{ heading: rate || 'none', net: paper.gross - paper.vat, vat: paper.vat }];
}
