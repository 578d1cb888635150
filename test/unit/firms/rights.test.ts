import { mayInvite, mayNameOwner, mayPartWays, mayRemove } from '../../../src/domain/firms/team';

const firm = { adminUserIds: ['admin'] };
const COMPANIES = {
  independent: { company: { ownerUserId: 'owner' }, firm: null },
  'firm-kept': { company: { ownerUserId: 'owner' }, firm },
  ownerless: { company: { ownerUserId: null }, firm },
};
const RIGHTS = {
  invite: mayInvite,
  'name the owner': mayNameOwner,
  'end the engagement': mayPartWays,
  'remove the member': standing => mayRemove(standing, 'member'),
  'remove the owner': standing => mayRemove(standing, 'owner'),
};

test.each([
  ['independent', 'invite', ['owner']],
  ['firm-kept', 'invite', ['admin']],
  ['independent', 'name the owner', ['owner']],
  ['firm-kept', 'name the owner', ['owner']],
  ['ownerless', 'name the owner', ['admin']],
  ['independent', 'end the engagement', []],
  ['firm-kept', 'end the engagement', ['admin', 'owner']],
  ['ownerless', 'end the engagement', []],
  ['independent', 'remove the member', ['owner', 'member']],
  ['firm-kept', 'remove the member', ['admin', 'member']],
  ['independent', 'remove the owner', []],
  ['firm-kept', 'remove the owner', []],
])('when a company is %s, those who may %s are %j', (company, right, allowed) => {
  const hasRight = userId => RIGHTS[right]({ userId, ...COMPANIES[company] });
  expect(['admin', 'accountant', 'owner', 'member'].filter(hasRight)).toEqual(allowed);
});
