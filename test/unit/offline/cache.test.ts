import { ACROSS_COMPANIES, createCache } from '../../../src/services/cache';
import { aStorage } from '../../support/storage';

const aCache = () => createCache({ storage: aStorage(), files: { clearDownloads() {} } }, 'ana');

test('a value too large to read back leaves no older copy in its place', async () => {
  const cache = aCache();
  await cache.write('list', 'old');
  await cache.write('list', 'x'.repeat(1_000_000));
  expect(await cache.read('list')).toBeUndefined();
});

test('forgetting a company drops its copies, and its rows in lists of several companies', async () => {
  const cache = aCache();
  const keys = ['companies/lost/posts', 'companies/lost2/posts', `${ACROSS_COMPANIES}activity`];
  await cache.write(keys[0], ['gone']);
  await cache.write(keys[1], ['kept']);
  await cache.write(keys[2], [{ companyId: 'lost' }, { companyId: 'lost2' }]);
  await cache.forgetCompanies(id => id === 'lost');
  expect(await Promise.all(keys.map(cache.read))).toEqual([
    undefined,
    ['kept'],
    [{ companyId: 'lost2' }],
  ]);
});
