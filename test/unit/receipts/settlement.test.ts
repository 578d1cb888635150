import { addDays } from '../../../src/domain/dates/days';
import { parseOrRefuse } from '../../../src/domain/errors/validation';
import { findCeilingBreach } from '../../../src/domain/receipts/cashCeiling';
import { collectedIn, openByAge } from '../../../src/domain/receipts/collection';
import { refuseUnfitPayment, withSlotBooked } from '../../../src/domain/receipts/slots';
import { typedPaymentSchema } from '../../../src/domain/receipts/typedPayment';
import { periodAround } from '../../../src/domain/reports/periods';
import { aLine, anInvoiceRecord } from '../../support/invoiceRecords';

const date = '2027-01-15';
const cash = (amount, details = {}) => ({
  kind: 'payment',
  method: 'cash',
  date,
  amount,
  ...details,
});
const storno = amount => ({ kind: 'storno', method: null, date, amount });

test('receipts of 10.40 and 72.90 pay an invoice of 83.30', () => {
  const invoice = anInvoiceRecord({ lines: [aLine({ qty: '1', unitPrice: '70' })] });
  refuseUnfitPayment({ invoice, slots: [cash(10_40)] }, cash(72_90));
  expect([cash(10_40), cash(72_90)].reduce(withSlotBooked, invoice).status).toBe('paid');
});

test.each([
  ['a part is paid', [cash(100_00)], 'partially_paid', 138_00, 0],
  ['a payment is reversed', [cash(200_00), cash(-200_00)], 'issued', 238_00, 0],
  ['half is credited', [storno(119_00)], 'issued', 119_00, 0],
  ['half is credited and half paid', [storno(119_00), cash(119_00)], 'paid', 0, 0],
  ['a part is paid and all credited', [cash(100_00), storno(238_00)], 'credited', 0, 100_00],
  [
    'a storno is booked before an earlier payment',
    [storno(238_00), cash(100_00)],
    'credited',
    0,
    100_00,
  ],
])('when %s, the status and the debts follow', (_, slots, status, balance, refundDue) => {
  expect(slots.reduce(withSlotBooked, anInvoiceRecord())).toMatchObject({
    status,
    balance,
    refundDue,
  });
});

test.each([
  [{ amount: '138,01' }, 'receipts.overpayment'],
  [{ amount: '0' }, 'common.notPositive'],
  [{ amount: '1.250' }, 'common.ambiguousNumber'],
  [{ date: '2027-01-11' }, 'receipts.beforeInvoice'],
])('with 100.00 of 238.00 paid, the form refuses %j', (typed, code) => {
  const settlement = { invoice: anInvoiceRecord(), slots: [cash(100_00)] };
  const schema = typedPaymentSchema(payment => refuseUnfitPayment(settlement, payment));
  expect(() => parseOrRefuse(schema, cash('10', typed))).toThrow(code);
});

test.each([
  ['5,000 from a business', cash(5000_00), {}, undefined],
  ['5,000.01 from a business', cash(5000_01), {}, 'day'],
  ['9,000 by bank', cash(9000_00, { method: 'bank' }), {}, undefined],
  ['10,000 from a person', cash(10_000_00), { buyer: { fiscalCode: null } }, undefined],
  ['a second 3,000 on one day', cash(3000_00), { sameDay: [cash(3000_00)] }, 'day'],
  ['a second 3,000 on one invoice', cash(3000_00), { slots: [cash(3000_00)] }, 'invoice'],
  [
    '3,000 after a reversed 3,000',
    cash(3000_00),
    { sameDay: [cash(3000_00, { isReversed: true })] },
    undefined,
  ],
])(
  'the cash ceiling is checked for %s',
  (_, payment, { buyer, slots = [], sameDay = [] }, scope) => {
    const settlement = { invoice: anInvoiceRecord({ buyer }), slots };
    expect(findCeilingBreach(payment, settlement, sameDay)?.scope).toBe(scope);
  },
);

test.each([
  [0, 'notDue'],
  [1, 'upTo30'],
  [30, 'upTo30'],
  [31, 'upTo60'],
  [90, 'upTo90'],
  [91, 'over90'],
])('an invoice %i days past its due date is counted as %s', (days, age) => {
  const totals = { openByDueDate: { [addDays(date, -days)]: { amount: 238_00, count: 1 } } };
  expect(openByAge(totals, date).filter(({ count }) => count > 0)).toEqual([
    { age, amount: 238_00, count: 1 },
  ]);
});

test('a quarter sums what its months collected', () => {
  const collected = {
    '2026-12': { bank: 1 },
    '2027-01': { bank: 20 },
    '2027-03': { cash: 300, bank: 4000 },
  };
  expect(collectedIn({ collected }, periodAround('2027-02', 'quarter'))).toEqual({
    cash: 300,
    bank: 4020,
    total: 4320,
  });
});
