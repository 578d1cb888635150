import { type Day, earlierOf, type Instant, laterOf } from '../dates/days';
import type { Month } from '../dates/months';
import { isWithin, type Span } from '../dates/spans';
import { isWorkingDay, workingDaysBetween, workingDaysOf } from '../dates/workingDays';
import {
  contractDaysOf,
  type Employee,
  isEmployedOn,
  type Leave,
  LEAVE_STATUSES,
  type LeaveStatus,
} from './employee';
import { leaveOn, withLeave, withoutSpan } from './leaves';

/** Worked, vacation, medical leave, absent, childcare leave: the order in which taps go round. */
export const ATTENDANCE_CODES = ['W', 'V', 'ML', 'A', 'CL'] as const;
export type AttendanceCode = (typeof ATTENDANCE_CODES)[number];

const LEAVE_CODES: Record<LeaveStatus, AttendanceCode> = {
  vacation: 'V',
  medical_leave: 'ML',
  childcare_leave: 'CL',
};

export const GRID_PAGE_SIZE = 50;

export type Cells = Partial<Record<Day, AttendanceCode>>;

/** Its id is the month. A month with no record is open. */
export interface AttendanceMonth {
  id: Month;
  closed: boolean;
  changedBy: string;
  changedAt: Instant;
}

/** One employee's month, as stored. */
export interface AttendanceSheet {
  id: string;
  employeeId: string;
  month: Month;
  /** The employee's, so that a page of sheets can be read beside a page of employees. */
  sortKey: string;
  cells: Cells;
  /** Counts the saves, which tells a phone when its listener has caught up with its own. */
  revision: number;
}

/** One employee's month, as it is shown and paid. */
export interface Attendance {
  employee: Employee;
  month: Month;
  cells: Cells;
}

/** Sets a day or a run of days within one month. A null code clears them. */
export interface Mark extends Span {
  employeeId: string;
  code: AttendanceCode | null;
}

function leaveStatusOf(code: AttendanceCode | null | undefined): LeaveStatus | undefined {
  return LEAVE_STATUSES.find(status => LEAVE_CODES[status] === code);
}

/** The employee's record decides the contract's dates and the leaves; stored cells give the rest. */
export function attendanceOf(employee: Employee, month: Month, stored: Cells = {}): Attendance {
  const cells: Cells = Object.fromEntries(
    Object.entries(stored).filter(
      ([day, code]) => isEmployedOn(employee, day) && !leaveStatusOf(code),
    ),
  );
  for (const day of contractDaysOf(employee, month)) {
    const leave = leaveOn(employee.leaves, day);
    if (leave) {
      cells[day] = LEAVE_CODES[leave.status];
    }
  }
  return { employee, month, cells };
}

function leavesAfter({ hireDate, employedThrough, leaves }: Employee, mark: Mark): Leave[] {
  const from = laterOf(mark.from, hireDate);
  const to = earlierOf(mark.to, employedThrough);
  const status = leaveStatusOf(mark.code);
  if (status) {
    return withLeave(leaves, { status, from, to });
  }
  // The grid shows no leave on a day off, so a tap there must not cut one illness in two unseen.
  return workingDaysBetween(from, to).length > 0 ? withoutSpan(leaves, mark) : leaves;
}

/** A run of days skips weekends and holidays. Work on one of those is marked on its own. */
export function withMark({ employee, month, cells }: Attendance, mark: Mark): Attendance {
  const { from, to, code } = mark;
  const leaves = leavesAfter(employee, mark);
  const days =
    from === to && code === 'W' ? [to] : workingDaysOf(month).filter(day => isWithin(mark, day));
  const kept = Object.entries(cells).filter(([day]) => !isWithin(mark, day));
  const marked = code ? days.map(day => [day, code]) : [];
  return attendanceOf({ ...employee, leaves }, month, Object.fromEntries([...kept, ...marked]));
}

/** What a tap turns a cell into. A weekend or a holiday is either worked or free. */
export function nextCode(day: Day, code: AttendanceCode | undefined): AttendanceCode | null {
  if (!code) {
    return 'W';
  }
  const following = ATTENDANCE_CODES[ATTENDANCE_CODES.indexOf(code) + 1];
  return following && isWorkingDay(day) ? following : null;
}

export function countOf(cells: Cells, code: AttendanceCode): number {
  return Object.values(cells).filter(marked => marked === code).length;
}

/** A weekend worked makes up for a weekday left free, as in a shop's shifts. */
export function isComplete({ employee, month, cells }: Attendance): boolean {
  return Object.keys(cells).length >= contractDaysOf(employee, month).length;
}

/** Marks the blank working days of an incomplete month as worked. */
export function filled(attendance: Attendance): Attendance {
  if (isComplete(attendance)) {
    return attendance;
  }
  const { employee, month, cells } = attendance;
  const worked: Cells = Object.fromEntries(contractDaysOf(employee, month).map(day => [day, 'W']));
  return { employee, month, cells: { ...worked, ...cells } };
}

/** Closing gives everyone a sheet. Someone entered later has none, and is no part of that month. */
export function isOnTheRoll(isClosed: boolean, sheet: AttendanceSheet | undefined): boolean {
  return !isClosed || sheet !== undefined;
}
