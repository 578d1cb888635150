import type {
  CollectionReference,
  DocumentReference,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import type { Instant } from '../../../src/domain/dates/days';
import { monthInFigures } from '../../../src/domain/dates/format';
import type { Month } from '../../../src/domain/dates/months';
import { AppError } from '../../../src/domain/errors/AppError';
import { type Payslip, payslipIdOf } from '../../../src/domain/payroll/payslip';
import { type Obstacle, obstacleTo, type PayrollRun } from '../../../src/domain/payroll/run';
import { companyCollection } from '../core/firestore';
import type { Outcome } from '../core/once';
import { recordsNamed } from '../core/readAll';
import { attendanceMonthsOf } from '../hr/records';

export function runsOf(companyId: string): CollectionReference<PayrollRun> {
  return companyCollection(companyId, 'payrollRuns');
}

export function payslipsOf(companyId: string): CollectionReference<Payslip> {
  return companyCollection(companyId, 'payslips');
}

export function payslipDocumentOf(
  companyId: string,
  month: Month,
  employeeId: string,
): DocumentReference<Payslip> {
  return payslipsOf(companyId).doc(payslipIdOf(month, employeeId));
}

/** By name. */
export function payslipsIn(companyId: string, month: Month): Query<Payslip> {
  return payslipsOf(companyId).where('month', '==', month).orderBy('sortKey');
}

/** The audit trail names the month, and never whose pay changed. */
export function aboutRun(month: Month): Outcome<never> {
  return { subject: { type: 'payroll', id: month }, label: monthInFigures(month) };
}

export async function closedRunsAmong(companyId: string, months: Month[]): Promise<PayrollRun[]> {
  const runs = await recordsNamed(runsOf(companyId), months);
  return runs.filter(({ status }) => status === 'closed');
}

interface Changeable {
  run: PayrollRun | null;
  attendanceAt: Instant;
  obstacle: Obstacle | null;
}

/** A month's run, if it has one. Refuses unless its attendance is closed and the run is not. */
export async function readChangeableRun(
  tx: Transaction,
  companyId: string,
  month: Month,
): Promise<Changeable> {
  const [runDocument, attendanceDocument] = await Promise.all([
    tx.get(runsOf(companyId).doc(month)),
    tx.get(attendanceMonthsOf(companyId).doc(month)),
  ]);
  const run = runDocument.data() ?? null;
  const attendance = attendanceDocument.data();
  if (run?.status === 'closed') {
    throw new AppError('payroll.closed');
  }
  if (!attendance?.closed) {
    throw new AppError('payroll.attendanceOpen');
  }
  return { run, attendanceAt: attendance.changedAt, obstacle: obstacleTo(month, run, attendance) };
}

/** The same, for a change that needs the run fully calculated from the attendance as it stands. */
export async function readOpenRun(
  tx: Transaction,
  companyId: string,
  month: Month,
): Promise<PayrollRun> {
  const { run, obstacle } = await readChangeableRun(tx, companyId, month);
  if (!run || obstacle) {
    throw new AppError('payroll.unfinished');
  }
  return run;
}

export async function refuseUnderClosedRun(
  tx: Transaction,
  companyId: string,
  month: Month,
): Promise<void> {
  if ((await tx.get(runsOf(companyId).doc(month))).data()?.status === 'closed') {
    throw new AppError('payroll.holdsAttendance');
  }
}
