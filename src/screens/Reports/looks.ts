import type { Bani } from '../../domain/money/bani';
import type { Metric } from '../../domain/reports/metrics';
import type { IconName, Tone } from '../../theme';

export const METRIC_LOOKS: Record<Metric, { icon: IconName; tone?: Tone }> = {
  profit: { icon: 'chart-line' },
  income: { icon: 'arrow-bottom-left', tone: 'positive' },
  expenses: { icon: 'arrow-top-right', tone: 'neutral' },
  receivables: { icon: 'account-cash-outline' },
  funds: { icon: 'wallet-outline' },
  cash: { icon: 'cash' },
  bank: { icon: 'bank-outline' },
  vat: { icon: 'percent-outline' },
  stock: { icon: 'package-variant-closed' },
};

/** Only a profit or a loss is coloured. */
export function toneOf(metric: Metric, value: Bani): Tone | undefined {
  if (metric !== 'profit' || value === 0) {
    return undefined;
  }
  return value > 0 ? 'positive' : 'negative';
}
