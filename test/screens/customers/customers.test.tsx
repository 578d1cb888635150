import { screen } from '@testing-library/react-native';
import { db } from '../../../functions/src/core/firestore';
import { customersOf } from '../../../functions/src/customers/records';
import { newCustomer } from '../../../src/domain/customers/customer';
import { fill, openAppAs, press, see } from '../../support/app';
import { aCustomer, customerDetails } from '../../support/customers';
import { anInvoice, pay } from '../../support/invoices';
import { anOwner } from '../../support/people';

const SEARCH = 'Caută după nume, CUI sau oraș';

let owner;
beforeEach(async () => {
  owner = await anOwner();
});

async function openCustomers() {
  const app = await openAppAs(owner);
  await press('Facturare');
  await press('Clienți');
  return app;
}

test('a private person is added, corrected and deleted', async () => {
  await openCustomers();
  await press('Adaugă primul client');
  await press('Persoană fizică');
  await fill({ 'Nume și prenume': 'Ion Rusu' });
  await press('Salvează clientul');

  await press('Completează adresa');
  await fill({ Localitate: 'Dej' });
  await press('Salvează clientul');
  await see('Dej');

  await press('Mai multe acțiuni');
  await press('Șterge');
  await see('Ștergi clientul?');
  await press('Șterge');
  expect(await see('Niciun client încă')).toBeOnTheScreen();
});

test('a customer’s page shows the running balance and shares a reminder of what is left', async () => {
  await aCustomer(owner, { name: 'Pop & Fiii <Vest> SRL' });
  await pay(owner, await anInvoice(owner), { amount: 10_000 });
  const { device } = await openCustomers();
  await press('Pop & Fiii <Vest> SRL');
  await see('Sold 238,00 lei');
  await see('Sold 138,00 lei');

  const shared = new Promise(resolve => device.shareText.mockImplementation(resolve));
  await press('Amintește de plată');
  expect(await shared).toMatch(/Pop & Fiii <Vest> SRL.*GOR 0001.*Total de plată: 138,00\slei/s);
});

test('an archived customer moves to the archive', async () => {
  const { name } = await aCustomer(owner);
  await openCustomers();
  await press(name);
  await press('Mai multe acțiuni');
  await press('Arhivează');
  await see(/Clientul este arhivat/);
  await press('Înapoi');
  await see('Niciun client încă');
  await press('Arhivați');
  expect(await see(name)).toBeOnTheScreen();
});

test('the search reaches customers beyond the loaded page', async () => {
  const batch = db.batch();
  for (let serial = 0; serial < 100; serial++) {
    const customer = newCustomer(`c${serial}`, customerDetails({ name: `Alun ${serial}` }), 0);
    batch.create(customersOf(owner.companyId).doc(customer.id), customer);
  }
  await batch.commit();
  await aCustomer(owner, { name: 'Zorile SRL' });
  await openCustomers();
  await see('Alun 0');
  await fill({ [SEARCH]: 'zori' });
  await see('Zorile SRL');
  expect(screen.queryByText('Alun 0')).toBeNull();
});

test('a customer is added without leaving the invoice form', async () => {
  const { name } = await aCustomer(owner);
  await openCustomers();
  await press(name);
  await press('Factură nouă');
  await press('Client');
  await fill({ [SEARCH]: '14399840' });
  await press('Client nou');
  await see(/Am completat din registru/);
  await press('Salvează clientul');
  await see('DANTE INTERNATIONAL SA');
  expect(screen.queryByText('Salvează clientul')).toBeNull();
});
