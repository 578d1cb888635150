import type { Day } from '../dates/days';

export const VAT_RATES = [21, 11, 19, 9, 5, 0] as const;
export type VatRate = (typeof VAT_RATES)[number];

export const ZERO_VAT_REASONS = ['exempt', 'reverse_charge'] as const;
export type ZeroVatReason = (typeof ZERO_VAT_REASONS)[number];

interface VatLaw {
  from: Day;
  standard: VatRate;
  reduced: VatRate[];
  source: string;
}

/** Newest first. */
const VAT_LAWS: VatLaw[] = [
  {
    from: '2025-08-01',
    standard: 21,
    reduced: [11],
    source: 'Fiscal Code art. 291, as amended by Law 141/2025',
  },
  {
    from: '2017-01-01',
    standard: 19,
    reduced: [9, 5],
    source: 'Fiscal Code (Law 227/2015) art. 291',
  },
];

function lawOn(day: Day): VatLaw {
  return VAT_LAWS.find(({ from }) => from <= day) ?? VAT_LAWS[VAT_LAWS.length - 1];
}

export function standardVatRate(supplyDate: Day): VatRate {
  return lawOn(supplyDate).standard;
}

/** A line at the standard rate stays at the standard rate when its supply date moves. */
export function rateAfterMove(rate: VatRate, from: Day, to: Day): VatRate {
  return rate === standardVatRate(from) ? standardVatRate(to) : rate;
}

/** Another rate may still be right, as under transitional rules, so it is only pointed out. */
export function isRateInForce(rate: VatRate, supplyDate: Day): boolean {
  const { standard, reduced } = lawOn(supplyDate);
  return rate === 0 || rate === standard || reduced.includes(rate);
}
