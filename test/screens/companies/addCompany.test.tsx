import { screen } from '@testing-library/react-native';
import { field, fill, press, see, startApp } from '../../support/app';
import { anEmail } from '../../support/people';

test('acceptance 1: an entrepreneur signs up, adds a company by its fiscal code and sees zero tiles', async () => {
  startApp();
  await press('Creează un cont');
  await fill({ 'Numele tău': 'Ana Pop', 'E-mail': anEmail(), Parolă: 'parola-de-test' });
  await press('Creează contul');
  await press('Adaugă o firmă');

  await fill({ 'Cod fiscal': 'ro 14 399 840' });
  await see(/Am completat din registru/);
  expect(await field('Denumire')).toHaveDisplayValue('DANTE INTERNATIONAL SA');
  await press('Adaugă firma');

  await see('Stoc de mărfuri');
  expect(await see('DANTE INTERNATIONAL SA')).toBeOnTheScreen();
  expect(screen.getAllByText('0,00 lei')).toHaveLength(9);
});
