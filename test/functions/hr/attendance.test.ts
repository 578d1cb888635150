import { companyCollection, recordsOf } from '../../../functions/src/core/firestore';
import { isAttendanceDue } from '../../../functions/src/hr/staff';
import { aClosedMonth, anEmployee, attendanceIn, markDays } from '../../support/hr';
import { anAccountantAndClient, anOwner } from '../../support/people';

const month = '2026-03';

let accountant;
let client;
let andrei;

beforeEach(async () => {
  ({ accountant, client } = await anAccountantAndClient());
  andrei = await anEmployee(client);
});

const storedCells = async () => (await attendanceIn(client, month))[0].cells;

test('two people marking different days at once lose nothing', async () => {
  await Promise.all([
    markDays(client, andrei, 'A', '2026-03-02'),
    markDays(accountant, andrei, 'V', '2026-03-03'),
  ]);
  expect(await storedCells()).toEqual({ '2026-03-02': 'A', '2026-03-03': 'V' });
});

test.each([
  ['before the hire date', '2023-03-01', '2023-03-01', 'hr.notEmployed'],
  ['that runs into another month', '2026-03-30', '2026-04-02', 'common.invalidDate'],
])('a mark %s is refused', async (_, from, to, code) => {
  await expect(markDays(client, andrei, 'V', from, to)).rejects.toThrow(code);
});

test.each([
  ['has unmarked days', month, 'hr.monthIncomplete {"name":"Barbu Andrei"}'],
  ['has not started', '2099-01', 'hr.monthNotStarted'],
  ['had no employees', '2023-01', 'hr.nobodyEmployed'],
])('a month that %s cannot be closed', async (_, refused, code) => {
  await expect(client.call('hr', 'closeMonth', { month: refused })).rejects.toThrow(code);
});

test('closing tells the feed once, also when the request is repeated', async () => {
  await client.call('hr', 'fillMonth', { month });
  await client.call('hr', 'closeMonth', { month, requestId: 'same' });
  await client.call('hr', 'closeMonth', { month, requestId: 'same' });
  expect(recordsOf(await companyCollection(client.companyId, 'posts').get())).toMatchObject([
    { event: { name: 'attendanceClosed', subject: { type: 'attendance', id: month } } },
  ]);
});

test('a month is due while it has employees and is open', async () => {
  await aClosedMonth(client, month);
  const months = ['2023-12', month, '2026-04'];
  const due = await Promise.all(months.map(each => isAttendanceDue(client.companyId, each)));
  expect(due).toEqual([false, false, true]);
});

describe('a closed month', () => {
  beforeEach(() => aClosedMonth(client, month));

  test('takes no mark, even from the accountant', async () => {
    await expect(markDays(accountant, andrei, 'A', '2026-03-02')).rejects.toThrow('hr.monthClosed');
  });

  test('cannot be reopened by a firm’s client', async () => {
    await expect(client.call('hr', 'reopenMonth', { month })).rejects.toThrow(
      'common.accountantOnly',
    );
  });

  test('takes marks again once the accountant reopens it', async () => {
    await accountant.call('hr', 'reopenMonth', { month });
    await markDays(client, andrei, 'A', '2026-03-02');
    expect(await storedCells()).toMatchObject({ '2026-03-02': 'A', '2026-03-03': 'W' });
  });

  test('does not gain someone entered afterwards', async () => {
    await anEmployee(client, { name: 'Albu Ștefan' });
    expect(await attendanceIn(client, month)).toMatchObject([{ employee: { id: andrei.id } }]);
  });
});

test('the owner of a company with no firm reopens its months', async () => {
  const owner = await anOwner();
  await anEmployee(owner);
  await aClosedMonth(owner, month);
  await owner.call('hr', 'reopenMonth', { month });
  expect(await isAttendanceDue(owner.companyId, month)).toBe(true);
});
