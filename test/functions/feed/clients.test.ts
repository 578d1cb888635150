import { companyCollection } from '../../../functions/src/core/firestore';
import { feedMarksOf } from '../../../functions/src/feed/records';
import { commentAs, postAs } from '../../support/feed';
import { anEmployee } from '../../support/hr';
import { anInvoice, pay } from '../../support/invoices';
import { anAccountantAndClient, anOwner } from '../../support/people';

const attentionFor = (user, { companyId } = user) =>
  user.call('feed', 'attention', { companyIds: [companyId] });

test('a client’s unread posts, overdue invoices, unconfirmed documents and open month are counted', async () => {
  const { accountant, client } = await anAccountantAndClient();
  const inJanuary = accountant.on('2026-01-10');
  await anEmployee(inJanuary, { hireDate: '2026-01-05' });
  await anInvoice(inJanuary);
  await pay(inJanuary, await anInvoice(inJanuary));
  await anInvoice(inJanuary, { dueDate: '2026-03-02' });
  await companyCollection(client.companyId, 'documents').add({ confirmed: false, archived: false });
  await Promise.all([postAs(client, 'Bună ziua'), postAs(accountant, 'Bună ziua')]);

  expect(await attentionFor(accountant.on('2026-03-02'))).toMatchObject([
    { unreadPosts: 1, overdueInvoices: 1, documentsToConfirm: 1, monthToClose: '2026-02' },
  ]);
});

test('a post that was read is unread again once someone comments on it', async () => {
  const { accountant, client } = await anAccountantAndClient();
  const postId = await postAs(client, 'Bună ziua');
  await feedMarksOf(accountant.userId).doc(client.companyId).set({ readThrough: Date.now() });
  expect(await attentionFor(accountant)).toMatchObject([{ unreadPosts: 0 }]);
  await commentAs(client, postId, 'Revin');
  expect(await attentionFor(accountant)).toMatchObject([{ unreadPosts: 1 }]);
});

test('activity lists a firm’s messages and events, newest first, with their names', async () => {
  const { accountant, client } = await anAccountantAndClient();
  await anInvoice(client);
  await postAs(client, 'Am emis factura');
  expect(await accountant.call('feed', 'activity', {})).toMatchObject([
    {
      text: 'Am emis factura',
      companyName: 'Gorun Mobilă SRL',
      names: { [client.userId]: 'Ana Pop' },
    },
    { event: { name: 'invoiceIssued' } },
  ]);
});

test('neither a stranger nor the firm that a company has left learns anything of it', async () => {
  const [{ accountant, client }, stranger] = await Promise.all([
    anAccountantAndClient(),
    anOwner(),
  ]);
  await postAs(client, 'Confidențial');
  await client.call('firms', 'partWays', {});
  const replies = [accountant, stranger].flatMap(user => [
    attentionFor(user, client),
    user.call('feed', 'activity', {}),
  ]);
  expect(await Promise.all(replies)).toEqual([[], [], [], []]);
});
