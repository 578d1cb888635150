import { aBookEvent, aPurchase, figuresOf, reverseEvent } from '../../support/books';
import { anAccountantAndClient } from '../../support/people';

async function inMarch() {
  const { accountant, client } = await anAccountantAndClient();
  return { accountant: accountant.on('2026-03-10'), client: client.on('2026-03-10') };
}

const lock = (actor, through) => actor.call('books', 'lock', { through });

test('only the accountant locks the books', async () => {
  const { client } = await inMarch();
  await expect(lock(client, '2026-01-31')).rejects.toThrow('common.accountantOnly');
});

test('the books are locked only for days that have passed', async () => {
  const { accountant } = await inMarch();
  await expect(lock(accountant, '2026-03-10')).rejects.toThrow('books.lockNotPast');
});

test('nothing is booked on a locked day until it is unlocked', async () => {
  const { accountant, client } = await inMarch();
  await lock(accountant, '2026-01-31');
  await expect(aPurchase(client, { date: '2026-01-31' })).rejects.toThrow('common.booksLocked');
  await lock(accountant, null);
  await aPurchase(client, { date: '2026-01-31' });
  expect(await figuresOf(client, '2026-01')).toMatchObject({ expenses: 50_00 });
});

test('a mistake in a locked month is reversed today, and that month stays as it was filed', async () => {
  const { accountant, client } = await inMarch();
  const fee = await aBookEvent(client, 'feePaid', 15_00, { date: '2026-01-20' });
  await lock(accountant, '2026-01-31');
  await reverseEvent(client, fee);
  expect(await figuresOf(client, '2026-01')).toMatchObject({ expenses: 15_00, bank: -15_00 });
  expect(await figuresOf(client, '2026-03')).toMatchObject({ expenses: -15_00, bank: 0 });
});
