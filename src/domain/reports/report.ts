import type { MonthlyTotals } from '../ledger/totals';
import { type Bani, formatLei } from '../money/bani';
import type { Language } from '../text/language';
import type { ChartPoint } from './chart';
import { type Figure, figureFor, type Metric, valueOf } from './metrics';
import { addPeriods, formatShortPeriod, type Period } from './periods';

interface Reading {
  period: Period;
  value: Bani;
}

export interface MetricReport extends Reading {
  metric: Metric;
  figure: Figure;
  previous: Reading;
  change: Bani;
  /** Null unless both values are above zero, since a percentage would then mislead. */
  changePercent: number | null;
  /** Oldest first, ending with this period. */
  history: Reading[];
}

const MAX_PERIODS = { month: 12, quarter: 8, year: 5 };
const MIN_PERIODS = 2;

/** Leaves out the periods before the books began, which would read as a run of zeros. */
function periodsUpTo(period: Period, totals: MonthlyTotals): Period[] {
  const [firstMonth = period.first] = Object.keys(totals).sort();
  return Array.from({ length: MAX_PERIODS[period.kind] }, (_, back) => addPeriods(period, -back))
    .filter(({ last }, back) => back < MIN_PERIODS || last >= firstMonth)
    .reverse();
}

export function reportOn(metric: Metric, totals: MonthlyTotals, period: Period): MetricReport {
  const figure = figureFor(metric, totals, period);
  const history = periodsUpTo(period, totals).map(each => ({
    period: each,
    value: valueOf(figure, totals, each),
  }));
  const [previous, { value }] = history.slice(-2);
  const change = value - previous.value;
  const changePercent =
    previous.value > 0 && value > 0 ? Math.round((Math.abs(change) / previous.value) * 100) : null;
  return { metric, figure, period, value, previous, change, changePercent, history };
}

/** `+1.200,00 lei (15%)` */
export function formatChange({ change, changePercent }: MetricReport): string {
  const amount = (change > 0 ? '+' : '') + formatLei(change);
  return changePercent ? `${amount} (${changePercent}%)` : amount;
}

export function chartPointsOf({ history }: MetricReport, language: Language): ChartPoint[] {
  return history.map(({ period, value }) => ({
    label: formatShortPeriod(period, language),
    value,
  }));
}
