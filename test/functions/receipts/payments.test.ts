import { changeAs } from '../../../dev/changes';
import { companies } from '../../../functions/src/core/firestore';
import { invoicesOf } from '../../../functions/src/invoices/records';
import { bookSlot, sweepPayments } from '../../../functions/src/receipts/book';
import { readSettlement, receiptsOf } from '../../../functions/src/receipts/records';
import { recordBankPayment } from '../../../functions/src/receipts/settle';
import { recordPayment } from '../../../src/api/receipts';
import { newId } from '../../../src/domain/identifiers/ids';
import { nextSlot } from '../../../src/domain/receipts/slots';
import { figuresOf } from '../../support/books';
import { aClientOf } from '../../support/clients';
import { anInvoice, pay, reread, slotsOf } from '../../support/invoices';
import { anOwner } from '../../support/people';

const date = '2026-03-10';

let owner;
let invoice;

beforeEach(async () => {
  owner = (await anOwner()).on(date);
  invoice = await anInvoice(owner);
});

const aPayment = details => ({
  amount: 100_00,
  date,
  method: 'bank',
  requestId: newId(),
  authorId: owner.userId,
  ...details,
});
const payFrom = (phone, details) =>
  recordPayment(phone, owner.companyId, invoice, aPayment(details));

/** Waits for the trigger. */
function untilPaid(amount) {
  return new Promise(resolve => {
    const stop = invoicesOf(owner.companyId)
      .doc(invoice.id)
      .onSnapshot(snapshot => {
        if (snapshot.get('paidTotal') === amount) {
          resolve(stop());
        }
      });
  });
}

/** The trigger passes over a slot that is created as booked. */
async function aPaymentThatTheTriggerMissed() {
  const slot = nextSlot({ invoice, slots: [] }, aPayment({ kind: 'payment' }));
  const document = receiptsOf(owner.companyId).doc(slot.id);
  await document.create({ ...slot, bookedAt: 0 });
  await document.update({ bookedAt: null });
  return slot;
}

test('ten phones that pay one invoice at once cannot overpay it', async () => {
  const phones = await Promise.all(Array.from({ length: 10 }, () => aClientOf(owner)));
  const outcomes = await Promise.all(
    phones.map(phone =>
      payFrom(phone, { amount: 70_00 }).then(
        () => 'paid',
        ({ code }) => code,
      ),
    ),
  );

  expect(outcomes.sort()).toEqual([
    ...Array(3).fill('paid'),
    ...Array(7).fill('receipts.overpayment'),
  ]);
  await untilPaid(210_00);
  expect(await figuresOf(owner)).toMatchObject({ bank: 210_00, receivables: 28_00 });
});

test('a payment that is sent again after a lost reply is recorded once', async () => {
  const phone = await aClientOf(owner);
  await payFrom(phone, { requestId: 'tap' });
  await payFrom(phone, { requestId: 'tap' });
  await expect(payFrom(phone, { requestId: 'tap', amount: 5_00 })).rejects.toThrow('alreadySaved');
  expect(await slotsOf(owner, invoice)).toHaveLength(1);
});

test('of a payment and a cancellation at once, exactly one goes through', async () => {
  const phone = await aClientOf(owner);
  const outcomes = await Promise.allSettled([
    payFrom(phone),
    owner.call('invoices', 'cancel', { invoiceId: invoice.id }),
  ]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a payment that is not booked yet already stops a cancellation', async () => {
  await aPaymentThatTheTriggerMissed();
  await expect(owner.call('invoices', 'cancel', { invoiceId: invoice.id })).rejects.toThrow(
    'invoices.hasReceipts',
  );
});

test('the sweep books what the trigger missed, and a late trigger adds nothing', async () => {
  const { id } = await aPaymentThatTheTriggerMissed();
  await sweepPayments(Date.now());
  expect((await reread(owner, invoice)).paidTotal).toBe(100_00);
  await bookSlot(owner.companyId, id, Date.now());
  expect(await figuresOf(owner)).toMatchObject({ bank: 100_00, receivables: 138_00 });
});

test('a payment whose day was locked before its booking goes on the first open day', async () => {
  await companies.doc(owner.companyId).update({ lockedThrough: '2026-03-31' });
  const { id } = await aPaymentThatTheTriggerMissed();
  await bookSlot(owner.companyId, id, Date.now());
  expect((await figuresOf(owner, '2026-03')).bank).toBe(0);
  expect((await figuresOf(owner, '2026-04')).bank).toBe(100_00);
});

test('each cash payment gets the next chitanță, whose dates never run backwards', async () => {
  await pay(owner.on('2026-03-12'), invoice, { amount: 1_00, method: 'cash' });
  await pay(owner.on('2026-03-12'), invoice, { amount: 1_00, method: 'bank' });
  await pay(owner.on('2026-03-12'), invoice, { amount: 1_00, method: 'cash', date });
  expect((await slotsOf(owner, invoice)).map(slot => slot.cashReceipt)).toEqual([
    { series: 'CH', number: 1, date: '2026-03-12' },
    null,
    { series: 'CH', number: 2, date: '2026-03-12' },
  ]);
});

test('a new series of cash receipts takes over from the one in use', async () => {
  await pay(owner, invoice, { amount: 1_00, method: 'cash' });
  const series = { name: 'NOU', kind: 'cashReceipt', nextNumber: 57, replaces: null };
  await owner.call('companies', 'saveSeries', series);
  await pay(owner, invoice, { amount: 1_00, method: 'cash' });
  await pay(owner, invoice, { amount: 1_00, method: 'cash' });
  expect((await slotsOf(owner, invoice)).map(slot => slot.cashReceipt)).toMatchObject([
    { series: 'CH', number: 1 },
    { series: 'NOU', number: 57 },
    { series: 'NOU', number: 58 },
  ]);
});

test('one transaction settles several invoices, and one of them twice', async () => {
  const other = await anInvoice(owner);
  await changeAs(owner, async change => {
    const [first, second] = await Promise.all(
      [invoice, other].map(({ id }) => readSettlement(change, id)),
    );
    const partlyPaid = recordBankPayment(change, first, { amount: 100_00, date, requestId: 'a' });
    recordBankPayment(change, partlyPaid, { amount: 138_00, date, requestId: 'b' });
    recordBankPayment(change, second, { amount: 38_00, date, requestId: 'b' });
  });

  expect((await reread(owner, invoice)).status).toBe('paid');
  expect(await figuresOf(owner)).toMatchObject({ bank: 276_00, receivables: 200_00 });
});
