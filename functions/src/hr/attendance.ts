import { monthInFigures } from '../../../src/domain/dates/format';
import { type Month, monthOf } from '../../../src/domain/dates/months';
import { AppError } from '../../../src/domain/errors/AppError';
import {
  type Attendance,
  filled,
  isComplete,
  type Mark,
  withMark,
} from '../../../src/domain/hr/attendance';
import { isEmployedDuring } from '../../../src/domain/hr/employee';
import type { Handler } from '../core/context';
import { type Change, once, type Outcome } from '../core/once';
import { announce } from '../feed/announce';
import { refuseUnderClosedRun } from '../payroll/records';
import { attendanceMonthsOf } from './records';
import { refuseClosed, rewriteMonth, rewriteSheets } from './sheets';
import { hasStaffIn, isMonthClosed } from './staff';

function about(month: Month): Outcome<never> {
  return { subject: { type: 'attendance', id: month }, label: monthInFigures(month) };
}

function withOwnMarks(attendance: Attendance, marks: Mark[]): Attendance {
  const { employee } = attendance;
  const own = marks.filter(({ employeeId }) => employeeId === employee.id);
  if (!own.every(mark => isEmployedDuring(employee, mark))) {
    throw new AppError('hr.notEmployed', { name: employee.name });
  }
  return own.reduce(withMark, attendance);
}

function completeOrRefused(attendance: Attendance): Attendance {
  if (!isComplete(attendance)) {
    throw new AppError('hr.monthIncomplete', { name: attendance.employee.name });
  }
  return attendance;
}

function setClosed(change: Change, month: Month, closed: boolean): Outcome<void> {
  const { tx, company, userId, now } = change;
  const record = { id: month, closed, changedBy: userId, changedAt: now };
  tx.set(attendanceMonthsOf(company.id).doc(month), record);
  announce(change, {
    name: closed ? 'attendanceClosed' : 'attendanceReopened',
    subject: { type: 'attendance', id: month },
    label: '',
    amount: null,
  });
  return about(month);
}

export const markDays: Handler<'hr', 'markDays'> = (input, context) =>
  once(input, context, async ({ tx }) => {
    const { month, marks } = input;
    const employeeIds = [...new Set(marks.map(({ employeeId }) => employeeId))];
    const reply = await rewriteSheets(tx, context, employeeIds, {
      month,
      rewrite: attendance => withOwnMarks(attendance, marks),
    });
    return { ...about(month), reply };
  });

export const fillMonth: Handler<'hr', 'fillMonth'> = async (input, context) => {
  await rewriteMonth(context, { month: input.month, rewrite: filled });
  return once(input, context, async () => about(input.month));
};

export const closeMonth: Handler<'hr', 'closeMonth'> = async (input, context) => {
  const { companyId, month } = input;
  if (month > monthOf(context.today)) {
    throw new AppError('hr.monthNotStarted');
  }
  if (!(await hasStaffIn(companyId, month))) {
    throw new AppError('hr.nobodyEmployed');
  }
  // A repeated request finds the month closed, and goes on to get its first reply.
  if (!(await isMonthClosed(companyId, month))) {
    await rewriteMonth(context, { month, rewrite: completeOrRefused });
  }
  return once(input, context, async change => {
    await refuseClosed(change.tx, companyId, month);
    return setClosed(change, month, true);
  });
};

export const reopenMonth: Handler<'hr', 'reopenMonth'> = (input, context) =>
  once(input, context, async change => {
    if (!(await isMonthClosed(input.companyId, input.month, change.tx))) {
      throw new AppError('hr.monthNotClosed');
    }
    await refuseUnderClosedRun(change.tx, input.companyId, input.month);
    return setClosed(change, input.month, false);
  });
