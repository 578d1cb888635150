import { addMonths, type Month } from '../../../src/domain/dates/months';
import { type MonthIncome, monthIncomeOf } from '../../../src/domain/payroll/income';
import { readAll } from '../hr/staff';
import { closedRunsAmong, payslipDocumentOf } from './records';

/** An employee's pay in the closed runs between two months, both included, oldest first. */
export async function incomeOf(
  companyId: string,
  employeeId: string,
  first: Month,
  last: Month,
): Promise<MonthIncome[]> {
  const months: Month[] = [];
  for (let month = first; month <= last; month = addMonths(month, 1)) {
    months.push(month);
  }
  const runs = await closedRunsAmong(companyId, months);
  const payslips = await readAll(
    runs.map(run => payslipDocumentOf(companyId, run.month, employeeId)),
  );
  return payslips.flatMap(payslip => payslip.data() ?? []).map(monthIncomeOf);
}
