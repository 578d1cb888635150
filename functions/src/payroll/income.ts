import { type Month, monthsBetween } from '../../../src/domain/dates/months';
import { type MonthIncome, monthIncomeOf } from '../../../src/domain/payroll/income';
import { payslipIdOf } from '../../../src/domain/payroll/payslip';
import { recordsNamed } from '../core/readAll';
import { closedRunsAmong, payslipsOf } from './records';

/** An employee's pay in the closed runs between two months, both included, oldest first. */
export async function incomeOf(
  companyId: string,
  employeeId: string,
  first: Month,
  last: Month,
): Promise<MonthIncome[]> {
  const runs = await closedRunsAmong(companyId, monthsBetween(first, last));
  const ids = runs.map(run => payslipIdOf(run.month, employeeId));
  return (await recordsNamed(payslipsOf(companyId), ids)).map(monthIncomeOf);
}
