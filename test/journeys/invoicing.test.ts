import { inventedFiscalCode } from '../../dev/demo/invented';
import { aPage, fill, shown, tap } from '../support/browser';
import { anEmail } from '../support/people';

async function fillParty(page, name, serial) {
  await fill(page, { 'Cod fiscal': inventedFiscalCode(serial), Denumire: name });
  await page.getByRole('combobox', { name: 'Județ' }).last().selectOption('BV');
  await fill(page, { Localitate: 'Brașov', 'Stradă și număr': 'Str. Morii nr. 1' });
}

async function signUpWithCompany(page) {
  await tap(page, 'Creează un cont');
  await fill(page, { 'Numele tău': 'Ana Pop', 'E-mail': anEmail(), Parolă: 'parola-de-test' });
  await tap(page, 'Creează contul');
  await tap(page, 'Adaugă o firmă');
  await fillParty(page, 'Gorun Mobilă SRL', 100);
  await tap(page, 'Adaugă firma');
}

async function invoiceNewCustomer(page) {
  await tap(page, 'Facturare');
  await tap(page, 'Factură nouă');
  await tap(page, 'Alege clientul');
  await tap(page, 'Client nou');
  await fillParty(page, 'Cafeneaua Tâmpa SRL', 200);
  await tap(page, 'Salvează clientul');
  await shown(page, 'Cafeneaua Tâmpa SRL').waitFor();
  await fill(page, { Descriere: 'Scaun din stejar', Cantitate: '2', 'Preț unitar': '119' });
  await tap(page, 'Emite factura');
  await tap(page, 'Emite');
}

test('a newcomer signs up, invoices a customer, collects, and sees the dashboard move', async () => {
  const page = await aPage();
  await signUpWithCompany(page);
  await invoiceNewCustomer(page);

  await tap(page, 'Încasează');
  await fill(page, { Sumă: '100' });
  await tap(page, 'Înregistrează încasarea');
  await shown(page, 'Încasată parțial').waitFor();
  await tap(page, 'Înapoi');
  await tap(page, 'Panou');

  const tile = label => page.getByRole('button', { name: new RegExp(`^${label}`) }).textContent();
  expect(await tile('Creanțe')).toContain('138,00');
  expect(await tile('Bancă')).toContain('100,00');
});
