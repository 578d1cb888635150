import { screen } from '@testing-library/react-native';
import { inventedFiscalCode } from '../../../dev/demo/invented';
import { field, fill, openAppAs, press, see } from '../../support/app';
import { aCuttableNetwork } from '../../support/network';
import { anOwner } from '../../support/people';

async function openCheck(options?) {
  await openAppAs(await anOwner(), options);
  await press('Facturare');
  await press('Clienți');
  await press('Verifică o firmă');
}

async function check(code) {
  await fill({ 'Cod fiscal': code });
  await press('Verifică');
}

test('acceptance 11: a check that cannot reach the server offers a retry, and the form stays filled', async () => {
  const network = await aCuttableNetwork();
  await openCheck({ ports: network.ports });
  network.cut();
  await check('RO 14399840');
  await see(/Serverul nu răspunde/);
  expect(await field('Cod fiscal')).toHaveDisplayValue('RO 14399840');

  network.restore();
  await press('Reîncearcă');
  expect(await see('DANTE INTERNATIONAL SA')).toBeOnTheScreen();
});

test('a checked company is saved as a customer, and the check then leads to them', async () => {
  await openCheck();
  await check('1973096');
  await see(/Date din \d\d\.\d\d\.\d{4}\. Sursa: ONRC/);
  await press('Salvează la clienți');
  await see(/Am completat din registru/);
  await press('Salvează clientul');
  await see('Fișa clientului');
  await see('CUI RO1973096');
  await press('Înapoi');
  expect(await see('Deschide fișa clientului')).toBeOnTheScreen();
});

test('a valid code that the register lacks is not found, never inactive, and can be typed in', async () => {
  const code = inventedFiscalCode(900);
  await openCheck();
  await check(code);
  await see('Firma nu a fost găsită');
  expect(screen.queryByText('Inactivă')).toBeNull();
  await press('Adaugă manual clientul');
  await see('Salvează clientul');
  expect(await field('Cod fiscal')).toHaveDisplayValue(code);
});
