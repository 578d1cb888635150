import { companies } from '../../../functions/src/core/firestore';
import { companyPath, companySource } from '../../../src/api/companies';
import { readList, readRecord } from '../../../src/api/read';
import { ALL_CALLS } from '../../support/calls';
import { aClientOf } from '../../support/clients';
import { outcomeOf } from '../../support/firms';
import { anInvoice, pay } from '../../support/invoices';
import {
  aColleagueOf,
  aMemberOf,
  anAccountantAndClient,
  anAccountantWithCompany,
  anOwner,
} from '../../support/people';

const callsFor = (...levels) => ALL_CALLS.filter(({ access }) => levels.includes(access));

let client;
let strangers;

beforeAll(async () => {
  const pair = await anAccountantAndClient();
  const admin = pair.accountant;
  client = pair.client;
  await pay(client, await anInvoice(client));
  const removedMember = await aMemberOf(admin);
  const removedAccountant = await aColleagueOf(admin);
  await admin.call('firms', 'removeMember', { userId: removedMember.userId });
  await admin.call('firms', 'removeAccountant', { userId: removedAccountant.userId });
  strangers = {
    otherOwner: await anOwner(),
    otherAccountant: await anAccountantWithCompany(),
    removedMember,
    removedAccountant,
  };
});

test.each(callsFor('member', 'accountant'))(
  '$name refuses other companies’ users and removed people',
  async ({ area, action }) => {
    const tries = Object.values(strangers).map(user =>
      user.in(client.companyId).call(area, action, {}),
    );
    expect(await Promise.all(tries.map(outcomeOf))).toEqual(tries.map(() => 'common.forbidden'));
  },
);

test.each(callsFor('accountant'))('$name refuses a firm’s client', async ({ area, action }) => {
  expect(await outcomeOf(client.call(area, action, {}))).toBe('common.accountantOnly');
});

test('no call that is open to every user takes a company', () => {
  const unchecked = callsFor('user').filter(({ input }) => 'companyId' in input.shape);
  expect(unchecked.map(({ name }) => name)).toEqual([]);
});

test.each(['removedMember', 'removedAccountant'])(
  '%s can read nothing of the company',
  async who => {
    const { companyId } = client;
    const firebase = await aClientOf(strangers[who]);
    const collections = await companies.doc(companyId).listCollections();
    const reads = [
      readRecord(firebase, companySource(companyId)),
      ...collections.map(({ id }) => readList(firebase, { path: companyPath(companyId, id) }, 1)),
    ];
    expect(await Promise.all(reads.map(outcomeOf))).toEqual(reads.map(() => 'common.forbidden'));
    expect(collections.map(({ id }) => id)).toEqual(expect.arrayContaining(['invoices', 'posts']));
  },
);
