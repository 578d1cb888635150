import type { Handlers } from '../core/context';
import { closeMonth, fillMonth, markDays, reopenMonth } from './attendance';
import { addEmployee, editEmployee, removeEmployee, removeTerms } from './employees';
import { report } from './report';
import { timesheet } from './timesheet';

export const handlers: Handlers<'hr'> = {
  addEmployee,
  editEmployee,
  removeTerms,
  removeEmployee,
  markDays,
  fillMonth,
  closeMonth,
  reopenMonth,
  timesheet,
  report,
};
