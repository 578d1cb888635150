import { readSheet } from 'read-excel-file/node';
import { parseXml, textsAt } from '../../../functions/src/files/xml';
import {
  aBookEvent,
  aPurchase,
  payPurchase,
  reverseEvent,
  storedTotalsOf,
} from '../../support/books';
import { aCustomer } from '../../support/customers';
import { receive } from '../../support/efactura';
import { unpacked } from '../../support/exports';
import { aLine } from '../../support/invoiceRecords';
import { anInvoice, aStorno, pay } from '../../support/invoices';
import { anOwner } from '../../support/people';

async function exported(actor, month) {
  const reply = await actor.call('exports', 'month', { month });
  const files = await unpacked(actor, reply.file);
  const fileLike = pattern => files[Object.keys(files).find(name => pattern.test(name))];
  return {
    ...reply,
    names: Object.keys(files),
    saga: (pattern, path) => textsAt(parseXml(fileLike(pattern)), path),
    async journal(pattern) {
      const [titles, ...rows] = await readSheet(fileLike(pattern));
      return rows.map(row => Object.fromEntries(titles.map((title, at) => [title, row[at]])));
    },
  };
}

async function sell(actor) {
  const { id: customerId } = await aCustomer(actor, { name: '=1+1' });
  const lines = [aLine({ vatRate: 21, discountPercent: '10' }), aLine({ vatRate: 11 })];
  const invoice = await anInvoice(actor, { customerId, lines });
  await aStorno(actor, invoice, ['0', '1']);
  await actor.call('invoices', 'cancel', { invoiceId: (await anInvoice(actor)).id });
  await anInvoice(actor, { type: 'proforma' });
  await pay(actor, invoice, { amount: 200_00 });
  await actor.call('receipts', 'reverse', { invoiceId: invoice.id, slot: 2 });
  await pay(actor, invoice, { amount: 20_00, method: 'cash' });
  await aBookEvent(actor, 'tillSales', 1110_00, { vat: 110_00, byCard: 400_00 });
  await aBookEvent(actor, 'tillSales', 232_00, { vat: 32_00 });
  await reverseEvent(actor, await aBookEvent(actor, 'tillSales', 999_00));
}

async function buy(actor) {
  const { documentId } = await receive(actor);
  const timber = await aPurchase(actor, {
    documentId,
    number: 'CHB 77',
    gross: 232_00,
    vat: 32_00,
  });
  await payPurchase(actor.on('2026-04-02'), timber, 32_00);
  const fuel = { number: 'BF 1', isTillReceipt: true, deductiblePercent: 50, paidFrom: 'cash' };
  return aPurchase(actor.on('2026-03-11'), { ...fuel, gross: 121_06, vat: 21_01 });
}

let owner, march, april;

beforeAll(async () => {
  owner = await anOwner();
  await sell(owner.on('2026-03-10'));
  const fuel = await buy(owner.on('2026-03-10'));
  await owner.call('books', 'lock', { through: '2026-03-31' });
  await owner
    .on('2026-04-20')
    .call('books', 'reversePurchase', { purchaseId: fuel.id, reason: '' });
  [march, april] = await Promise.all([exported(owner, '2026-03'), exported(owner, '2026-04')]);
});

test('the sales journal lists invoices, stornos, cancelled numbers and till sales by rate', async () => {
  const rows = await march.journal(/vanzari/);
  expect(rows.slice(0, 3)).toMatchObject([
    { Data: new Date('2026-03-10'), Partener: '=1+1', 'Bază 21%': 180, 'TVA 11%': 22 },
    { Document: 'Storno', 'Bază 11%': -100, Total: -111, Observații: 'Stornează GOR 0001' },
    { Număr: 'GOR 0003', Total: 0, Observații: 'Anulată' },
  ]);
  expect(rows.slice(3, -1).sort((a, b) => b.Total - a.Total)).toMatchObject([
    { Document: 'Raport Z', 'Bază 11%': 1000, 'TVA 11%': 110 },
    { 'TVA cote mixte': 32, Observații: 'De introdus manual în SAGA' },
  ]);
  expect(march.byHandCount).toBe(1);
});

