import type { Bani } from '../money/bani';
import { EARNINGS, type Figure, type Figures } from './payslip';

export const STAGES = ['earnings', 'taxes', 'settlement', 'employer'] as const;
export type Stage = (typeof STAGES)[number];

export interface Step {
  figure: Figure;
  /** Negative for what is taken off. */
  amount: Bani;
  /** A `basis` explains the tax, and is no part of the sum. */
  role: 'term' | 'basis' | 'result';
}

/** Each stage ends with its result. */
const STEPS: Record<Stage, Figure[]> = {
  earnings: [...EARNINGS, 'gross'],
  taxes: ['mealTickets', 'untaxed', 'cas', 'cass', 'deduction', 'taxBase', 'tax', 'net'],
  settlement: ['advance', 'withheld', 'toPay'],
  employer: ['gross', 'fundSickPay', 'mealTickets', 'cam', 'casTopUp', 'cassTopUp', 'cost'],
};

const TAKEN_OFF: Record<Stage, Figure[]> = {
  earnings: [],
  taxes: ['cas', 'cass', 'tax'],
  settlement: ['advance', 'withheld'],
  employer: ['fundSickPay'],
};

/** The lines of one stage of a payslip, leaving out those that come to nothing. */
export function stepsOf(figures: Figures, stage: Stage): Step[] {
  const [result] = STEPS[stage].slice(-1);
  const steps = STEPS[stage]
    .filter(figure => figure !== result && figures[figure] !== 0)
    .map((figure): Step =>
      TAKEN_OFF[stage].includes(figure)
        ? { figure, amount: -figures[figure], role: 'term' }
        : { figure, amount: figures[figure], role: stage === 'taxes' ? 'basis' : 'term' },
    );
  return [...steps, { figure: result, amount: figures[result], role: 'result' }];
}
