import { employeesOf } from '../../../functions/src/hr/records';
import { refreshStatuses } from '../../../functions/src/hr/refreshStatuses';
import { employeesSource } from '../../../src/api/hr';
import { readList } from '../../../src/api/read';
import { aClientOf } from '../../support/clients';
import { aClosedMonth, anEmployee, editEmployee, markDays, storedEmployee } from '../../support/hr';
import { anOwner } from '../../support/people';

const RAISE = { from: '2026-04-01', grossSalary: 5000_00 };

let owner;
let andrei;

beforeEach(async () => {
  owner = (await anOwner()).on('2026-04-06');
  andrei = await anEmployee(owner);
});

test('the record that lists read holds no CNP and no pay', async () => {
  const listed = await employeesOf(owner.companyId).doc(andrei.id).get();
  expect(JSON.stringify(listed.data())).not.toMatch(new RegExp(`${andrei.nationalId}|460000`));
});

test('the same CNP cannot have two contracts at once', async () => {
  await expect(anEmployee(owner, { nationalId: andrei.nationalId })).rejects.toThrow(
    'hr.alreadyEmployed',
  );
});

test('someone who has left can be hired again', async () => {
  await editEmployee(owner, andrei, { details: { lastDay: '2025-12-31' } });
  const again = await anEmployee(owner, { nationalId: andrei.nationalId, hireDate: '2026-03-02' });
  expect(again.status).toBe('active');
});

test('a new address does not undo the details that a colleague has just changed', async () => {
  const theirs = { lastDay: '2026-04-30', idCard: 'BV 123456', iban: 'RO49AAAA1B31007593840000' };
  await editEmployee(owner, andrei, { details: theirs });
  await editEmployee(owner, andrei, { details: { address: 'Sibiu' } });
  expect(await storedEmployee(owner, andrei)).toMatchObject({ ...theirs, address: 'Sibiu' });
});

test('another company’s employee cannot be changed', async () => {
  await expect(editEmployee(await anOwner(), andrei, { terms: RAISE })).rejects.toThrow(
    'common.notFound',
  );
});

test('a raise may start after a closed month, but not within it', async () => {
  await aClosedMonth(owner, '2026-03');
  await editEmployee(owner, andrei, { terms: RAISE });
  await expect(
    editEmployee(owner, andrei, { terms: { ...RAISE, from: '2026-03-16' } }),
  ).rejects.toThrow('hr.wouldChangeClosedMonth {"month":"03.2026"}');
});

test('a raise can be undone', async () => {
  await editEmployee(owner, andrei, { terms: RAISE });
  await owner.call('hr', 'removeTerms', { employeeId: andrei.id, from: RAISE.from });
  expect((await storedEmployee(owner, andrei)).terms).toEqual(andrei.terms);
});

test('an employee entered by mistake can be deleted', async () => {
  await owner.call('hr', 'removeEmployee', { employeeId: andrei.id });
  await expect(storedEmployee(owner, andrei)).rejects.toThrow('common.notFound');
});

test('an employee who is in a closed month cannot be deleted', async () => {
  await aClosedMonth(owner, '2026-03');
  await expect(owner.call('hr', 'removeEmployee', { employeeId: andrei.id })).rejects.toThrow(
    'hr.hasClosedMonths',
  );
});

test('a code on today’s cell sets the status', async () => {
  await markDays(owner, andrei, 'ML', '2026-04-03', '2026-04-07');
  expect(await storedEmployee(owner, andrei)).toMatchObject({
    status: 'medical_leave',
    statusFrom: '2026-04-03',
  });
});

test('the status follows a vacation marked ahead as its days come and go', async () => {
  await markDays(owner, andrei, 'V', '2026-04-20', '2026-04-21');
  const statuses = [];
  for (const day of ['2026-04-19', '2026-04-20', '2026-04-24']) {
    await refreshStatuses(owner.on(day).now());
    statuses.push((await storedEmployee(owner, andrei)).status);
  }
  expect(statuses).toEqual(['active', 'vacation', 'active']);
});

test.each([
  ['', null, ['Albu Ștefan', 'Barbu Andrei']],
  ['', 'terminated', ['Albu Ștefan']],
  ['STEF al', null, ['Albu Ștefan']],
  ['tamplar', 'active', ['Barbu Andrei']],
])('the list for "%s" with status %s holds %j', async (search, status, names) => {
  await anEmployee(owner, { name: 'Albu Ștefan', lastDay: '2026-01-30' });
  const source = employeesSource(owner.companyId, search, status);
  const listed = await readList(await aClientOf(owner), source, 10);
  expect(listed.map(({ name }) => name)).toEqual(names);
});
