import { auditOf } from '../../../functions/src/core/once';
import { figuresOf } from '../../support/books';
import { anOwner } from '../../support/people';

const recordFee = (owner, details) =>
  owner.call('books', 'recordEvent', {
    requestId: 'request',
    event: { kind: 'feePaid', date: '2026-03-10', amount: 15_00, account: 'bank', ...details },
  });

test('a request that is sent again, even at once, is booked once and gets the same reply', async () => {
  const owner = await anOwner();
  const [first, second] = await Promise.all([recordFee(owner), recordFee(owner)]);
  expect([second, await recordFee(owner)]).toEqual([first, first]);
  expect(await figuresOf(owner)).toMatchObject({ bank: -15_00 });
});

test('a repeat with other details is refused', async () => {
  const owner = await anOwner();
  await recordFee(owner);
  await expect(recordFee(owner, { amount: 16_00 })).rejects.toThrow('common.alreadySaved');
  expect(await figuresOf(owner)).toMatchObject({ bank: -15_00 });
});

test('a refused request can be corrected and sent under the same id', async () => {
  const owner = await anOwner();
  await expect(recordFee(owner, { date: '2099-01-01' })).rejects.toThrow('common.futureDate');
  await recordFee(owner);
  expect(await figuresOf(owner)).toMatchObject({ bank: -15_00 });
});

test('a change leaves an audit line that says who did what, and when', async () => {
  const owner = (await anOwner()).on('2026-03-12');
  const { id } = await recordFee(owner);
  expect((await auditOf(owner.companyId).doc('request').get()).data()).toMatchObject({
    userId: owner.userId,
    action: 'books.recordEvent',
    subject: { type: 'bookEvent', id },
    at: owner.now(),
  });
});
