import { invoicesSource, itemsSource } from '../../../src/api/invoices';
import { readList } from '../../../src/api/read';
import { invoiceFits, NO_FILTER } from '../../../src/domain/invoices/filter';
import { aClientOf } from '../../support/clients';
import { aCustomer } from '../../support/customers';
import { aLine } from '../../support/invoiceRecords';
import { anInvoice, pay } from '../../support/invoices';
import { anOwner } from '../../support/people';

const TODAY = '2026-03-20';

let owner;
let bakery;

beforeAll(async () => {
  owner = await anOwner();
  const cafe = await aCustomer(owner);
  bakery = await aCustomer(owner, { name: 'Brutăria Spicul SRL' });
  const sell = (day, { id }, unitPrice, type = 'fiscal') =>
    anInvoice(owner.on(day), { type, customerId: id, lines: [aLine({ unitPrice })] });

  await pay(owner, await sell('2026-01-31', cafe, '100'));
  await sell('2026-02-01', bakery, '110');
  await sell('2026-02-28', cafe, '1000');
  await sell('2026-03-01', bakery, '1000', 'proforma');
  await sell('2026-03-15', bakery, '10');
});

async function fetchInvoices(filter, search) {
  return readList(
    await aClientOf(owner),
    invoicesSource(owner.companyId, { ...NO_FILTER, ...filter }, search),
    25,
  );
}

const numbersOf = invoices => invoices.map(({ series, number }) => series + number).join(' ');

test.each([
  [{}, '', 'GOR4 PRO1 GOR3 GOR2 GOR1'],
  [{ status: 'paid' }, '', 'GOR1'],
  [{ status: 'open' }, '', 'GOR4 GOR3 GOR2'],
  [{ type: 'proforma', status: 'issued' }, '', 'PRO1'],
  [{ from: '2026-02-01', to: '2026-02-28' }, '', 'GOR3 GOR2'],
  [{ min: 1000_00 }, '', 'PRO1 GOR3'],
  [{ max: 100_00 }, '', 'GOR4'],
  [{ min: 238_00, max: 238_00 }, '', 'GOR1'],
  [{}, 'TAMPA caf', 'GOR3 GOR1'],
  [{}, 'gor 0003', 'GOR3'],
  [{}, 'GOR3', 'GOR3'],
  [{}, '1', 'PRO1 GOR1'],
])('the filter %j with the search “%s” reads only %s', async (filter, search, numbers) => {
  expect(numbersOf(await fetchInvoices(filter, search))).toBe(numbers);
});

test('every filter and the search combine in one query', async () => {
  const filter = {
    status: 'issued',
    type: 'fiscal',
    customerId: bakery.id,
    from: '2026-01-01',
    to: TODAY,
    min: 100_00,
    max: 5000_00,
  };
  expect(numbersOf(await fetchInvoices(filter, 'spic'))).toBe('GOR2');
});

test.each([
  [{ min: 238_01, max: 300_00 }, 'GOR2'],
  [{ status: 'overdue' }, 'GOR2 GOR3'],
  [{ status: 'overdue', from: '2026-02-02' }, 'GOR3'],
])('the phone trims what %j reads to %s', async (filter, numbers) => {
  const fits = invoice => invoiceFits(invoice, { ...NO_FILTER, ...filter }, TODAY);
  expect(numbersOf((await fetchInvoices(filter)).filter(fits))).toBe(numbers);
});

test.each(['', 'STEJ sc'])(
  'typing “%s” suggests an earlier line once, at its latest price',
  async typed => {
    const items = await readList(await aClientOf(owner), itemsSource(owner.companyId, typed), 6);
    expect(items).toMatchObject([{ description: 'Scaun din stejar', unitPrice: '10' }]);
  },
);
