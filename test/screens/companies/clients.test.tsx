import { screen, waitFor } from '@testing-library/react-native';
import { companyOf } from '../../../dev/changes';
import { companies, db } from '../../../functions/src/core/firestore';
import { createCache } from '../../../src/services/cache';
import { fill, press, see, startApp } from '../../support/app';
import { aClientOf } from '../../support/clients';
import { postAs } from '../../support/feed';
import { anAccountantAndClient, anAccountantWithCompany } from '../../support/people';

test('a client that needs attention is found beyond the first pages of companies', async () => {
  const { accountant, client } = await anAccountantAndClient();
  const company = (await companies.doc(client.companyId).get()).data();
  const quiet = Array.from({ length: 41 }, (_, index) => ({ ...company, name: `Alfa ${index}` }));
  await Promise.all(quiet.map(each => companies.add(each)));
  await postAs(client, 'Bună ziua');

  startApp({ firebase: await aClientOf(accountant) });
  await press('De rezolvat');
  await see('1 postare necitită');
  expect(screen.queryByText(/^Alfa/)).toBeNull();
});

test('of 300 clients the switcher counts only the first page, and finds the last by name', async () => {
  const accountant = await anAccountantWithCompany();
  const first = await companyOf(accountant);
  const batch = db.batch();
  for (let number = 101; number < 400; number++) {
    batch.create(companies.doc(), { ...first, name: `Zorile ${number} SRL` });
  }
  await batch.commit();
  const { device } = startApp({ firebase: await aClientOf(accountant) });
  const cache = createCache(device, accountant.userId);
  await waitFor(async () => expect(await cache.read('across/feed.attention')).toHaveLength(20));
  await fill({ 'Caută după nume sau cod fiscal': 'zorile 399' });
  expect(await see('Zorile 399 SRL')).toBeOnTheScreen();
});
