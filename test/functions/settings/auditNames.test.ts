import { aMemberOf, anEntrepreneur, anOwner } from '../../support/people';

test('the audit trail names someone who has left, but nobody who is not in it', async () => {
  const [owner, stranger] = await Promise.all([anOwner(), anEntrepreneur()]);
  const { userId } = await aMemberOf(owner);
  await owner.call('firms', 'removeMember', { userId });
  const names = await owner.call('settings', 'auditNames', { userIds: [userId, stranger.userId] });
  expect(names).toEqual({ [userId]: 'Vlad Ene', [stranger.userId]: null });
});
