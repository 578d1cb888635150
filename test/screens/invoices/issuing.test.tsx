import { screen } from '@testing-library/react-native';
import { invoicesOf } from '../../../functions/src/invoices/records';
import { Amount } from '../../../src/components/display/Amount';
import { NO_ADDRESS } from '../../../src/domain/parties/address';
import { choose, field, fill, openAppAs, pickDate, press, see, seeNoMore } from '../../support/app';
import { aCustomer } from '../../support/customers';
import { aLine } from '../../support/invoiceRecords';
import { anInvoice, aProforma, reread } from '../../support/invoices';
import { openInvoice } from '../../support/invoiceScreens';
import { anOwner } from '../../support/people';

// Every row and every total draws an Amount, so its calls tell what was drawn.
jest.mock('../../../src/components/display/Amount', () => ({
  Amount: jest.fn(jest.requireActual('../../../src/components/display/Amount').Amount),
}));

async function startInvoice(owner) {
  const app = await openAppAs(owner);
  await press('Facturare');
  await press('Factură nouă');
  await press('Client');
  await press('Cafeneaua Tâmpa SRL');
  return app;
}

async function anOwnerWithCustomer(details?) {
  const owner = await anOwner();
  await aCustomer(owner, details);
  return owner;
}

async function issue() {
  await press('Emite factura');
  await press('Emite');
}

test('acceptance 2: 2 × 100.00 at 19% comes to 200.00, 38.00 and 238.00', async () => {
  const owner = await anOwnerWithCustomer();
  await startInvoice(owner);
  await fill({ Descriere: 'Scaun', Cantitate: '2', 'Preț unitar': '100,00' });
  await choose('TVA', 19);
  await see('38,00 lei');
  await see('238,00 lei');
  await issue();

  await see('GOR 0001');
  const [stored] = (await invoicesOf(owner.companyId).get()).docs;
  expect(stored.data()).toMatchObject({ netTotal: 200_00, vatTotal: 38_00, grossTotal: 238_00 });
});

test('acceptance 3: a converted proforma gives the next fiscal invoice, and is marked', async () => {
  const owner = await anOwner();
  await anInvoice(owner);
  const proforma = await aProforma(owner);
  await openInvoice(owner, proforma);
  await press('Emite factura');
  await see('GOR');
  await press('Emite factura');

  await see('GOR 0002');
  await press('Proforma din care provine');
  expect(await see('Facturată')).toBeOnTheScreen();
  expect((await reread(owner, proforma)).status).toBe('converted');
});

test('a draft saved offline is pending, then arrives, and can be issued', async () => {
  const { device } = await startInvoice(await anOwnerWithCustomer());
  await fill({ Descriere: 'Scaun', 'Preț unitar': '100' });
  device.setOnline(false);
  await press('Salvează ciorna');
  await see('În așteptare');

  device.setOnline(true);
  await press('Ciornă');
  await issue();
  expect(await see('GOR 0001')).toBeOnTheScreen();
});

test('an incomplete address is pointed out before issue', async () => {
  await startInvoice(await anOwnerWithCustomer({ address: NO_ADDRESS }));
  expect(await see(/^Adresa pentru Cafeneaua Tâmpa SRL este incompletă/)).toBeOnTheScreen();
});

test('the first invoice leads to its series, and takes the number set there', async () => {
  await startInvoice(await anOwnerWithCustomer());
  await press('Deschide datele firmei');
  await press('Urmează GOR 0001');
  await fill({ Serie: 'GM', 'Primul număr': '148' });
  await press('Salvează seria');
  await see('Urmează GM 0148');
  await press('Înapoi');
  expect(await see(/^Prima factură va fi GM 0148/)).toBeOnTheScreen();
});

test('an earlier line is suggested, at the rate of the supply date', async () => {
  const owner = await anOwner();
  await anInvoice(owner, { lines: [aLine({ vatRate: 21 })] });
  await openAppAs(owner);
  await press('Facturare');
  await press('Factură nouă');
  await pickDate('Data livrării', '2025-07-31');
  await press('Scaun din stejar');

  await see('119,00 lei');
  expect(await field('Descriere')).toHaveDisplayValue('Scaun din stejar');
});

test('the filter narrows the list by amount', async () => {
  const owner = await anOwner();
  await anInvoice(owner);
  await anInvoice(owner, { lines: [aLine({ qty: '20' })] });
  await openAppAs(owner);
  await press('Facturare');
  await press('Filtre');
  await fill({ 'Total minim': '238,01' });
  await press('Aplică');

  await seeNoMore('Aplică');
  await see(/^GOR 0002 · \d/);
  expect(screen.queryByText(/^GOR 0001 · \d/)).toBeNull();
});

describe('in the duplicate of a long invoice', () => {
  async function duplicateWithLines(length) {
    const owner = await anOwner();
    const lines = Array.from({ length }, (_, index) =>
      aLine({ description: `Raft ${index + 1}`, qty: '1', unitPrice: `${index + 1}` }),
    );
    await openInvoice(owner, await anInvoice(owner, { lines }));
    await press('Mai multe acțiuni');
    await press('Duplică');
    await press('Raft 1');
  }

  test('a keystroke draws only its own line and the totals', async () => {
    await duplicateWithLines(100);
    Amount.mockClear();
    await fill({ 'Preț unitar': '951' });
    await see('7.140,00 lei');
    const drawn = new Set(Amount.mock.calls.map(([{ value }]) => value));
    expect(drawn).toEqual(new Set([951_00, 6000_00, 1140_00, 7140_00]));
  });

  test('removing a line leaves the others as they were', async () => {
    await duplicateWithLines(3);
    await press('Șterge linia');
    await see('5,95 lei');
    expect(screen.getAllByText(/^Raft/).map(text => text.props.children)).toEqual([
      'Raft 2',
      'Raft 3',
    ]);
  });

  test('issuing opens the closed line that has a mistake', async () => {
    await duplicateWithLines(3);
    await fill({ 'Preț unitar': '1.250' });
    await press('Raft 3');
    await press('Emite factura');
    expect(await see(/Scrie 1250 sau 1,25/)).toBeOnTheScreen();
  });
});
