import type { BookEvent } from '../domain/books/event';
import type { Month } from '../domain/dates/months';
import { type Payslip, payslipIdOf } from '../domain/payroll/payslip';
import type { PayrollRun } from '../domain/payroll/run';
import { companyPath } from './companies';
import type { Condition, ListSource, RecordSource } from './sources';

// None is saved on the phone: in a company of one, even a total is somebody's pay.

export function runSource(companyId: string, month: Month): RecordSource<PayrollRun> {
  return { path: companyPath(companyId, 'payrollRuns', month), saved: false };
}

export function runsSource(companyId: string): ListSource<PayrollRun> {
  return {
    path: companyPath(companyId, 'payrollRuns'),
    orderBy: [['month', 'desc']],
    pageSize: 12,
    saved: false,
  };
}

export function payslipSource(
  companyId: string,
  month: Month,
  employeeId: string,
): RecordSource<Payslip> {
  return { path: companyPath(companyId, 'payslips', payslipIdOf(month, employeeId)), saved: false };
}

/** By name. */
export function payslipsSource(
  companyId: string,
  month: Month,
  onlyWithGaps: boolean,
): ListSource<Payslip> {
  const withGaps: Condition[] = onlyWithGaps ? [['hasGaps', '==', true]] : [];
  return {
    path: companyPath(companyId, 'payslips'),
    where: [['month', '==', month], ...withGaps],
    orderBy: [['sortKey', 'asc']],
    saved: false,
  };
}

/** All that was paid for a month's wages, latest first. */
export function wagePaymentsSource(companyId: string, month: Month): ListSource<BookEvent> {
  return {
    path: companyPath(companyId, 'bookEvents'),
    where: [['wageMonth', '==', month]],
    // They are added up, so one page has to hold them all, even at a transfer for each employee.
    pageSize: 10_000,
    saved: false,
  };
}