test('the purchase journal splits an e-Factura by its rates, and shows the deductible VAT', async () => {
  expect(await march.journal(/cumparari/)).toMatchObject([
    { Număr: 'CHB 77', 'TVA 21%': 21, 'TVA 11%': 11, 'TVA deductibilă': 32 },
    { Document: 'Bon fiscal', 'TVA 21%': 21.01, 'TVA deductibilă': 10.51 },
    { Data: 'Total', Total: 353.06 },
  ]);
});

test('the journals add up to the ledger, also when a locked month is corrected later', async () => {
  const totals = await storedTotalsOf(owner);
  const totalOf = async (month, pattern) => (await month.journal(pattern)).at(-1);
  expect(await totalOf(march, /vanzari/)).toMatchObject({
    'Total bază': totals['2026-03'].income / 100,
    'Total TVA': totals['2026-03'].vat_out / 100,
  });
  expect((await totalOf(march, /cumparari/))['TVA deductibilă']).toBe(
    totals['2026-03'].vat_in / 100,
  );
  expect(await totalOf(april, /cumparari/)).toMatchObject({
    Total: -121.06,
    'TVA deductibilă': totals['2026-04'].vat_in / 100,
  });
});

test('the archive holds the XML of each standing invoice, and the received files', () => {
  expect(march.names.filter(name => name.startsWith('e-Factura'))).toEqual([
    'e-Factura/emise/GOR-0001.xml',
    'e-Factura/emise/GOR-0002.xml',
    expect.stringMatching(/^e-Factura\/primite\/cherestea-barsa-srl-chb-77-\w+\.xml$/),
  ]);
});

test('SAGA gets the papers whose rates are known', () => {
  const line = 'Factura/Detalii/Continut/Linie';
  expect(march.saga(/F_\d+_1_31.03.2026/, 'Factura/Antet/FacturaNumar')).toEqual([
    'GOR 0001',
    'GOR 0002',
    'Z20260310',
  ]);
  expect(march.saga(/F_\d+_1_/, `${line}/Pret`)).toEqual(['90', '100', '100', '1000.00']);
  expect(march.saga(/F_\d+_2_/, `${line}/ProcTVA`)).toEqual(['21', '11', '21']);
  expect(march.saga(/F_\d+_2_/, `${line}/TipDeducere`)).toEqual(['N50']);
});

test('SAGA gets the money of the month, without a mistake that was reversed in it', () => {
  expect(march.saga(/SAGA\/I_/, 'Linie/Suma').sort()).toEqual([
    '20.00',
    '232.00',
    '400.00',
    '710.00',
  ]);
  expect(march.saga(/SAGA\/P_/, 'Linie/Cont')).toEqual(['5311']);
  expect(april.saga(/SAGA\/P_/, 'Linie/Suma')).toEqual(['32.00', '-121.06']);
});

test('a month with nothing in it says so', async () => {
  await expect(exported(owner, '2026-05')).rejects.toThrow('exports.emptyMonth');
});

test('a Z report and a purchase with two rates reach the journals and SAGA by rate', async () => {
  const grocer = (await anOwner()).on('2026-03-10');
  const rates = [
    { rate: 21, gross: 121_00, vat: 21_00 },
    { rate: 11, gross: 111_00, vat: 11_00 },
  ];
  await aBookEvent(grocer, 'tillSales', 232_00, { vat: 32_00, rates });
  await aPurchase(grocer, { gross: 232_00, vat: 32_00, rates });

  const { journal, saga, byHandCount } = await exported(grocer, '2026-03');

  expect((await journal(/vanzari/))[0]).toMatchObject({ 'TVA 21%': 21, 'Bază 11%': 100 });
  expect(saga(/F_\d+_2_/, 'Factura/Detalii/Continut/Linie/ProcTVA')).toEqual(['21', '11']);
  expect(byHandCount).toBe(0);
});
