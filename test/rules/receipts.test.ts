import { collection, deleteDoc, doc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { dayInBucharest } from '../../src/domain/dates/bucharest';
import { addDays } from '../../src/domain/dates/days';
import { nextSlot } from '../../src/domain/receipts/slots';
import { anInvoiceRecord } from '../support/invoiceRecords';
import { as, given, INSIDERS, isAllowed, whoMay } from '../support/rules';

const RECEIPTS = 'companies/ours/receipts';
const TODAY = dayInBucharest(Date.now());

const invoice = anInvoiceRecord({ issueDate: '2026-01-12' });
const entry = {
  kind: 'payment',
  requestId: 'tap',
  authorId: 'member',
  date: '2026-01-15',
  method: 'cash',
};
const first = nextSlot({ invoice, slots: [] }, { ...entry, amount: 100_00 });
const second = nextSlot({ invoice, slots: [first] }, { ...entry, amount: 138_00 });

const create = (db, { id, ...fields }) => setDoc(doc(db, RECEIPTS, id), fields);

beforeEach(() => given({ [`companies/ours/invoices/${invoice.id}`]: invoice }));

test('the company’s people read its receipts', async () => {
  expect(await whoMay(db => getDocs(collection(db, RECEIPTS)))).toEqual(INSIDERS);
});

test('only its author records a payment', async () => {
  expect(await whoMay(db => create(db, first))).toEqual(['member']);
});

test('an outsider cannot record a payment, even in their own name', async () => {
  expect(await isAllowed(create(as('outsider'), { ...first, authorId: 'outsider' }))).toBe(false);
});

test('nothing is paid on an invoice that is not open', async () => {
  await given({ [`companies/ours/invoices/${invoice.id}`]: { ...invoice, isOpen: false } });
  expect(await isAllowed(create(as('member'), first))).toBe(false);
});

test('nothing is paid on a locked day', async () => {
  await given({
    'companies/ours': { firmId: null, memberUserIds: ['member'], lockedThrough: first.date },
  });
  expect(await isAllowed(create(as('member'), first))).toBe(false);
});

describe('with 100.00 of 238.00 paid', () => {
  beforeEach(() => create(as('member'), first));

  test('the accountant can record the rest today', async () => {
    const payment = { ...second, authorId: 'accountant', date: TODAY };
    expect(await isAllowed(create(as('accountant'), payment))).toBe(true);
  });

  test('nobody changes or deletes the payment', async () => {
    expect(await whoMay(db => updateDoc(doc(db, RECEIPTS, first.id), { method: 'bank' }))).toEqual(
      [],
    );
    expect(await whoMay(db => deleteDoc(doc(db, RECEIPTS, first.id)))).toEqual([]);
  });

  test.each([
    ['goes a ban past the gross', { amount: 138_01, settledTotal: 238_01 }],
    ['leaves the first out of its running total', { settledTotal: 138_00 }],
    ['skips a slot', { id: `${invoice.id}-3`, slot: 3 }],
    ['poses as the first under another id', { slot: 1, settledTotal: 138_00 }],
    ['is negative', { amount: -100_00, settledTotal: 0 }],
    ['holds a fraction of a ban', { amount: 0.5, settledTotal: 100_00.5 }],
    ['poses as a storno', { kind: 'storno' }],
    ['claims to be booked', { bookedAt: 1 }],
    ['numbers its own chitanță', { cashReceipt: { series: 'CH', number: 1 } }],
    ['names another customer', { customerId: 'another' }],
    ['has an extra field', { note: '' }],
    ['is dated before the invoice', { date: '2026-01-11' }],
    ['is dated in the future', { date: addDays(TODAY, 2) }],
    ['is dated 30 February', { date: '2026-02-30' }],
  ])('a payment that %s is refused', async (_, changes) => {
    expect(await isAllowed(create(as('member'), { ...second, ...changes }))).toBe(false);
  });
});
