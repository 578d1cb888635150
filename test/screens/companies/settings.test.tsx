import { companies } from '../../../functions/src/core/firestore';
import { choose, fill, openAppAs, press, see } from '../../support/app';
import { anOwner } from '../../support/people';

test('an owner sets the first number, the address, a bank account, the capital and the term', async () => {
  const owner = await anOwner();
  await openAppAs(owner);
  await press('Setări');
  await press('Datele firmei');

  await press('Urmează GOR 0001');
  await fill({ 'Primul număr': '148' });
  await press('Salvează seria');
  await see('Urmează GOR 0148');

  await choose('Județ', 'B');
  await choose('Sector', 'Sector 3');
  await press('Adaugă un cont');
  await fill({
    IBAN: 'ro49 aaaa 1b31 0075 9384 0000',
    'Capital social': '1.200,50',
    'Termen de plată': '30',
  });
  await press('Salvează');
  await see('Modificările au fost salvate.');

  expect((await companies.doc(owner.companyId).get()).data()).toMatchObject({
    address: { county: 'B', city: 'Sector 3' },
    bankAccounts: [{ iban: 'RO49AAAA1B31007593840000', bank: '' }],
    shareCapital: 120_050,
    paymentTermDays: 30,
  });
});
