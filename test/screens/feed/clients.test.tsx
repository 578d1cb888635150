import { screen } from '@testing-library/react-native';
import { companies } from '../../../functions/src/core/firestore';
import { press, see, startApp } from '../../support/app';
import { aClientOf } from '../../support/clients';
import { postAs } from '../../support/feed';
import { anAccountantAndClient } from '../../support/people';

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
