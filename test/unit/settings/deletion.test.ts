import { holdersWithout, lastDayToWithdraw } from '../../../src/domain/settings/deletion';

test('the days to withdraw are counted in Bucharest', () => {
  expect(lastDayToWithdraw(Date.parse('2027-01-31T22:30:00Z'))).toBe('2027-02-08');
});

test.each([
  ['an independent company passes to its oldest member', null, 'ana', ['dan', 'ana', 'ion'], 'dan'],
  ['a sole owner’s company is left to nobody', null, 'ana', ['ana'], null],
  ['a firm’s client waits for the firm to name an owner', 'firm', 'ana', ['ana', 'dan'], null],
  ['somebody else’s company keeps its owner', null, 'ion', ['dan', 'ana', 'ion'], 'ion'],
])('%s', (_, firmId, ownerUserId, memberUserIds, nextOwner) => {
  expect(holdersWithout('ana', { firmId, ownerUserId, memberUserIds }).ownerUserId).toBe(nextOwner);
});
