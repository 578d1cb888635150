import { attendanceOf, filled } from '../../../src/domain/hr/attendance';
import { endTimeOf, timesheetRowOf } from '../../../src/domain/hr/timesheet';
import { timesheetPage } from '../../../src/domain/hr/timesheetPage';
import { edited, employeeRecords } from '../../support/employees';

function marchPageOf({ employee, file }) {
  const rows = [timesheetRowOf({ ...filled(attendanceOf(employee, '2027-03')), file })];
  const company = { name: 'Gorun Mobilă SRL', fiscalCode: '18547290', vatPayer: true };
  return timesheetPage(company, { month: '2027-03', closed: true, rows, continues: false });
}

const textOf = page => page.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');

test('each day worked shows the hours, start and end of that day’s terms, and the row adds up', () => {
  const hired = employeeRecords({
    hireDate: '2027-03-29',
    leave: { status: 'vacation', from: '2027-03-30', to: '2027-03-30' },
  });
  const records = edited(hired, {
    terms: { from: '2027-03-31', hoursPerDay: 4, startTime: '12:30' },
  });
  expect(textOf(marchPageOf(records))).toContain(
    'Barbu Andrei Tâmplar 8 09:00 17:00 CO 4 12:30 16:30 12 2 1 – – –',
  );
});

test('a night shift ends on the next morning', () => {
  expect(endTimeOf({ startTime: '22:00', hoursPerDay: 8 })).toBe('06:00');
});

test('a name stays text', () => {
  expect(marchPageOf(employeeRecords({ name: 'Pop <i>Ana' }))).toContain('Pop &#60;i&#62;Ana');
});
