import { profileOf } from '../../support/firms';
import {
  anAccountant,
  anAccountantAndClient,
  anEntrepreneur,
  companyDetails,
} from '../../support/people';

test('an entrepreneur owns the company that they add', async () => {
  const user = await anEntrepreneur();
  expect(await user.call('companies', 'create', companyDetails())).toMatchObject({
    firmId: null,
    ownerUserId: user.userId,
    memberUserIds: [user.userId],
  });
});

test('a company that an accountant adds belongs to their firm', async () => {
  const user = await anAccountant();
  expect(await user.call('companies', 'create', companyDetails())).toMatchObject({
    firmId: (await profileOf(user)).firmId,
    ownerUserId: null,
    memberUserIds: [],
  });
});

test('a repeated request adds one company', async () => {
  const user = await anEntrepreneur();
  const request = { ...companyDetails(), requestId: 'same' };
  const first = await user.call('companies', 'create', request);
  expect(await user.call('companies', 'create', request)).toEqual(first);
});

test('a user cannot add the same fiscal code twice, however it is typed', async () => {
  const user = await anEntrepreneur();
  await user.call('companies', 'create', companyDetails({ fiscalCode: '18547290' }));
  await expect(
    user.call('companies', 'create', companyDetails({ fiscalCode: 'ro 18 547 290' })),
  ).rejects.toThrow('companies.alreadyAdded');
});

test('typing another user’s fiscal code does not lead to their company', async () => {
  const [owner, stranger] = await Promise.all([anEntrepreneur(), anEntrepreneur()]);
  const theirs = await owner.call('companies', 'create', companyDetails());
  const added = await stranger.call('companies', 'create', companyDetails());
  expect(added.id).not.toBe(theirs.id);
});

test('a company’s people are its members and its firm’s accountants, without addresses', async () => {
  const { accountant, client } = await anAccountantAndClient();
  expect(await client.call('companies', 'people', {})).toEqual([
    { id: client.userId, displayName: 'Ana Pop', isAccountant: false },
    { id: accountant.userId, displayName: 'Dan Ilie', isAccountant: true },
  ]);
});
