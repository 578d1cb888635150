import type { Bani } from '../money/bani';
import { EARNINGS, type Figure, type Figures } from './payslip';

/** The sums that a payslip shows, each named by its result. */
export const STAGES = ['gross', 'net', 'toPay', 'taxBase', 'cost'] as const;
export type Stage = (typeof STAGES)[number];

interface Step {
  figure: Figure;
  /** Negative for what is taken off. */
  amount: Bani;
}

const SUMS: Record<Stage, { plus: readonly Figure[]; minus: Figure[] }> = {
  gross: { plus: EARNINGS, minus: [] },
  net: { plus: ['gross'], minus: ['cas', 'cass', 'tax'] },
  toPay: { plus: ['net'], minus: ['advance', 'withheld'] },
  taxBase: { plus: ['gross', 'mealTickets'], minus: ['untaxed', 'cas', 'cass', 'deduction'] },
  cost: { plus: ['gross', 'mealTickets', 'cam', 'casTopUp', 'cassTopUp'], minus: ['fundSickPay'] },
};

/** The terms of one sum, leaving out those that come to nothing. */
export function stepsTo(stage: Stage, figures: Figures): Step[] {
  const { plus, minus } = SUMS[stage];
  return [
    ...plus.map(figure => ({ figure, amount: figures[figure] })),
    ...minus.map(figure => ({ figure, amount: -figures[figure] })),
  ].filter(({ amount }) => amount !== 0);
}

/** With nothing withheld, what is left to pay would only repeat the net. */
export function isWorthShowing(stage: Stage, figures: Figures): boolean {
  return stage !== 'toPay' || figures.toPay !== figures.net;
}
