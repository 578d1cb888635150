import { suggest } from '../../../src/domain/documents/suggestion/suggest';
import { COMPANY, invoice, suggestFor } from './papers';

const purchaseOf = (parts, source?) => suggestFor(invoice(parts), source).purchase;

test('an invoice gives every field of its purchase', () => {
  expect(purchaseOf({})).toEqual({
    supplierName: 'Molidul Alb SRL',
    fiscalCode: '31415920',
    number: 'MOL 204',
    date: '2026-11-03',
    vat: 21000,
    gross: 121000,
  });
});

test.each([
  ['English separators', ['Subtotal 1,000.00', 'T.V.A. 210.00', 'Total 1,210.00']],
  ['thousands parted by a space', ['TVA 210,00', 'Total de plată 1 210,00 lei']],
  ['an unlabelled last row', ['1000.00\t210.00', 'Total 1210.00']],
  ['all three on one line', ['TOTAL FACTURĂ CURENTĂ: 1.000,00 210,00 1.210,00']],
  ['values under headings', ['Valoare\tTVA\tTotal', '1.000,00\t210,00\t1.210,00']],
  ['an earlier balance', ['TVA 210,00', 'Sold anterior 55,00', 'Total de plată 1.265,00']],
  ['an overpayment', ['TVA 210,00', 'Sold precedent -300,00', 'Total de plată 910,00']],
  [
    'the last bill summed up',
    ['Total factură anterioară 2.420,00', 'TVA 210,00', 'Total factură 1.210,00'],
  ],
  ['an equivalent in euro', ['TVA 210,00', 'Total 1.210,00', 'Echivalent total în EUR 237,25']],
  ['euro beside lei', ['TVA 41,18 Euro 210,00 lei', 'Total factură 237,25 Euro 1.210,00 lei']],
  ['whole lei', ['TVA 210 lei', 'Total de plată: 1.210 lei']],
  ['a spaced thousand in a cell', ['Semnătura\t1 000.00\t210.00', 'Total\t1 210.00']],
  ['a zero after the total', ['1000.00 1210.00 0.00', 'TOTAL PLATA 1210.00', 'TOTAL TVA 210.00']],
  ['a conversion into euro', ['TVA 210,00', 'Total de plată 1.210,00 RON', 'Total 237,25 EUR']],
])('totals are read with %s', (_, totals) => {
  expect(purchaseOf({ totals })).toMatchObject({ vat: 21000, gross: 121000 });
});

test('VAT at two rates is added up', () => {
  const totals = ['TVA 21% 126,00', 'TVA 11% 44,00', 'Total de plată 1.170,00'];

  expect(purchaseOf({ totals })).toMatchObject({ vat: 17000, gross: 117000 });
});

test('a penalty without VAT stays in the total', () => {
  const totals = [
    'Valoare fără TVA 1.000,00',
    'TVA 210,00',
    'Penalități 3,00',
    'Total factură curentă 1.213,00',
    'Sold anterior 50,00',
    'Total de plată 1.263,00',
  ];

  expect(purchaseOf({ totals })).toMatchObject({ vat: 21000, gross: 121300 });
});

test('a supplier who is no VAT payer charges none', () => {
  expect(purchaseOf({ totals: ['Neplătitor de TVA', 'Total 1.000,00'] })).toMatchObject({
    vat: 0,
    gross: 100000,
  });
});

test.each([
  ['a digit of the total is misread', ['TVA 210,00', 'Total de plată 1.270,00']],
  [
    'its last digit is misread',
    ['Total fără TVA 1.000,00', 'TVA 210,00', 'Total de plată 1.210,08'],
  ],
  ['they are in euro', ['TVA 210,00 EUR', 'Total de plată 1.210,00 EUR']],
  ["they are a credit note's", ['TVA -210,00', 'Total de plată -1.210,00']],
])('amounts stay empty when %s', (_, totals) => {
  expect(purchaseOf({ totals })).toMatchObject({ vat: null, gross: null });
});

test("a total in the file's own text needs no proof", () => {
  expect(purchaseOf({ totals: ['Cota TVA 21%', 'Total de plată 1.270,00'] }, 'file')).toMatchObject(
    {
      vat: null,
      gross: 127000,
    },
  );
});

