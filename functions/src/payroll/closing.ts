import { AppError } from '../../../src/domain/errors/AppError';
import { type PayrollRun, totalsOf } from '../../../src/domain/payroll/run';
import { bookPayrollCost, readWageMonth } from '../books/wages';
import type { Handler } from '../core/context';
import { type Change, once, type Outcome } from '../core/once';
import { announce } from '../feed/announce';
import { calculateRun } from './calculate';
import { aboutRun, closedRunsAmong, readOpenRun, runsOf } from './records';

async function setClosed(change: Change, run: PayrollRun, closed: boolean): Promise<Outcome<void>> {
  const wages = await readWageMonth(change, run.month);
  bookPayrollCost(change, wages, closed ? totalsOf(run).cost : null);
  change.tx.update(runsOf(change.company.id).doc(run.month), {
    status: closed ? 'closed' : 'open',
  });
  announce(change, {
    name: closed ? 'payrollClosed' : 'payrollReopened',
    subject: { type: 'payroll', id: run.month },
    label: '',
    amount: null,
  });
  return aboutRun(run.month);
}

/** Calculates once more first: if that changes any payslip, the accountant has to look again. */
export const close: Handler<'payroll', 'close'> = async (input, context) => {
  const { companyId, month } = input;
  // A repeated request finds the run closed, and goes on to get its first reply.
  if ((await closedRunsAmong(companyId, [month])).length === 0) {
    await calculateRun(companyId, month);
  }
  return once(input, context, async change => {
    const run = await readOpenRun(change.tx, companyId, month);
    if (run.revision !== input.revision) {
      throw new AppError('payroll.stale');
    }
    if (run.tally.withGaps > 0) {
      throw new AppError('payroll.unresolved');
    }
    return setClosed(change, run, true);
  });
};

export const reopen: Handler<'payroll', 'reopen'> = (input, context) =>
  once(input, context, async change => {
    const run = (await change.tx.get(runsOf(input.companyId).doc(input.month))).data();
    if (run?.status !== 'closed') {
      throw new AppError('payroll.notClosed');
    }
    return setClosed(change, run, false);
  });
