import { companyOf } from '../../../dev/changes';
import { seriesOf } from '../../../functions/src/companies/series';
import { aCustomer } from '../../support/customers';
import { anInvoice } from '../../support/invoices';
import { anAccountantAndClient, anOwner, companyDetails } from '../../support/people';

const ACCOUNT = { iban: 'RO49AAAA1B31007593840000', bank: 'Banca' };

function update(user, settings) {
  const usual = { shareCapital: null, bankAccounts: [], paymentTermDays: 15 };
  return user.call('companies', 'update', companyDetails({ ...usual, ...settings }));
}

function saveSeries(user, series) {
  const usual = { name: 'NOU', kind: 'fiscal', nextNumber: 1, replaces: null };
  return user.call('companies', 'saveSeries', { ...usual, ...series });
}

const seriesNames = async user => (await seriesOf(user.companyId).get()).docs.map(({ id }) => id);

test('settings change the company’s details and never who belongs to it', async () => {
  const owner = await anOwner();
  const settings = { shareCapital: 20_000, bankAccounts: [ACCOUNT], paymentTermDays: 0 };
  await update(owner, { ...settings, firmId: 'other', memberUserIds: [] });
  expect(await companyOf(owner)).toMatchObject({
    ...settings,
    firmId: null,
    memberUserIds: [owner.userId],
  });
});

test.each([
  [{ bankAccounts: [ACCOUNT, ACCOUNT] }, 'companies.repeatedIban'],
  [{ paymentTermDays: 366 }, 'common.tooLarge'],
  [{ shareCapital: 0 }, 'common.notPositive'],
])('the settings %j are refused with %s', async (settings, code) => {
  await expect(update(await anOwner(), settings)).rejects.toThrow(code);
});

test('the fiscal code can be corrected until a paper carries it', async () => {
  const owner = await anOwner();
  await update(owner, { fiscalCode: '19' });
  expect((await anInvoice(owner)).seller.fiscalCode).toBe('19');
  await expect(update(owner, { fiscalCode: '27' })).rejects.toThrow('companies.fiscalCodeInUse');
});

test('the fiscal code cannot become that of the user’s other company', async () => {
  const owner = await anOwner();
  await owner.call('companies', 'create', companyDetails({ fiscalCode: '19' }));
  await expect(update(owner, { fiscalCode: '19' })).rejects.toThrow('companies.alreadyAdded');
});

test('a firm’s client changes the settings, but not the fiscal code', async () => {
  const { client } = await anAccountantAndClient();
  await update(client, { paymentTermDays: 30 });
  await expect(update(client, { fiscalCode: '19' })).rejects.toThrow(
    'companies.fiscalCodeByAccountant',
  );
});

test('a company that arrives mid-year goes on from its own series and number', async () => {
  const owner = await anOwner();
  await saveSeries(owner, { name: ' gm-27 ', nextNumber: 148, replaces: 'GOR' });
  expect((await anInvoice(owner, { series: 'GM-27' })).fullNumber).toBe('GM-27 0148');
  expect(await seriesNames(owner)).toEqual(['CH', 'GM-27', 'PRO']);
});

test('a series cannot start at or below the number of an invoice from before the app', async () => {
  const owner = await anOwner();
  await owner.call('invoices', 'addOpening', {
    customerId: (await aCustomer(owner)).id,
    series: 'NOU',
    number: 147,
    issueDate: '2025-10-01',
    dueDate: '2025-10-31',
    amount: 100_00,
  });
  await expect(saveSeries(owner, { nextNumber: 147 })).rejects.toThrow('companies.numberTaken');
  await saveSeries(owner, { nextNumber: 148 });
  expect(await seriesNames(owner)).toContain('NOU');
});

test('a spare unused series can be removed', async () => {
  const owner = await anOwner();
  await saveSeries(owner, {});
  await owner.call('companies', 'removeSeries', { name: 'GOR' });
  expect(await seriesNames(owner)).toEqual(['CH', 'NOU', 'PRO']);
});

test.each([
  [
    'renumbering a used series',
    user => saveSeries(user, { name: 'GOR', replaces: 'GOR' }),
    'seriesInUse',
  ],
  ['adding a used series again', user => saveSeries(user, { name: 'gor' }), 'seriesExists'],
  [
    'removing a used series',
    user => user.call('companies', 'removeSeries', { name: 'GOR' }),
    'seriesInUse',
  ],
  [
    'removing the only proforma series',
    user => user.call('companies', 'removeSeries', { name: 'PRO' }),
    'lastSeries',
  ],
  ['turning it into a fiscal one', user => saveSeries(user, { replaces: 'PRO' }), 'lastSeries'],
  ['a slash in a series’ name', user => saveSeries(user, { name: 'A/B' }), 'invalidSeriesName'],
])('%s is refused', async (_, attempt, code) => {
  const owner = await anOwner();
  await anInvoice(owner);
  await expect(attempt(owner)).rejects.toThrow(`companies.${code}`);
});
