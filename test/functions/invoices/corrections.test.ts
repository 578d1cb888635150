import { collectionTotalsOf } from '../../../functions/src/receipts/collection';
import { pruneSettledDueDates } from '../../../functions/src/receipts/prune';
import { allOpen } from '../../../src/domain/receipts/collection';
import { figuresOf } from '../../support/books';
import { anInvoice, aProforma, aStorno, pay, reread, slotsOf } from '../../support/invoices';
import { anOwner } from '../../support/people';

const NOTHING = { income: 0, vat: 0, receivables: 0, payable: 0, bank: 0 };

let owner;
let invoice;

beforeEach(async () => {
  owner = (await anOwner()).on('2026-03-10');
  invoice = await anInvoice(owner);
});

const cancel = ({ id }) => owner.call('invoices', 'cancel', { invoiceId: id });
const reverse = (slot, user = owner) =>
  user.call('receipts', 'reverse', { invoiceId: invoice.id, slot });
const refund = amount =>
  owner.call('receipts', 'refund', {
    invoiceId: invoice.id,
    amount,
    date: '2026-03-10',
    method: 'bank',
  });

test('a cancelled invoice keeps its number and leaves every figure', async () => {
  await cancel(invoice);
  expect(await figuresOf(owner)).toMatchObject(NOTHING);
  expect((await anInvoice(owner)).number).toBe(2);
});

test('an invoice marked as sent cannot be cancelled', async () => {
  await owner.call('invoices', 'markSent', { invoiceId: invoice.id });
  await expect(cancel(invoice)).rejects.toThrow('invoices.alreadySent');
});

test('an invoice with a receipt can be cancelled only once that is reversed', async () => {
  await pay(owner, invoice, { amount: 100_00 });
  await expect(cancel(invoice)).rejects.toThrow('invoices.hasReceipts');
  await reverse(1);
  await cancel(invoice);
  expect(await figuresOf(owner)).toMatchObject(NOTHING);
});

test('a mistaken receipt is reversed on its own day, and both stay in the trail', async () => {
  await pay(owner, invoice, { amount: 200_00 });
  await reverse(1, owner.on('2026-04-02'));
  await pay(owner, invoice, { amount: 20_00 });

  expect(await slotsOf(owner, invoice)).toMatchObject([
    { kind: 'payment', amount: 200_00, isReversed: true },
    { kind: 'reversal', amount: -200_00, date: '2026-03-10' },
    { kind: 'payment', amount: 20_00, settledTotal: 20_00 },
  ]);
  expect(await figuresOf(owner)).toMatchObject({ bank: 20_00, receivables: 218_00 });
});

test('neither a reversed receipt nor its reversal can be reversed', async () => {
  await pay(owner, invoice);
  await reverse(1);
  await expect(reverse(1)).rejects.toThrow('receipts.notReversible');
  await expect(reverse(2)).rejects.toThrow('receipts.notReversible');
});

test('a storno first settles what is open, and the rest is owed to the customer', async () => {
  await pay(owner, invoice, { amount: 100_00 });
  expect(await aStorno(owner, invoice)).toMatchObject({ number: 2, grossTotal: -238_00 });
  expect(await figuresOf(owner)).toMatchObject({ ...NOTHING, bank: 100_00, payable: 100_00 });
});

test('what is owed can be refunded, and no more', async () => {
  await pay(owner, invoice, { amount: 100_00 });
  await aStorno(owner, invoice);
  await expect(refund(100_01)).rejects.toThrow('receipts.refundTooLarge');
  await refund(100_00);
  expect(await figuresOf(owner)).toMatchObject(NOTHING);
});

test('after a partial storno, only the rest can be paid or credited', async () => {
  await aStorno(owner, invoice, ['1']);
  await expect(pay(owner, invoice, { amount: 119_01 })).rejects.toThrow('receipts.overpayment');
  await expect(aStorno(owner, invoice, ['2'])).rejects.toThrow('invoices.stornoTooLarge');
});

test('reversing the receipt of a credited invoice leaves nobody owing', async () => {
  await pay(owner, invoice, { amount: 100_00 });
  await aStorno(owner, invoice);
  await reverse(1);
  expect(await figuresOf(owner)).toMatchObject(NOTHING);
});

test('a proforma whose invoice is cancelled can be converted again', async () => {
  const { id: invoiceId } = await aProforma(owner);
  const convert = () => owner.call('invoices', 'convert', { invoiceId, series: 'GOR' });
  await cancel(await convert());
  expect((await convert()).fullNumber).toBe('GOR 0003');
});

test('cancelling a storno restores its original', async () => {
  await pay(owner, invoice, { amount: 100_00 });
  const before = await figuresOf(owner);
  await cancel(await aStorno(owner, invoice));

  expect(await figuresOf(owner)).toEqual(before);
  expect(await reread(owner, invoice)).toMatchObject({
    status: 'partially_paid',
    creditedLines: [{ qty: '0', net: 0, vat: 0 }],
  });
});

test('the running sums of the receipts report follow every correction', async () => {
  await cancel(await anInvoice(owner));
  await pay(owner, await anInvoice(owner), { amount: 38_00, method: 'cash' });
  await pay(owner, invoice);
  await aStorno(owner, invoice, ['1']);
  await refund(19_00);

  const totals = (await collectionTotalsOf(owner.companyId).get()).data();
  expect(allOpen(totals)).toEqual({ count: 1, amount: 200_00 });
  expect(totals.collected).toEqual({ '2026-03': { cash: 38_00, bank: 219_00 } });
});

test('the nightly job keeps only the due dates that have something open', async () => {
  await anInvoice(owner, { dueDate: '2026-04-30' });
  await pay(owner, invoice);
  await pruneSettledDueDates();

  expect((await collectionTotalsOf(owner.companyId).get()).get('openByDueDate')).toEqual({
    '2026-04-30': { count: 1, amount: 238_00 },
  });
});
