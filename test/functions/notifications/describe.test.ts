import { postsOf } from '../../../functions/src/feed/records';
import { bookSlot } from '../../../functions/src/receipts/book';
import { mention, postAs, storedNotifications } from '../../support/feed';
import { anInvoice, pay } from '../../support/invoices';
import { aMemberOf, anAccountantAndClient } from '../../support/people';

const listOf = user => user.call('notifications', 'describe', { count: 25 });

test('a receipt is told once, with its amount, to all but the one who recorded it', async () => {
  const { accountant, client } = await anAccountantAndClient();
  const invoice = await pay(client, await anInvoice(client), { amount: 100_00 });
  await bookSlot(client.companyId, `${invoice.id}-1`, Date.now());
  await bookSlot(client.companyId, `${invoice.id}-1`, Date.now());
  expect(await Promise.all([accountant, client].map(listOf))).toMatchObject([
    [{ companyName: 'Gorun Mobilă SRL', facts: { fullNumber: 'GOR 0001', amount: 100_00 } }],
    [],
  ]);
});

test('a removed member’s old notifications tell them nothing, and are dropped', async () => {
  const { accountant } = await anAccountantAndClient();
  const member = await aMemberOf(accountant);
  await postAs(accountant, `${mention(member)} secret`);
  expect(await listOf(member)).toHaveLength(1);
  await accountant.call('firms', 'removeMember', { userId: member.userId });

  expect(JSON.stringify(await storedNotifications(member))).not.toMatch(/secret|Gorun/);
  expect(await listOf(member)).toEqual([]);
  expect(await storedNotifications(member)).toEqual([]);
});

test('a mention goes when its message is deleted', async () => {
  const { accountant, client } = await anAccountantAndClient();
  const postId = await postAs(client, mention(accountant));
  await postsOf(client.companyId).doc(postId).delete();
  expect(await listOf(accountant)).toEqual([]);
});
