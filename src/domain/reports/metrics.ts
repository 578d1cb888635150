import { type Account, ACCOUNTS, type Movements } from '../ledger/posting';
import type { MonthlyTotals } from '../ledger/totals';
import { type Bani, sumOf } from '../money/bani';
import type { Period } from './periods';

const FLOWS = ['profit', 'income', 'expenses'] as const;
const BALANCES = ['receivables', 'funds', 'cash', 'bank', 'vat', 'stock'] as const;

export const METRICS = [...FLOWS, ...BALANCES] as const;
export type Metric = (typeof METRICS)[number];

/** A metric as it is shown: when there is no VAT to recover, what is owed takes its place. */
export type Figure = Metric | 'vatOwed';

const SIGNS: Record<Figure, Partial<Record<Account, 1 | -1>>> = {
  profit: { income: 1, expense: -1 },
  income: { income: 1 },
  expenses: { expense: 1 },
  receivables: { receivable: 1 },
  funds: { cash: 1, bank: 1 },
  cash: { cash: 1 },
  bank: { bank: 1 },
  vat: { vat_in: 1, vat_out: -1 },
  vatOwed: { vat_in: -1, vat_out: 1 },
  stock: { stock: 1 },
};

/** A flow is what moved within a period; any other figure is the balance at its end. */
export function isFlow(figure: Figure): boolean {
  return FLOWS.some(flow => flow === figure);
}

export function accountsOf(figure: Figure): Account[] {
  return ACCOUNTS.filter(account => account in SIGNS[figure]);
}

export function effectOn(figure: Figure, movements: Movements): Bani {
  return sumOf(ACCOUNTS, account => (SIGNS[figure][account] ?? 0) * (movements[account] ?? 0));
}

export function valueOf(figure: Figure, totals: MonthlyTotals, { first, last }: Period): Bani {
  const months = Object.keys(totals).filter(
    month => month <= last && (month >= first || !isFlow(figure)),
  );
  return sumOf(months, month => effectOn(figure, totals[month]));
}

export function figureFor(metric: Metric, totals: MonthlyTotals, period: Period): Figure {
  return metric === 'vat' && valueOf('vat', totals, period) < 0 ? 'vatOwed' : metric;
}
