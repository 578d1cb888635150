import { found, recordsOf } from '../../functions/src/core/firestore';
import { payslipsIn, runsOf } from '../../functions/src/payroll/records';
import { earlierOf } from '../../src/domain/dates/days';
import {
  addMonths,
  lastDayOf,
  type Month,
  monthOf,
  monthsBetween,
} from '../../src/domain/dates/months';
import { addWorkingDays } from '../../src/domain/dates/workingDays';
import { PAYMENT_KINDS, taxDayOf, totalDue } from '../../src/domain/payroll/dues';
import { proposedCertificates } from '../../src/domain/payroll/entry';
import { isLawConfirmed, legalValuesOf } from '../../src/domain/payroll/law';
import type { PayrollRun } from '../../src/domain/payroll/run';
import type { Actor } from '../actors';
import { type Client, type Demo, TRADES } from './cast';

/** Medical leave is an ordinary illness, and whoever leaves has taken all their vacation. */
async function fillGaps(accountant: Actor, month: Month): Promise<void> {
  const withGaps = payslipsIn(accountant.companyId, month).where('hasGaps', '==', true);
  for (const { employeeId, entry, uncertified, gaps } of recordsOf(await withGaps.get())) {
    const answers = {
      certificates: proposedCertificates(entry.certificates, uncertified),
      unusedVacationDays: gaps.includes('unusedVacation') ? 0 : null,
    };
    await accountant.call('payroll', 'saveEntry', {
      month,
      employeeId,
      entry: { ...entry, ...answers },
    });
  }
}

async function closeRun(accountant: Actor, month: Month): Promise<PayrollRun> {
  if (isLawConfirmed(month)) {
    await accountant.call('payroll', 'calculate', { month });
  } else {
    await accountant.call('payroll', 'confirmLaw', { month, law: legalValuesOf(month) });
  }
  await fillGaps(accountant, month);
  const run = found(await runsOf(accountant.companyId).doc(month).get());
  await accountant.call('payroll', 'close', { month, revision: run.revision });
  return run;
}

async function pay(owner: Actor, run: PayrollRun): Promise<void> {
  const wageMonth = run.month;
  const dates = {
    wagesPaid: addWorkingDays(lastDayOf(wageMonth), 6),
    wageTaxesPaid: taxDayOf(wageMonth),
  };
  for (const kind of PAYMENT_KINDS) {
    const event = { kind, wageMonth, date: dates[kind], amount: totalDue(run, kind) };
    await owner
      .on(event.date)
      .call('books', 'recordEvent', { event: { ...event, account: 'bank' } });
  }
}

async function addRuns({ firstDay, today }: Demo, { owner, accountant }: Client): Promise<void> {
  const lastMonth = addMonths(monthOf(today), -1);
  for (const month of monthsBetween(monthOf(firstDay), lastMonth)) {
    const closingDay = earlierOf(addWorkingDays(lastDayOf(month), 2), today);
    const run = await closeRun(accountant.on(closingDay), month);
    if (month < lastMonth) {
      await pay(owner, run);
    }
  }
}

/** Every past month's run is closed, and all but the last are paid. */
export async function addPayroll(demo: Demo): Promise<void> {
  await Promise.all(TRADES.map(trade => addRuns(demo, demo[trade])));
}
