import { suggestFor, tillReceipt } from './papers';

const purchaseOf = (parts, source?) => suggestFor(tillReceipt(parts), source).purchase;

test('a till receipt gives every field of its purchase', () => {
  expect(purchaseOf({})).toEqual({
    supplierName: 'MOLIDUL ALB S.R.L.',
    fiscalCode: '31415920',
    number: '0031',
    date: '2026-11-03',
    vat: 1050,
    gross: 6050,
  });
});

test.each([
  ['misread labels', ['T0TAL LEI 60.50', 'TOTAL TUA A - 21% 10.50', 'TOTAL TUA B0N 10.50']],
  ['misread amounts', ['T O T A L 6O,5O', 'TOTAL IVA 10 ,50']],
  ['amounts under their labels', ['TOTAL', '60,50', 'TOTAL TVA', '10,50']],
  ['amounts over their labels', ['60,50', 'TOTAL', '10,50', 'TOTAL TVA']],
  ['a discount', ['SUBTOTAL 70,00', 'TOTAL REDUCERE 9,50', 'TOTAL 60,50', 'TVA A 21,00% 10,50']],
  [
    'a misread total but a clear payment',
    ['SUBTOTAL 60,50', 'TOTAL 60,58', 'CARD 60,50', 'TOTAL TVA 10,50'],
  ],
])('totals are read with %s', (_, totals) => {
  expect(purchaseOf({ totals })).toMatchObject({ vat: 1050, gross: 6050 });
});

test('a bottle deposit adds to the total but not to the VAT', () => {
  const totals = [
    'TOTAL 74,60',
    'CARD 74,60',
    'TOTAL TVA 11,60',
    'TVA A 21% 10,50',
    'TVA B 11% 1,10',
    'EXCEPTATE TVA E 3,00',
  ];

  expect(purchaseOf({ totals })).toMatchObject({ vat: 1160, gross: 7460 });
});

test('a VAT that fits no rate stays empty', () => {
  expect(purchaseOf({ totals: ['TOTAL 60,50', 'CARD 60,50', 'TOTAL TVA 10,30'] })).toMatchObject({
    vat: null,
    gross: 6050,
  });
});

test.each([
  ['nothing confirms it', ['TOTAL 80,50', 'TOTAL TVA 10,50']],
  ['the payment differs by a few bani', ['TOTAL 60,58', 'CARD 60,50', 'TOTAL TVA 10,50']],
])('the total stays empty when %s', (_, totals) => {
  expect(purchaseOf({ totals }).gross).toBeNull();
});

test.each([
  ['2026-11-03', ['DATA:03/11/20260RA:16-09-25']],
  ['2026-11-03', ['03-11-202609:15']],
  [null, ['DATA:3/11/2026']],
  ['2026-11-03', ['ID UNIC: 40001234562026110309150001200031', 'DATA:0//2026']],
  [null, ['ID UNIC: 40001234562026110309150001200031', 'DATA:08/11/2026']],
])('the date is %s in %j', (date, foot) => {
  expect(purchaseOf({ foot }).date).toBe(date);
});

test("a customer's code is never the supplier's", () => {
  expect(purchaseOf({ supplier: ['CIF CLIENT: RO1234565'] }).fiscalCode).toBeNull();
});

test("the prose engine is not trusted with a till's digits", () => {
  expect(purchaseOf({}, 'prose')).toMatchObject({
    fiscalCode: '31415920',
    date: null,
    gross: null,
  });
});

test("an item that fits one rate's VAT is not taken for an illegible total", () => {
  const totals = ['PAINE', '11,10 B', 'TOTAL 7l,6', 'TVA A 21% 10,50', 'TVA B 11% 1,10'];

  expect(purchaseOf({ totals }).gross).toBeNull();
});
