import { addMonths } from '../../../src/domain/dates/months';
import type { PayFacts } from '../../../src/domain/payroll/calculation/facts';
import { historyMonthsOf, payslipOf } from '../../../src/domain/payroll/calculation/payslipOf';
import { carriedInto } from '../../../src/domain/payroll/entry';
import { type Payslip, payslipIdOf } from '../../../src/domain/payroll/payslip';
import type { PayrollRun } from '../../../src/domain/payroll/run';
import { readAll, recordsNamed } from '../core/readAll';
import type { EmployeeMonth } from '../hr/staff';
import { closedRunsAmong, payslipDocumentOf, payslipsOf } from './records';

interface Draft {
  payslip: Payslip;
  stored: Payslip | undefined;
}

/** Adds the closed payslips that each person's pay looks back on, in two reads for them all. */
export async function withHistory(companyId: string, people: PayFacts[]): Promise<PayFacts[]> {
  const wanted = people.flatMap(facts =>
    historyMonthsOf(facts).map(month => ({ month, employeeId: facts.employee.id })),
  );
  const closed = await closedRunsAmong(
    companyId,
    wanted.map(({ month }) => month),
  );
  const ids = wanted
    .filter(({ month }) => closed.some(run => run.month === month))
    .map(({ month, employeeId }) => payslipIdOf(month, employeeId));
  const payslips = await recordsNamed(payslipsOf(companyId), ids);
  return people.map(facts => ({
    ...facts,
    history: payslips.filter(({ employeeId }) => employeeId === facts.employee.id),
  }));
}

/** Calculates a page of people afresh, keeping what the accountant entered for them. */
export async function draftPayslips(
  companyId: string,
  { month, law, previous: previousRun }: PayrollRun,
  staff: EmployeeMonth[],
): Promise<Draft[]> {
  async function readPayslips(ofMonth: string): Promise<(Payslip | undefined)[]> {
    const documents = staff.map(({ employee }) =>
      payslipDocumentOf(companyId, ofMonth, employee.id),
    );
    return (await readAll(documents)).map(document => document.data());
  }

  const [stored, previous] = await Promise.all([
    readPayslips(month),
    previousRun ? readPayslips(addMonths(month, -1)) : [],
  ]);
  const people = staff.map((person, index) => {
    const own = stored[index];
    const entry = own?.isEntrySaved ? own.entry : carriedInto(month, previous[index]?.entry);
    return { ...person, law, entry, history: [] };
  });
  return (await withHistory(companyId, people)).map((facts, index) => ({
    stored: stored[index],
    payslip: payslipOf(facts, {
      previousNet: previous[index]?.figures.net ?? null,
      isEntrySaved: stored[index]?.isEntrySaved ?? false,
      manualBasis: stored[index]?.manualBasis ?? null,
    }),
  }));
}
