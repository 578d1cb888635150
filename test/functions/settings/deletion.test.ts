import { getAuth } from 'firebase-admin/auth';
import { companyOf } from '../../../dev/changes';
import { addMember } from '../../../dev/invitations';
import { companies, db, firms } from '../../../functions/src/core/firestore';
import { draftsIn } from '../../../functions/src/firms/strandedDrafts';
import { deleteDueAccounts } from '../../../functions/src/settings/deleteAccounts';
import { newId } from '../../../src/domain/identifiers/ids';
import {
  aCodeFrom,
  askedForDeletion,
  deletionRequestOf,
  outcomeOf,
  profileOf,
} from '../../support/firms';
import { anInvoice, pay } from '../../support/invoices';
import {
  aColleagueOf,
  aMemberOf,
  anAccountant,
  anAccountantWithCompany,
  anEntrepreneur,
  anOwner,
  companyDetails,
} from '../../support/people';
import { scan } from '../../support/scan';

const runJob = () => deleteDueAccounts(Date.now());

async function deleteAccountOf(user) {
  await askedForDeletion(user);
  await runJob();
}

function holding(records, text) {
  const collectionOf = ({ name }) => name.split('/').at(-2);
  const holders = records.filter(record => JSON.stringify(record).includes(text));
  return [...new Set(holders.map(collectionOf))].sort();
}

/** A member who has worked in the company, and left `secret` in everything that is theirs. */
async function aBusyMember(owner, secret) {
  const user = await aMemberOf(owner, { displayName: `Zamfira ${secret}` });
  const { userId, companyId } = user;
  await pay(user, await anInvoice(user), { amount: 10_000 });
  const own = await user.call('companies', 'create', companyDetails({ fiscalCode: '14399840' }));
  await addMember(user.in(own.id), owner);
  await aCodeFrom(user.in(own.id));

  const posts = companies.doc(companyId).collection('posts');
  const [event] = (await posts.limit(1).get()).docs;
  const written = { authorId: userId, text: secret, createdAt: new Date(), editedAt: null };
  await Promise.all([
    posts.add({ ...event.data(), ...written, kind: 'message' }),
    event.ref.collection('comments').add(written),
    event.ref.collection('reactions').doc(userId).set({ authorId: userId, kind: 'like', secret }),
    draftsIn(companyId).add({ ownerId: userId, notes: secret }),
    db.collection('templates').add({ ownerId: userId, title: secret }),
    db.collection(`users/${userId}/notifications`).add({ secret }),
    db.collection(`users/${userId}/feedMarks`).add({ secret }),
  ]);
  return user;
}

test('after a deletion, the whole database holds neither the name, the e-mail nor what was theirs', async () => {
  const secret = newId();
  const user = await aBusyMember(await anOwner(), secret);
  await deleteAccountOf(user);

  const left = await scan(db.projectId);
  expect([...holding(left, secret), ...holding(left, user.email)]).toEqual([]);
  expect(holding(left, user.userId)).toContain('invoices');
  expect(holding(left, user.userId)).not.toContain('invitations');
  expect(holding(left, user.userId)).not.toContain('companies');
  expect(await outcomeOf(getAuth().getUserByEmail(user.email))).toBe('auth/user-not-found');
});

test('a deletion leaves the company’s books and figures unchanged', async () => {
  const user = await aBusyMember(await anOwner(), newId());
  const readBooks = async () =>
    (await scan(db.projectId, { under: `/companies/${user.companyId}` })).filter(({ name }) =>
      /\/(audit|invoices|ledger|receipts|reports)\//.test(name),
    );
  const before = await readBooks();
  await deleteAccountOf(user);
  expect(holding(before, '13800')).toContain('reports');
  expect(await readBooks()).toEqual(before);
});

test('a deleted user has no name in the company’s records', async () => {
  const owner = await anOwner();
  const { userId } = await aMemberOf(owner);
  await deleteAccountOf({ userId });
  expect(await owner.call('companies', 'names', { userIds: [userId] })).toEqual({});
});

test('a request waits while it can be withdrawn', async () => {
  const user = await anEntrepreneur();
  await askedForDeletion(user, 6);
  await runJob();
  expect(await deletionRequestOf(user)).toMatchObject({ status: 'pending', startedAt: null });
});

test('a job that was cut short holds up no other account, and finishes on its next run', async () => {
  const people = await Promise.all([anOwner(), anOwner()]);
  const statuses = async () =>
    (await Promise.all(people.map(deletionRequestOf))).map(({ status }) => status).sort();
  await Promise.all(people.map(user => askedForDeletion(user)));
  jest.spyOn(db, 'recursiveDelete').mockRejectedValueOnce(new Error('cut short'));

  await expect(runJob()).rejects.toThrow('not fully deleted');
  expect(await statuses()).toEqual(['done', 'pending']);

  await runJob();
  expect(await statuses()).toEqual(['done', 'done']);
  expect(await Promise.all(people.map(profileOf))).toEqual([undefined, undefined]);
});

test('a phone that is still signed in cannot bring the profile back', async () => {
  const user = await anEntrepreneur();
  const registration = { ...(await profileOf(user)), firmName: '', firmFiscalCode: null };
  await deleteAccountOf(user);
  expect(await outcomeOf(user.call('account', 'register', registration))).toBe('common.signedOut');
});

describe('as the user is told beforehand', () => {
  async function foretoldThenDeleted(user) {
    const effects = await user.call('settings', 'deletionEffects', {});
    await deleteAccountOf(user);
    return effects;
  }

  test('a sole owner’s company is kept, open to nobody', async () => {
    const owner = await anOwner();
    expect(await foretoldThenDeleted(owner)).toMatchObject([{ fate: 'companyCloses' }]);
    expect(await companyOf(owner)).toMatchObject({ ownerUserId: null, memberUserIds: [] });
  });

  test('an independent company passes to its longest-standing member', async () => {
    const owner = await anOwner();
    const heir = await aMemberOf(owner, { displayName: 'Ion Vechi' });
    await aMemberOf(owner);
    expect(await foretoldThenDeleted(owner)).toMatchObject([
      { fate: 'companyPasses', heirName: 'Ion Vechi' },
    ]);
    expect((await companyOf(owner)).ownerUserId).toBe(heir.userId);
  });

  test('a last admin’s firm passes to a colleague', async () => {
    const admin = await anAccountant();
    const heir = await aColleagueOf(admin);
    expect(await foretoldThenDeleted(admin)).toMatchObject([
      { fate: 'firmPasses', heirName: 'Irina Sas' },
    ]);
    expect((await heir.call('firms', 'firmTeam', {})).firm.adminUserIds).toEqual([heir.userId]);
  });

  test('a lone accountant’s firm closes, and its clients keep their books', async () => {
    const admin = await anAccountantWithCompany();
    const [client, { firmId }] = await Promise.all([aMemberOf(admin), profileOf(admin)]);
    expect(await foretoldThenDeleted(admin)).toMatchObject([{ fate: 'firmCloses' }]);
    expect(await companyOf(client)).toMatchObject({ firmId: null, ownerUserId: client.userId });
    expect((await firms.doc(firmId).get()).exists).toBe(false);
  });
});
