import { firms } from '../../../functions/src/core/firestore';
import { profileOf } from '../../support/firms';
import { anAccountant, anEntrepreneur } from '../../support/people';

test('signing up as an accountant founds a firm with that user as its admin', async () => {
  const accountant = await anAccountant();
  const firm = await firms.doc((await profileOf(accountant)).firmId).get();
  expect(firm.data()).toMatchObject({ name: 'Ilie Conta SRL', adminUserIds: [accountant.userId] });
});

test('registering again does not change a role', async () => {
  const user = await anEntrepreneur();
  await user.call('account', 'register', {
    displayName: 'Ana',
    role: 'accountant',
    firmName: 'Alta',
    firmFiscalCode: null,
    language: 'ro',
  });
  expect(await profileOf(user)).toMatchObject({ role: 'entrepreneur', firmId: null });
});
