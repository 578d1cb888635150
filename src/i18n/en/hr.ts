import type { HrError } from '../../domain/hr/errors';
import type { hr as romanian } from '../ro/hr';
import type { Translation } from '../Translation';
import { attendance } from './hrAttendance';
import { employee, fields } from './hrEmployee';

export const hr: Translation<typeof romanian> = {
  views: {
    employees: 'Staff',
    attendance: 'Attendance',
    certificates: 'Certificates',
    payroll: 'Payroll',
    reports: 'Reports',
  },
  status: {
    active: 'Active',
    vacation: 'On vacation',
    medical_leave: 'Medical leave',
    childcare_leave: 'Childcare leave',
    terminated: 'Terminated',
  },
  everyone: 'All',
  search: 'Search by name or job title',
  add: 'Add an employee',
  addFirst: 'Add your first employee',
  addFirstHint: 'Then fill in attendance with one tap, and issue certificates.',
  pick: 'Choose the employee',
  nobodyToPick: 'The company has no employees yet. Add them under HR.',
  startsOn: 'starts on {{date}}',
  until: 'until\u00a0{{date}}',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  workingDays_one: '{{count}} working day',
  workingDays_other: '{{count}} working days',
  employee,
  fields,
  attendance,
  report: {
    title: 'HR report',
    month: 'Month',
    salaryCost: 'Salary cost',
    headcount: 'Headcount',
    days: 'Person-days',
    breakdown: 'Employees by status',
    asOf: 'on {{date}}',
    costNote:
      'The contracts’ gross salaries, pro-rated by working days. Days of medical and childcare leave are not part of the cost.',
    export: 'Export PDF',
    empty: 'The company had no employees in this period.',
  },
  audit: {
    addEmployee: 'Added the employee',
    editEmployee: 'Changed the record of',
    removeTerms: 'Undid a contract change for',
    removeEmployee: 'Deleted the employee',
    markDays: 'Changed attendance',
    fillMonth: 'Filled in attendance',
    closeMonth: 'Closed attendance',
    reopenMonth: 'Reopened attendance',
  },
};

export const hrErrors: Record<HrError, string> = {
  alreadyEmployed: '{{name}} has the same CNP and a contract in the same period.',
  beforeHire: 'The date cannot be before the hire date.',
  endsBeforeStart: 'The end cannot be before the start.',
  hasClosedMonths:
    'The employee is in a closed month’s attendance and cannot be deleted. Enter their last day instead.',
  invalidCnp: 'The CNP is not valid. Check its 13 digits.',
  leaveTooLong: 'One leave can last {{years}} years at most.',
  monthClosed:
    'Month closed: attendance for {{month}} can change only once the accountant reopens it.',
  monthIncomplete: '{{name}} has unmarked days. Fill in the month before you close it.',
  monthNotClosed: 'This month’s attendance is not closed.',
  monthNotStarted: 'A month that has not started cannot be closed.',
  nobodyEmployed: 'The company has no employees in this month.',
  notEmployed: '{{name}} is not under contract on that date.',
  wholeNumberBetween: 'Enter a whole number from {{min}} to {{max}}.',
  wouldChangeClosedMonth:
    'This would change {{month}}, which is closed. Choose a later date, or ask the accountant to reopen the month.',
};
