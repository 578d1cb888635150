import { monthStaffSource, sheetsSource } from '../../../src/api/hr';
import { readList } from '../../../src/api/read';
import { countOf } from '../../../src/domain/hr/attendance';
import { aClientOf } from '../../support/clients';
import { aClosedMonth, attendanceIn, editEmployee, manyEmployees } from '../../support/hr';
import { anOwner } from '../../support/people';

// More than the server takes in one page.
const HEADCOUNT = 310;
const month = '2026-03';

let owner;

beforeAll(async () => {
  owner = await anOwner();
  await manyEmployees(owner, HEADCOUNT);
  await aClosedMonth(owner, month);
});

async function gridPageAfter(sortKey) {
  const phone = await aClientOf(owner);
  const read = source => readList(phone, source, source.pageSize);
  const staff = await read(monthStaffSource(owner.companyId, month, sortKey));
  const last = staff[49].sortKey;
  return { staff, last, sheets: await read(sheetsSource(owner.companyId, month, sortKey, last)) };
}

test('filling and closing reach everyone', async () => {
  const worked = (await attendanceIn(owner, month)).map(({ cells }) => countOf(cells, 'W'));
  expect(worked).toEqual(Array(HEADCOUNT).fill(22));
});

test('the report counts everyone', async () => {
  const { months } = await owner.call('hr', 'report', { kind: 'month', month, status: null });
  expect(months.at(-1)).toMatchObject({ headcount: HEADCOUNT, salaryCost: HEADCOUNT * 4600_00 });
});

test('a later page of the grid reads 51 employees and 50 sheets', async () => {
  const { staff, sheets } = await gridPageAfter((await gridPageAfter('')).last);
  expect(staff).toHaveLength(51);
  expect(sheets.map(sheet => sheet.employeeId)).toEqual(staff.slice(0, 50).map(({ id }) => id));
});

test('a part of the printed sheet starts after the employee given', async () => {
  const { last: after } = await gridPageAfter('');
  expect((await owner.call('hr', 'timesheet', { month, after })).rows).toHaveLength(HEADCOUNT - 50);
});

test('someone whose new name is on another page takes their attendance along', async () => {
  const { employee } = (await attendanceIn(owner, month)).at(-1);
  await editEmployee(owner, employee, { details: { name: 'Albu Ana' } });
  expect((await gridPageAfter('')).sheets[0].employeeId).toBe(employee.id);
});
