import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import { addMonths, type Month } from '../../../src/domain/dates/months';
import { AppError } from '../../../src/domain/errors/AppError';
import { legalValuesOf } from '../../../src/domain/payroll/law';
import {
  EMPTY_TALLY,
  newRun,
  type PayrollRun,
  tallied,
  totalsOf,
} from '../../../src/domain/payroll/run';
import type { Handler } from '../core/context';
import { db } from '../core/firestore';
import { once } from '../core/once';
import { pagesOf } from '../core/pages';
import { employeeMonthPages } from '../hr/staff';
import { draftPayslips } from './drafts';
import { aboutRun, payslipsIn, payslipsOf, readChangeableRun, runsOf } from './records';

/** The run as it is about to be calculated. The first time, this also stores it. */
function startRun(companyId: string, month: Month): Promise<PayrollRun> {
  return db.runTransaction(async tx => {
    const { run, attendanceAt, obstacle } = await readChangeableRun(tx, companyId, month);
    const last = (await tx.get(runsOf(companyId).doc(addMonths(month, -1)))).data();
    if (obstacle === 'lawUnconfirmed') {
      throw new AppError('payroll.lawUnconfirmed');
    }
    const law = run?.lawConfirmedBy ? run.law : legalValuesOf(month);
    if (!run) {
      tx.create(runsOf(companyId).doc(month), newRun(month, law));
    }
    const previous = last ? { totals: totalsOf(last), headcount: last.tally.headcount } : null;
    return { ...(run ?? newRun(month, law)), law, attendanceAt, previous };
  });
}

/** Writes only if nobody has changed or closed the run since this calculation last saw it. */
function whileUnchanged(
  companyId: string,
  run: PayrollRun,
  write: (tx: Transaction) => void,
): Promise<void> {
  return db.runTransaction(async tx => {
    const current = await readChangeableRun(tx, companyId, run.month);
    if (current.run?.revision !== run.revision || current.attendanceAt !== run.attendanceAt) {
      throw new AppError('common.busy');
    }
    write(tx);
  });
}

/** Changes some payslips, which leaves the run unfinished until its tally is stored. */
async function revise(
  companyId: string,
  run: PayrollRun,
  write: (tx: Transaction) => void,
): Promise<PayrollRun> {
  const revision = run.revision + 1;
  await whileUnchanged(companyId, run, tx => {
    write(tx);
    tx.update(runsOf(companyId).doc(run.month), { status: 'calculating', revision });
  });
  return { ...run, revision };
}

/** Drops those whom a reopened attendance took out of the month. */
async function removeOthers(
  companyId: string,
  started: PayrollRun,
  keptIds: Set<string>,
): Promise<PayrollRun> {
  let run = started;
  const stored = payslipsIn(companyId, run.month);
  if ((await stored.count().get()).data().count > keptIds.size) {
    for await (const page of pagesOf(stored)) {
      const others = page.docs.filter(({ id }) => !keptIds.has(id));
      run = await revise(companyId, run, tx => others.forEach(({ ref }) => tx.delete(ref)));
    }
  }
  return run;
}

/**
 * Brings a run up to date, a page of people at a time. A payslip is named by its month and its
 * employee, and is written only if it differs, so an interrupted run can simply be repeated.
 */
export async function calculateRun(companyId: string, month: Month): Promise<void> {
  let run = await startRun(companyId, month);
  let tally = EMPTY_TALLY;
  const keptIds = new Set<string>();
  for await (const staff of employeeMonthPages(companyId, month)) {
    const drafts = await draftPayslips(companyId, run, staff);
    const changed = drafts.filter(({ payslip, stored }) => !isDeepStrictEqual(payslip, stored));
    if (changed.length > 0) {
      run = await revise(companyId, run, tx =>
        changed.forEach(({ payslip }) => tx.set(payslipsOf(companyId).doc(payslip.id), payslip)),
      );
    }
    const payslips = drafts.map(({ payslip }) => payslip);
    tally = tallied(tally, payslips);
    payslips.forEach(({ id }) => keptIds.add(id));
  }
  run = await removeOthers(companyId, run, keptIds);
  await whileUnchanged(companyId, run, tx =>
    tx.set(runsOf(companyId).doc(month), { ...run, tally, status: 'open' }),
  );
}

export const calculate: Handler<'payroll', 'calculate'> = async (input, context) => {
  await calculateRun(input.companyId, input.month);
  return once(input, context, async () => aboutRun(input.month));
};

export const confirmLaw: Handler<'payroll', 'confirmLaw'> = async (input, context) => {
  const { companyId, month, law } = input;
  await once(input, context, async ({ tx, userId }) => {
    const stored = await readChangeableRun(tx, companyId, month);
    const run = stored.run ?? newRun(month, legalValuesOf(month));
    tx.set(runsOf(companyId).doc(month), {
      ...run,
      law,
      lawConfirmedBy: userId,
      status: 'calculating',
      revision: run.revision + 1,
    });
    return aboutRun(month);
  });
  await calculateRun(companyId, month);
};
