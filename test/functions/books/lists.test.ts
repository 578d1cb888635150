import { eventsSource, firstDuePurchasesSource, purchasesSource } from '../../../src/api/books';
import { readList } from '../../../src/api/read';
import { entriesSource } from '../../../src/api/reports';
import { periodAround } from '../../../src/domain/reports/periods';
import { aBookEvent, aPurchase } from '../../support/books';
import { aClientOf } from '../../support/clients';
import { anOwner } from '../../support/people';

let owner;

beforeAll(async () => {
  owner = (await anOwner()).on('2026-03-10');
  await aPurchase(owner, { number: 'B 2', date: '2026-02-01', dueDate: '2026-02-10' });
  await aPurchase(owner, { number: 'C 3', date: '2026-03-01', supplierName: 'Țesătoria SRL' });
  await aPurchase(owner, {
    number: 'A 1',
    date: '2026-01-31',
    dueDate: '2026-02-05',
    paidFrom: 'bank',
  });
  await aBookEvent(owner, 'otherIncome', 70_00, { date: '2026-02-28' });
  await aBookEvent(owner, 'fundingIn', 500_00, { date: '2026-02-02' });
});

async function listed(source, field) {
  return (await readList(await aClientOf(owner), source, 25)).map(record => record[field]);
}

test.each([
  [null, '', ['C 3', 'B 2', 'A 1']],
  ['open', '', ['C 3', 'B 2']],
  [null, 'BARS', ['B 2', 'A 1']],
  ['open', 'tesat', ['C 3']],
])(
  'purchases of status %s that match "%s" are %j, latest first',
  async (status, search, numbers) => {
    expect(await listed(purchasesSource(owner.companyId, status, search), 'number')).toEqual(
      numbers,
    );
  },
);

test('only an unpaid purchase with a due date can fall due', async () => {
  expect(await listed(firstDuePurchasesSource(owner.companyId), 'number')).toEqual(['B 2']);
});

test.each([
  [null, ['otherIncome', 'fundingIn']],
  [['fundingIn', 'fundingOut'], ['fundingIn']],
])('events of kinds %j are %j, latest first', async (kinds, found) => {
  expect(await listed(eventsSource(owner.companyId, kinds), 'kind')).toEqual(found);
});

test('the entries behind a month’s profit are its income and its expenses', async () => {
  const source = entriesSource(owner.companyId, 'profit', periodAround('2026-02', 'month'));
  expect(await listed(source, 'amount')).toEqual([70_00, 50_00]);
});
