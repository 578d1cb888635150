import { commentAs, postAs, reactAs } from '../../support/feed';
import { anInvoice } from '../../support/invoices';
import { aColleagueOf, anAccountantWithCompany, anOwner } from '../../support/people';

const nameAsSeenBy = async (reader, { userId }) =>
  (await reader.call('companies', 'names', { userIds: [userId] }))[userId];

test.each([
  ['an invoice', user => anInvoice(user)],
  ['a message', user => postAs(user, 'Bună ziua')],
  ['a comment', (user, postId) => commentAs(user, postId, 'Sigur')],
  ['a reaction', (user, postId) => reactAs(user, postId, 'like')],
])('an accountant who left only %s behind keeps their name', async (_, act) => {
  const admin = await anAccountantWithCompany();
  const colleague = (await aColleagueOf(admin)).in(admin.companyId);
  await act(colleague, await postAs(admin, 'O întrebare'));
  await admin.call('firms', 'removeAccountant', { userId: colleague.userId });
  expect(await nameAsSeenBy(admin, colleague)).toBe('Irina Sas');
});

test('someone who wrote only in another company has no name', async () => {
  const [one, other] = await Promise.all([anOwner(), anOwner()]);
  await Promise.all([postAs(one, 'Al meu'), postAs(other, 'Al meu')]);
  expect(await nameAsSeenBy(one, other)).toBeUndefined();
  expect(await nameAsSeenBy(other, one)).toBeUndefined();
});
