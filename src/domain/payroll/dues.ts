import type { BookEvent } from '../books/event';
import type { Day } from '../dates/days';
import { addMonths, type Month } from '../dates/months';
import { addWorkingDays } from '../dates/workingDays';
import type { PostingKind } from '../ledger/posting';
import { type Bani, sumOf } from '../money/bani';
import { type PayrollRun, totalsOf } from './run';

/** The book events that pay a run, wherever they are recorded from. */
export const PAYMENT_KINDS = ['wagesPaid', 'wageTaxesPaid'] as const;
export type PaymentKind = (typeof PAYMENT_KINDS)[number];

/** In a company of one, the amount of such an entry is somebody's pay. */
export const KINDS_THAT_SHOW_PAY: PostingKind[] = [...PAYMENT_KINDS, 'payroll', 'sickPayRefunded'];

export interface Due {
  payee: 'employees' | 'advances' | 'creditors' | 'ticketIssuer' | 'stateBudget' | 'camAccount';
  kind: PaymentKind;
  amount: Bani;
  /** Null where a contract sets the day. */
  dueDate: Day | null;
}

/**
 * The 25th of the next month, or the first working day after it. In December it is the 21st, or
 * the last working day before it (Fiscal Procedure Code art. 155(2)).
 */
export function taxDayOf(month: Month): Day {
  const next = addMonths(month, 1);
  return next.endsWith('-12') ? addWorkingDays(`${next}-22`, -1) : addWorkingDays(`${next}-24`, 1);
}

export function duesOf(run: PayrollRun): Due[] {
  const totals = totalsOf(run);
  const { cas, cass, tax, casTopUp, cassTopUp } = totals;
  const wages = { kind: 'wagesPaid', dueDate: null } as const;
  const taxes = { kind: 'wageTaxesPaid', dueDate: taxDayOf(run.month) } as const;
  const dues: Due[] = [
    { ...wages, payee: 'employees', amount: totals.toPay },
    { ...wages, payee: 'advances', amount: totals.advance },
    { ...wages, payee: 'creditors', amount: totals.withheld },
    { ...wages, payee: 'ticketIssuer', amount: totals.mealTickets },
    { ...taxes, payee: 'stateBudget', amount: cas + cass + tax + casTopUp + cassTopUp },
    { ...taxes, payee: 'camAccount', amount: totals.cam },
  ];
  return dues.filter(({ amount }) => amount !== 0);
}

export function totalDue(run: PayrollRun, kind: PaymentKind): Bani {
  return sumOf(duesOf(run), due => (due.kind === kind ? due.amount : 0));
}

export function paymentsOfKind(payments: BookEvent[], kind: PaymentKind): BookEvent[] {
  return payments.filter(payment => payment.kind === kind && !payment.reversal);
}

/** `payments` are those for the run's month. Negative when more was paid than is due. */
export function leftToPay(run: PayrollRun, payments: BookEvent[], kind: PaymentKind): Bani {
  return totalDue(run, kind) - sumOf(paymentsOfKind(payments, kind), ({ amount }) => amount);
}

export function isPaid(run: PayrollRun, payments: BookEvent[]): boolean {
  return PAYMENT_KINDS.every(kind => leftToPay(run, payments, kind) <= 0);
}