test.each([
  ['2026-11-03', ['Data scadenței: 03.12.2026 Data emiterii: 3.11.2026']],
  ['2026-11-03', ['Contract nr. 5 din 01.02.2020', 'Data: 3 noiembrie 2026']],
  ['2026-11-03', ['Data facturii', '2026-11-03']],
  ['2026-11-03', ['Scadența\tData facturii', '03.12.2026\t03-nov-26']],
  ['2026-11-03', ['Deviz nr. 7 din 01.11.2026', 'Data (ziua, luna, anul) 03.11.2026']],
  ['2026-05-12', ['Due date: 11 June 2026', 'Issue date: 12 May 2026']],
  [null, ['Data: 31.11.2026']],
  [null, ['Perioada 01.10.2026 - 31.10.2026', 'Termen de plată 03.12.2026']],
])('the date is %s in %j', (date, lines) => {
  expect(purchaseOf({ head: ['FACTURA', ...lines] }).date).toBe(date);
});

test.each([
  ['NORD 77', ['Factură fiscală', 'NORD 77']],
  ['AB0012', ['Factura nr. AB0012 / 03.11.2026']],
  ['FX26 5512', ['FACTURA', 'Serie și număr: FX26 5512']],
  ['880', ['FACTURA', 'Nr. facturii: 880']],
  ['12/2026', ['Factura nr. 12/2026']],
  ['2026/118', ['Factura nr. 2026/118']],
  ['NORD 880', ['FACTURA', 'Seria: NORD', 'Nr. facturii: 880']],
  ['MX-4417', ['FACTURA', 'Nr. document: MX-4417']],
  [null, ['FACTURA', 'Str. Morii nr. 14']],
])('the number is %s in %j', (number, head) => {
  expect(purchaseOf({ head }).number).toBe(number);
});

test.each([
  ['31415920', ['Cod fiscal RO 31 415 920']],
  ['31415920', ['C.U.I. R0 31415920']],
  ['31415920', ['Factură fiscală 1234565', 'Cod fiscal 31415920']],
  ['31415920', ['Cod de înregistrare fiscală: 31415920']],
  ['31415920', ['CIF RO18547290\tCIF RO31415920']],
  [null, ['CIF: RO31415921', 'Transportator CIF RO1234565']],
  [null, ['IBAN RO49 AAAA 1B31 0075 9384 0000']],
])("the supplier's code is %s in %j", (fiscalCode, supplier) => {
  expect(purchaseOf({ supplier }).fiscalCode).toBe(fiscalCode);
});

test("a file's own text that never names VAT charges none", () => {
  expect(purchaseOf({ totals: ['Total de plată 1.000,00'] }, 'file').vat).toBe(0);
});

test.each([
  ['SCULE BUNE SRL', ['VANZATOR', 'Nume SCULE BUNE SRL']],
  ['SCULE BUNE SRL', ['SCULE BUNE SRU']],
  ['CABINET DE AVOCAT RUS ANA', ['CABINET DE AVOCAT RUS ANA']],
  ['RUS ANA PERSOANĂ FIZICĂ AUTORIZATĂ', ['Furnizor: RUS ANA PERSOANĂ FIZICĂ AUTORIZATĂ']],
])("the supplier's name is %s in %j", (supplierName, supplier) => {
  expect(purchaseOf({ supplier }).supplierName).toBe(supplierName);
});

test('a second reading fills the gaps of the first and spells the name', () => {
  const figures = invoice({ supplier: ['Furnizor: TamplariaNoua SRL'] }).join('\n');
  const prose = invoice({
    supplier: ['Furnizor: Tâmplăria Nouă SRL', 'CIF 31415920'],
    totals: [],
  }).join('\n');

  const { purchase } = suggest(
    [
      { text: figures, source: 'figures' },
      { text: prose, source: 'prose' },
    ],
    COMPANY,
  );

  expect(purchase).toMatchObject({
    supplierName: 'Tâmplăria Nouă SRL',
    fiscalCode: '31415920',
    gross: 121000,
  });
});

test('a sum due that adds something unknown to the total is not taken for it', () => {
  const totals = ['TVA 210,00', 'Total 1.210,00', 'Report 55,00', 'Total de plată 1.265,00'];

  expect(purchaseOf({ totals }, 'file').gross).toBeNull();
});

test('a date and a number on which the engines differ stay empty', () => {
  const figures = invoice({ head: ['FACTURA', 'Seria MOL nr. 24 din 08.11.2026'] }).join('\n');
  const prose = invoice().join('\n');

  const { purchase } = suggest(
    [
      { text: figures, source: 'figures' },
      { text: prose, source: 'prose' },
    ],
    COMPANY,
  );

  expect(purchase).toMatchObject({ date: null, number: null, gross: 121000 });
});
