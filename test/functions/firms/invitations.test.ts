import { companyOf } from '../../../dev/changes';
import { auditOf } from '../../../functions/src/core/once';
import {
  deleteExpiredInvitations,
  invitationsWith,
} from '../../../functions/src/firms/invitations';
import { aCodeFrom, DAY_MS, hasAccess, outcomeOf } from '../../support/firms';
import {
  aColleagueOf,
  aMemberOf,
  anAccountant,
  anAccountantAndClient,
  anAccountantWithCompany,
  anEntrepreneur,
  anOwner,
} from '../../support/people';

const join = (guest, code) => outcomeOf(guest.call('firms', 'join', { code }));
const joinAsNewUser = async code => join(await anEntrepreneur(), code);
const openInvitationsOf = async actor => (await actor.call('firms', 'companyTeam', {})).invitations;

test('a code typed in small letters and with spaces makes a member, never an owner', async () => {
  const [admin, guest] = await Promise.all([anAccountantWithCompany(), anEntrepreneur()]);
  await join(guest, (await aCodeFrom(admin)).toLowerCase().replaceAll('-', ' '));
  expect(await companyOf(admin)).toMatchObject({
    memberUserIds: [guest.userId],
    ownerUserId: null,
  });
});

test('of two people who use one code at once, one gets in', async () => {
  const code = await aCodeFrom(await anOwner());
  const outcomes = await Promise.all([joinAsNewUser(code), joinAsNewUser(code)]);
  expect(outcomes.sort()).toEqual(['done', 'firms.unknownCode']);
});

test('a repeated join succeeds, but does not let a removed member back in', async () => {
  const [owner, guest] = await Promise.all([anOwner(), anEntrepreneur()]);
  const code = await aCodeFrom(owner);
  await join(guest, code);
  await owner.call('firms', 'removeMember', { userId: guest.userId });
  expect(await join(guest, code)).toBe('done');
  expect(await hasAccess(guest.in(owner.companyId))).toBe(false);
});

test('a code expires after seven days', async () => {
  const owner = await anOwner();
  const code = await aCodeFrom(owner.at(Date.now() - 7 * DAY_MS));
  expect(await joinAsNewUser(code)).toBe('firms.unknownCode');
  expect(await openInvitationsOf(owner)).toEqual([]);
});

test('the nightly job deletes only the invitations that have expired', async () => {
  const owner = await anOwner();
  await aCodeFrom(owner.at(Date.now() - 8 * DAY_MS));
  const fresh = await aCodeFrom(owner);
  await deleteExpiredInvitations(Date.now());
  const left = await invitationsWith('companyId', owner.companyId).get();
  expect(left.docs.map(invitation => invitation.get('codeEnding'))).toEqual([fresh.slice(-4)]);
});

test('a revoked code no longer works', async () => {
  const owner = await anOwner();
  const code = await aCodeFrom(owner);
  const [{ id }] = await openInvitationsOf(owner);
  await owner.call('firms', 'revoke', { invitationId: id });
  expect(await joinAsNewUser(code)).toBe('firms.unknownCode');
});

test.each([
  ['a member', aMemberOf],
  ['an accountant who is no admin', aColleagueOf],
])('%s can neither give, see nor revoke invitations', async (_, invited) => {
  const admin = await anAccountantWithCompany();
  const user = await invited(admin);
  await aCodeFrom(admin);
  const [{ id }] = await openInvitationsOf(admin);
  const tries = [
    aCodeFrom(user),
    aCodeFrom(user, 'accountant'),
    user.call('firms', 'revoke', { invitationId: id }),
  ];
  expect(await Promise.all(tries.map(outcomeOf))).toEqual(Array(3).fill('common.forbidden'));
  expect(await openInvitationsOf(user)).toEqual([]);
});

test('a code is kept neither with its invitation nor in the audit trail', async () => {
  const owner = await anOwner();
  const [first, second] = (await aCodeFrom(owner)).split('-');
  const stored = await Promise.all([
    invitationsWith('companyId', owner.companyId).get(),
    auditOf(owner.companyId).get(),
  ]);
  const text = JSON.stringify(stored.flatMap(({ docs }) => docs.map(record => record.data())));
  expect(text).not.toMatch(new RegExp(`${first}-?${second}`));
});

test('ten wrong codes shut out even the right one for an hour', async () => {
  const [owner, guest] = await Promise.all([anOwner(), anEntrepreneur()]);
  const code = await aCodeFrom(owner);
  for (let digit = 0; digit < 10; digit++) {
    await outcomeOf(guest.call('firms', 'preview', { code: `AAAA-AAAA-AAA${digit}` }));
  }
  expect(await join(guest, code)).toBe('firms.tooManyTries');
  expect(await join(guest.at(Date.now() + DAY_MS / 24), code)).toBe('done');
});

test('an accountant cannot become a member of their firm’s client', async () => {
  const admin = await anAccountantWithCompany();
  expect(await join(admin, await aCodeFrom(admin))).toBe('firms.alreadyInside');
});

test('a code for bringing a company does not make an accountant', async () => {
  expect(await joinAsNewUser(await aCodeFrom(await anAccountant(), 'company'))).toBe(
    'firms.unknownCode',
  );
});

describe('an invitation dies', () => {
  test.each(['member', 'accountant'])(
    'for good when the admin who invited the %s is unmade',
    async kind => {
      const admin = await anAccountantWithCompany();
      const colleague = await aColleagueOf(admin);
      const setAdmin = isAdmin =>
        admin.call('firms', 'setAdmin', { userId: colleague.userId, isAdmin });
      await setAdmin(true);
      const code = await aCodeFrom(colleague, kind);
      await setAdmin(false);
      await setAdmin(true);
      expect(await joinAsNewUser(code)).toBe('firms.unknownCode');
    },
  );

  test('when the company leaves the firm that gave it', async () => {
    const { accountant, client } = await anAccountantAndClient();
    const code = await aCodeFrom(accountant);
    await client.call('firms', 'partWays', {});
    expect(await join(accountant, code)).toBe('firms.unknownCode');
  });

  test('when the owner who gave it hands the company on', async () => {
    const owner = await anOwner();
    const { userId } = await aMemberOf(owner);
    const code = await aCodeFrom(owner);
    await owner.call('firms', 'nameOwner', { userId });
    expect(await joinAsNewUser(code)).toBe('firms.unknownCode');
  });

  test('when its firm closes', async () => {
    const [founder, other] = await Promise.all([anAccountant(), anAccountant()]);
    const code = await aCodeFrom(founder, 'accountant');
    await join(founder, await aCodeFrom(other, 'accountant'));
    expect(await joinAsNewUser(code)).toBe('firms.unknownCode');
  });
});
