import Big from 'big.js';
import { groupBy } from '../lists/groups';
import { type Bani, roundToBani, shareOf, sumOf } from '../money/bani';
import type { InvoiceLine, Line } from './lines';

export interface Totals {
  netTotal: Bani;
  vatTotal: Bani;
  grossTotal: Bani;
}

/** The base and the VAT of one rate, or of one reason for charging none. */
export type VatGroup = Pick<InvoiceLine, 'vatRate' | 'zeroVatReason' | 'net' | 'vat'>;

/** Rounds the net, then the VAT on that net. A seller who is not a VAT payer charges none. */
export function priceLine(line: Line, sellerPaysVat: boolean): InvoiceLine {
  const vatRate = sellerPaysVat ? line.vatRate : 0;
  const baniPerLeu = new Big(100).minus(line.discountPercent);
  const net = roundToBani(baniPerLeu.times(line.qty).times(line.unitPrice));
  return {
    ...line,
    vatRate,
    zeroVatReason: sellerPaysVat && vatRate === 0 ? line.zeroVatReason : null,
    net,
    vat: shareOf(net, vatRate, 100),
    originalLine: null,
  };
}

export function totalOf(lines: readonly Pick<InvoiceLine, 'net' | 'vat'>[]): Totals {
  const netTotal = sumOf(lines, line => line.net);
  const vatTotal = sumOf(lines, line => line.vat);
  return { netTotal, vatTotal, grossTotal: netTotal + vatTotal };
}

/** Highest rate first. */
export function vatGroupsOf(lines: readonly InvoiceLine[]): VatGroup[] {
  const groups = groupBy(lines, ({ vatRate, zeroVatReason }) => `${vatRate} ${zeroVatReason}`);
  return [...groups.values()]
    .map(group => {
      const { netTotal: net, vatTotal: vat } = totalOf(group);
      return { vatRate: group[0].vatRate, zeroVatReason: group[0].zeroVatReason, net, vat };
    })
    .sort((a, b) => b.vatRate - a.vatRate);
}
