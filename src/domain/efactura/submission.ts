import { addDays, type Day } from '../dates/days';
import { addWorkingDays, workingDaysBetween } from '../dates/workingDays';
import type { Invoice } from '../invoices/invoice';

const DAYS_TO_SUBMIT = 5;

/** Until then they were calendar days (OUG 120/2021 art. 10, as amended by OUG 89/2025). */
const WORKING_DAYS_SINCE: Day = '2026-01-01';

/** Whether it is a standing fiscal invoice or storno that was issued here. */
export function goesToEfactura({ type, isOpening, status }: Invoice): boolean {
  return type === 'fiscal' && !isOpening && status !== 'cancelled';
}

export function deadlineOf({ issueDate }: Pick<Invoice, 'issueDate'>): Day {
  const add = issueDate < WORKING_DAYS_SINCE ? addDays : addWorkingDays;
  return add(issueDate, DAYS_TO_SUBMIT);
}

/** Today is not counted, so there are none left on the deadline itself. */
export function workingDaysLeft(deadline: Day, today: Day): number {
  return workingDaysBetween(addDays(today, 1), deadline).length;
}
