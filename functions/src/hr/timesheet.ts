import { spanOfMonths } from '../../../src/domain/dates/spans';
import { TIMESHEET_SIZE, timesheetRowOf } from '../../../src/domain/hr/timesheet';
import type { Handler } from '../core/context';
import { recordsOf } from '../core/firestore';
import { employedDuring } from './records';
import { isMonthClosed, withAttendance } from './staff';

export const timesheet: Handler<'hr', 'timesheet'> = async ({ companyId, month, after }) => {
  const following = employedDuring(companyId, spanOfMonths(month)).where('sortKey', '>', after);
  const employees = recordsOf(await following.limit(TIMESHEET_SIZE + 1).get());
  const staff = await withAttendance(companyId, month, employees.slice(0, TIMESHEET_SIZE));
  return {
    month,
    closed: await isMonthClosed(companyId, month),
    rows: staff.map(timesheetRowOf),
    continues: employees.length > TIMESHEET_SIZE,
  };
};
