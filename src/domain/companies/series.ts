import type { Day } from '../dates/days';
import { wordsOf } from '../text/fold';

export const SERIES_KINDS = ['fiscal', 'proforma', 'cashReceipt'] as const;
export type SeriesKind = (typeof SERIES_KINDS)[number];

/** A run of gapless numbers. Its id is its name, such as `GOR`. */
export interface Series {
  id: string;
  kind: SeriesKind;
  /** Higher for a series that was added later. */
  position: number;
  nextNumber: number;
  /** The date on the last paper numbered; null until the series is first used. */
  lastDate: Day | null;
}

export function isUsed(series: Series): boolean {
  return series.lastDate !== null;
}

/** Of the series of one kind, the one added last takes over, as at the start of a year. */
export function currentSeries(ofOneKind: readonly Series[]): Series | undefined {
  return [...ofOneKind].sort((a, b) => b.position - a.position)[0];
}

const PROFORMA_SERIES = 'PRO';
const CASH_RECEIPT_SERIES = 'CH';

export function firstSeriesOf(companyName: string): Series[] {
  const initials = wordsOf(companyName).join('').replace(/\d/g, '').slice(0, 3).toUpperCase();
  const isUsable = initials.length === 3 && initials !== PROFORMA_SERIES;
  const unused = { position: 0, nextNumber: 1, lastDate: null };
  return [
    { id: isUsable ? initials : 'FCT', kind: 'fiscal', ...unused },
    { id: PROFORMA_SERIES, kind: 'proforma', ...unused },
    { id: CASH_RECEIPT_SERIES, kind: 'cashReceipt', ...unused },
  ];
}

/** `GOR 0148` */
export function formatNumber(paper: { series: string; number: number }): string {
  return `${paper.series} ${String(paper.number).padStart(4, '0')}`;
}

export function formatNextNumber({ id, nextNumber }: Series): string {
  return formatNumber({ series: id, number: nextNumber });
}
