import { eventSchema } from '../../../src/domain/books/event';
import { eventPostings } from '../../../src/domain/books/eventPostings';
import { purchaseAsTyped } from '../../../src/domain/books/prefill';
import { purchasePosting } from '../../../src/domain/books/purchase';
import { typedPurchaseSchema } from '../../../src/domain/books/purchaseSchemas';
import { isSamePaper } from '../../../src/domain/books/samePaper';
import { parseOrRefuse } from '../../../src/domain/errors/validation';

const anEvent = details => ({ date: '2026-03-10', amount: 121, account: 'bank', ...details });

const typedPurchase = typed => ({
  ...purchaseAsTyped(
    { supplierName: 'Bârsa SRL', date: '2026-03-10', gross: 121_00, vat: 21_00 },
    true,
  ),
  ...typed,
});

const aPaper = details => ({
  fiscalCode: '18547290',
  number: 'FCT 0012',
  date: '2026-03-10',
  isTillReceipt: false,
  ...details,
});

test.each([
  [
    'tillSales',
    { account: 'cash', vat: 21, byCard: 80 },
    { income: 100, vat_out: 21, cash: 41, bank: 80 },
  ],
  ['otherIncome', { vat: 21 }, { income: 100, vat_out: 21, bank: 121 }],
  ['stockUsed', { account: 'stock' }, { stock: -121, expense: 121 }],
  ['feePaid', {}, { expense: 121, bank: -121 }],
  ['taxPaid', { account: 'cash' }, { expense: 121, cash: -121 }],
  ['sickPayRefunded', {}, { bank: 121, payable: 121 }],
  ['vatPaid', {}, { bank: -121, vat_out: -121 }],
  ['vatRefunded', {}, { bank: 121, vat_in: -121 }],
  ['cashDeposited', {}, { cash: -121, bank: 121 }],
  ['cashWithdrawn', {}, { cash: 121, bank: -121 }],
  ['fundingIn', {}, { bank: 121 }],
  ['fundingOut', {}, { bank: -121 }],
  ['openingBalance', { account: 'stock' }, { stock: 121 }],
  ['openingBalance', { amount: -121 }, { bank: -121 }],
  ['oldDebtPaid', {}, { bank: -121, payable: -121 }],
])('%s with %j moves %j', (kind, details, movements) => {
  const event = { ...eventSchema.parse(anEvent({ kind, ...details })), costDate: null };
  expect(eventPostings(event, null).map(posting => posting.movements)).toEqual([movements]);
});

test.each([
  [{ kind: 'feePaid', amount: 0 }, 'common.notPositive'],
  [{ kind: 'openingBalance', account: 'cash', amount: -1 }, 'common.notPositive'],
  [{ kind: 'openingBalance', account: 'receivable' }, 'common.invalidValue'],
  [{ kind: 'feePaid', account: 'stock' }, 'common.invalidValue'],
  [{ kind: 'feePaid', vat: 21 }, 'common.invalidValue'],
  [{ kind: 'otherIncome', vat: 122 }, 'books.vatOutsideTotal'],
  [{ kind: 'tillSales', account: 'cash', byCard: 122 }, 'books.cardOverTotal'],
  [{ kind: 'wagesPaid' }, 'common.required'],
  [{ kind: 'wagesPaid', wageMonth: '2026-04' }, 'books.futureMonth'],
])('the event %j is refused with %s', (details, code) => {
  expect(() => parseOrRefuse(eventSchema, anEvent(details))).toThrow(code);
});

test.each([
  [{}, { expense: 100_00, vat_in: 21_00, payable: 121_00 }],
  [{ kind: 'merchandise' }, { stock: 100_00, vat_in: 21_00, payable: 121_00 }],
  [
    { vat: '21,01', deductiblePercent: 50 },
    { expense: 110_49, vat_in: 10_51, payable: 121_00 },
  ],
  [
    { gross: '-1.210,00', vat: '-210' },
    { expense: -1000_00, vat_in: -210_00, payable: -1210_00 },
  ],
])('a purchase typed as %j moves %j', (typed, movements) => {
  expect(purchasePosting(typedPurchaseSchema.parse(typedPurchase(typed))).movements).toEqual(
    movements,
  );
});

test.each([
  [{ gross: '0', vat: '0' }, 'books.zeroTotal'],
  [{ gross: '1.250' }, 'common.ambiguousNumber'],
  [{ vat: '' }, 'common.required'],
  [{ vat: '122' }, 'books.vatOutsideTotal'],
  [{ gross: '-121' }, 'books.vatOutsideTotal'],
  [{ dueDate: '2026-03-09' }, 'books.dueBeforeDate'],
])('a purchase typed as %j is refused with %s', (typed, code) => {
  expect(() => parseOrRefuse(typedPurchaseSchema, typedPurchase(typed))).toThrow(code);
});

test('what a scan could not read stays empty in the form', () => {
  const scanned = { supplierName: 'Bârsa SRL', date: null, vat: null, gross: 121_00 };
  expect(purchaseAsTyped(scanned, true)).toMatchObject({ date: '', vat: '', gross: '121,00' });
});

test.each([
  ['FCT 0012', 'fct-12', true],
  ['FCT 0012', 'Seria FCT nr. 12', true],
  ['FCT 0012', 'FCT0012', true],
  ['F 2026-0012', 'F20260012', true],
  ['F 2026-0012', 'F 2026/12', true],
  ['FCT 0012', 'FCT 120', false],
  ['FCT 102', 'FCT 12', false],
  ['FCT 0012', 'AVZ 0012', false],
  ['', '', false],
])('"%s" and "%s" are one invoice: %s', (one, other, isSame) => {
  expect(isSamePaper(aPaper({ number: one }), aPaper({ number: other }))).toBe(isSame);
});

test('two suppliers may use the same number', () => {
  expect(isSamePaper(aPaper(), aPaper({ fiscalCode: '14399840' }))).toBe(false);
});

test.each([
  [false, '2026-03-11', true],
  [true, '2026-03-10', true],
  [true, '2026-03-11', false],
])(
  'a number of 10 March (till receipt: %s) seen again on %s is the same paper: %s',
  (isTillReceipt, date, isSame) => {
    expect(isSamePaper(aPaper({ isTillReceipt }), aPaper({ isTillReceipt, date }))).toBe(isSame);
  },
);
