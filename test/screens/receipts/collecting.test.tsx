import { screen } from '@testing-library/react-native';
import { fill, openAppAs, press, see, seeNoMore } from '../../support/app';
import { figuresOf } from '../../support/books';
import { seeFigure } from '../../support/dashboard';
import { aLine } from '../../support/invoiceRecords';
import { anInvoice, pay, reread, slotsOf } from '../../support/invoices';
import { openInvoice } from '../../support/invoiceScreens';
import { anOwner } from '../../support/people';

let owner;

beforeEach(async () => {
  owner = await anOwner();
});

async function collect(amount) {
  await press('Încasează');
  await fill({ Sumă: amount });
  await press('Înregistrează încasarea');
}

test('acceptance 5: 100.00 received of 238.00 leaves it partly paid, and 138.00 receivable', async () => {
  const invoice = await anInvoice(owner);
  await openInvoice(owner, invoice);
  await collect('100,00');
  await see('Încasată parțial');
  expect((await reread(owner, invoice)).status).toBe('partially_paid');

  await press('Înapoi');
  await press('Panou');
  expect(await seeFigure('Creanțe', '138,00')).toBeOnTheScreen();
});

test('acceptance 6: a further 200.00 is refused, and nothing is saved', async () => {
  const invoice = await pay(owner, await anInvoice(owner), { amount: 100_00 });
  await openInvoice(owner, invoice);
  await collect('200,00');

  expect(await see('Suma depășește restul de încasat, de 138,00 lei.')).toBeOnTheScreen();
  expect(await slotsOf(owner, invoice)).toHaveLength(1);
});

test('cash over the ceiling is pointed out before saving, and still gets its chitanță', async () => {
  const invoice = await anInvoice(owner, { lines: [aLine({ unitPrice: '2500' })] });
  const { device } = await openInvoice(owner, invoice);
  await press('Încasează');
  await press('Numerar');
  await see('Peste plafonul legal de numerar');

  await press('Înregistrează încasarea');
  await press('Chitanța CH 0001');
  await press('Vezi chitanța');
  await screen.findByTestId('pdf-view');
  expect(device.printToPdf.mock.calls[0][0].html).toContain('cinci mii nouă sute cincizeci de lei');
});

test('a paid invoice is partly credited, and the customer refunded', async () => {
  await openInvoice(owner, await pay(owner, await anInvoice(owner)));
  await press('Mai multe acțiuni');
  await press('Stornează');
  await fill({ Cantitate: '1' });
  await press('Emite factura storno');
  await press('Emite');

  await press('Stornează factura GOR 0001');
  await press('Restituie banii');
  await press('Înregistrează restituirea');
  await see('Restituirea a fost înregistrată.');
  expect(await figuresOf(owner)).toMatchObject({ income: 100_00, bank: 119_00, payable: 0 });
});

test('the report ages what is unpaid, and leads to the overdue invoices alone', async () => {
  await anInvoice(owner.on('2026-01-05'));
  await pay(owner, await anInvoice(owner), { amount: 38_00 });
  await openAppAs(owner);
  await press('Facturare');
  await press('Încasări');
  await see(/^GOR 0002 · .* · Prin bancă$/);
  await press('Raport de încasări');
  await see('Peste 90 de zile · o factură');

  await press('Vezi restantele');
  await see(/^GOR 0001 · .* întârziere/);
  await seeNoMore(/^GOR 0002/);
});
