import { companyOf } from '../../../dev/changes';
import { addColleague } from '../../../dev/invitations';
import { firms } from '../../../functions/src/core/firestore';
import { draftsIn } from '../../../functions/src/firms/strandedDrafts';
import { aCodeFrom, hasAccess, outcomeOf, profileOf } from '../../support/firms';
import {
  aColleagueOf,
  aMemberOf,
  anAccountant,
  anAccountantAndClient,
  anAccountantWithCompany,
  anOwner,
} from '../../support/people';

const ask = (actor, action, details = {}) => outcomeOf(actor.call('firms', action, details));

describe('a firm’s accountants', () => {
  test('one who signed up with an empty firm joins, and that firm closes', async () => {
    const [admin, guest] = await Promise.all([anAccountantWithCompany(), anAccountant()]);
    const { firmId } = await profileOf(guest);
    expect(await hasAccess(await addColleague(admin, guest))).toBe(true);
    expect((await firms.doc(firmId).get()).exists).toBe(false);
  });

  test('the last admin of a firm with clients cannot join another', async () => {
    const [admin, guest] = await Promise.all([anAccountant(), anAccountantWithCompany()]);
    expect(await outcomeOf(addColleague(admin, guest))).toBe('firms.lastAdmin');
  });

  test.each(['setAdmin', 'removeAccountant'])(
    '%s cannot take the last admin away',
    async action => {
      const admin = await anAccountant();
      await aColleagueOf(admin);
      expect(await ask(admin, action, { userId: admin.userId, isAdmin: false })).toBe(
        'firms.lastAdmin',
      );
    },
  );

  test.each(['setAdmin', 'removeAccountant'])(
    '%s is for that firm’s admins alone',
    async action => {
      const [admin, rival] = await Promise.all([anAccountant(), anAccountant()]);
      const colleague = await aColleagueOf(admin);
      const details = { userId: (await aColleagueOf(admin)).userId, isAdmin: true };
      expect(await ask(colleague, action, details)).toBe('common.forbidden');
      expect(await ask(rival, action, details)).toBe('common.forbidden');
    },
  );

  test('of two admins who step down at once, one stays', async () => {
    const first = await anAccountant();
    const second = await aColleagueOf(first);
    await first.call('firms', 'setAdmin', { userId: second.userId, isAdmin: true });
    const stepDown = admin => ask(admin, 'setAdmin', { userId: admin.userId, isAdmin: false });
    const outcomes = await Promise.all([first, second].map(stepDown));
    expect(outcomes.sort()).toEqual(['done', 'firms.lastAdmin']);
  });

  test('one who is removed also loses an earlier membership of the firm’s client', async () => {
    const admin = await anAccountantWithCompany();
    const colleague = await addColleague(admin, await aMemberOf(admin));
    await admin.call('firms', 'removeAccountant', { userId: colleague.userId });
    expect(await hasAccess(colleague)).toBe(false);
  });
});

describe('a company and its firm', () => {
  test('an owner sees which firm invites, brings their company and leaves with it', async () => {
    const [admin, owner] = await Promise.all([anAccountant(), anOwner()]);
    const accountant = admin.in(owner.companyId);
    const code = await aCodeFrom(admin, 'company');
    expect(await owner.call('firms', 'preview', { code })).toMatchObject({
      name: 'Ilie Conta SRL',
      inviterName: 'Dan Ilie',
    });
    expect(await hasAccess(accountant)).toBe(false);

    await owner.call('firms', 'bringCompany', { code });
    expect(await hasAccess(accountant)).toBe(true);
    expect((await profileOf(owner)).firmId).toBeNull();

    await owner.call('firms', 'partWays', {});
    expect([await hasAccess(accountant), await hasAccess(owner)]).toEqual([false, true]);
  });

  test('a firm is not brought a second company with the same fiscal code', async () => {
    const [admin, owner] = await Promise.all([anAccountantWithCompany(), anOwner()]);
    const code = await aCodeFrom(admin, 'company');
    expect(await ask(owner, 'bringCompany', { code })).toBe('firms.alreadyClient');
  });

  test.each([
    ['a firm’s client', anAccountantWithCompany],
    ['an independent company', anOwner],
  ])('a member invited to %s cannot walk off with it', async (_, anInviter) => {
    const member = await aMemberOf(await anInviter());
    const code = await aCodeFrom(await anAccountant(), 'company');
    expect([
      await ask(member, 'partWays'),
      await ask(member, 'bringCompany', { code }),
      await ask(member, 'nameOwner', { userId: member.userId }),
    ]).toEqual(Array(3).fill('common.forbidden'));
  });

  test('a firm can neither remove nor replace an owner', async () => {
    const { accountant, client } = await anAccountantAndClient();
    const { userId } = await aMemberOf(accountant);
    expect(await ask(accountant, 'removeMember', { userId: client.userId })).toBe(
      'firms.ownerStays',
    );
    expect(await ask(accountant, 'nameOwner', { userId })).toBe('common.forbidden');
  });

  test('an owner who has handed the company on can leave it', async () => {
    const owner = await anOwner();
    const { userId } = await aMemberOf(owner);
    await owner.call('firms', 'nameOwner', { userId });
    await owner.call('firms', 'removeMember', { userId: owner.userId });
    expect(await companyOf(owner)).toMatchObject({ ownerUserId: userId, memberUserIds: [userId] });
  });
});

test.each([
  ['removeMember', aMemberOf],
  ['removeAccountant', aColleagueOf],
  ['partWays', aColleagueOf],
])('after %s, the drafts left behind go to the owner', async (action, invited) => {
  const { accountant, client } = await anAccountantAndClient();
  const { userId } = await invited(accountant);
  const draft = await draftsIn(client.companyId).add({ ownerId: userId });
  await accountant.call('firms', action, { userId });
  expect((await draft.get()).get('ownerId')).toBe(client.userId);
});

test('an accountant who was removed starts one firm of their own, however often they ask', async () => {
  const admin = await anAccountant();
  const leaver = await aColleagueOf(admin);
  await admin.call('firms', 'removeAccountant', { userId: leaver.userId });
  await leaver.call('firms', 'create', { name: 'Sas Expert SRL', fiscalCode: null });
  await leaver.call('firms', 'create', { name: 'Al Doilea SRL', fiscalCode: null });
  const { firm } = await leaver.call('firms', 'firmTeam', {});
  expect(firm).toMatchObject({ name: 'Sas Expert SRL', adminUserIds: [leaver.userId] });
  expect((await profileOf(leaver)).role).toBe('accountant');
});
