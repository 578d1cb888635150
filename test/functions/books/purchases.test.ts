import { companyCollection } from '../../../functions/src/core/firestore';
import { aPurchase, figuresOf, payPurchase, storedPurchase } from '../../support/books';
import { anOwner } from '../../support/people';

const inMarch = async details => (await anOwner(details)).on('2026-03-10');

const reverse = (owner, { id }) =>
  owner.call('books', 'reversePurchase', { purchaseId: id, reason: 'Sumă greșită' });

async function aDocumentId({ companyId }) {
  return (await companyCollection(companyId, 'documents').add({ status: 'ready' })).id;
}

test('an expense of January that is paid in February counts once, in January', async () => {
  const owner = await inMarch();
  const purchase = await aPurchase(owner, { date: '2026-01-20' });
  await payPurchase(owner, purchase, 59_50, { date: '2026-02-05' });
  expect(await figuresOf(owner, '2026-01')).toMatchObject({ expenses: 50_00, vat: 9_50, bank: 0 });
  expect(await figuresOf(owner, '2026-02')).toMatchObject({
    expenses: 0,
    bank: -59_50,
    payable: 0,
  });
});

test('a purchase costs a company that is not a VAT payer its gross', async () => {
  const owner = await inMarch({ vatPayer: false });
  await aPurchase(owner, { paidFrom: 'cash' });
  expect(await figuresOf(owner)).toMatchObject({ expenses: 59_50, vat: 0, cash: -59_50 });
});

test('a purchase can be paid in parts, but not beyond its total', async () => {
  const owner = await inMarch();
  const purchase = await aPurchase(owner);
  await payPurchase(owner, purchase, 20_00);
  await expect(payPurchase(owner, purchase, 39_51)).rejects.toThrow(/books.overpaid.*39,50\slei/);
  await payPurchase(owner, purchase, 39_50);
  expect(await storedPurchase(owner, purchase)).toMatchObject({ status: 'paid' });
});

test('a reversed payment stays on the purchase, which is open again', async () => {
  const owner = await inMarch();
  const purchase = await aPurchase(owner, { paidFrom: 'bank' });
  await owner.call('books', 'reversePayment', {
    purchaseId: purchase.id,
    paymentNumber: 1,
    reason: '',
  });
  expect(await storedPurchase(owner, purchase)).toMatchObject({
    status: 'open',
    payments: [{ amount: 59_50, reversal: { userId: owner.userId } }],
  });
  expect(await figuresOf(owner)).toMatchObject({ bank: 0, payable: 59_50 });
});

test('a purchase is reversed with its payments, and can then be neither paid nor reversed', async () => {
  const owner = await inMarch();
  const before = await figuresOf(owner);
  const purchase = await aPurchase(owner);
  await payPurchase(owner, purchase, 20_00);
  await reverse(owner, purchase);
  await expect(reverse(owner, purchase)).rejects.toThrow('books.alreadyReversed');
  await expect(payPurchase(owner, purchase, 1)).rejects.toThrow('books.alreadyReversed');
  expect(await figuresOf(owner)).toEqual(before);
});

test('a supplier’s invoice cannot be booked twice, however spelled, until it is reversed', async () => {
  const owner = await inMarch();
  const first = await aPurchase(owner, { fiscalCode: '18547290', number: 'FCT 0012' });
  const respelled = { fiscalCode: 'ro 18 547 290', number: 'fct-12' };
  await expect(aPurchase(owner, respelled)).rejects.toThrow('books.alreadyBooked');
  await reverse(owner, first);
  expect(await aPurchase(owner, respelled)).toMatchObject({ status: 'open' });
});

test('of two phones that book one invoice at once, one succeeds', async () => {
  const owner = await inMarch();
  await Promise.allSettled([1, 2].map(() => aPurchase(owner, { number: 'FCT 12' })));
  expect(await figuresOf(owner)).toMatchObject({ expenses: 50_00 });
});

test('a document cannot be booked twice until its purchase is reversed', async () => {
  const owner = await inMarch();
  const documentId = await aDocumentId(owner);
  const first = await aPurchase(owner, { documentId });
  await expect(aPurchase(owner, { documentId })).rejects.toThrow('books.documentBooked');
  await reverse(owner, first);
  expect(await aPurchase(owner, { documentId })).toMatchObject({ documentId });
});

test('another company’s document or purchase is not found', async () => {
  const [owner, other] = await Promise.all([inMarch(), inMarch()]);
  await expect(aPurchase(owner, { documentId: await aDocumentId(other) })).rejects.toThrow(
    'common.notFound',
  );
  await expect(payPurchase(owner, await aPurchase(other), 1)).rejects.toThrow('common.notFound');
});

test('a purchase cannot be dated tomorrow', async () => {
  await expect(aPurchase(await inMarch(), { date: '2026-03-11' })).rejects.toThrow(
    'common.futureDate',
  );
});
