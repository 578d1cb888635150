import { field, fill, openAppAs, press, see } from '../../support/app';
import { aPurchase, figuresOf } from '../../support/books';
import { seeFigure } from '../../support/dashboard';
import { anOwner } from '../../support/people';

test('a purchase is recorded, paid in part and reversed, and its trail stays', async () => {
  const owner = await anOwner();
  await openAppAs(owner);
  await press('Achiziții');
  await press('Adaugă o achiziție');
  await fill({ Furnizor: 'Lemn Bun SRL', 'Total cu TVA': '1.210,00' });
  await press('21%');
  await press('Înregistrează achiziția');
  await see('Achiziția a fost înregistrată.');

  await press('Lemn Bun SRL');
  await press('Înregistrează o plată');
  await fill({ Suma: '200' });
  await press('Înregistrează');
  await see('Plata a fost înregistrată.');
  expect(await figuresOf(owner)).toMatchObject({ expenses: 1000_00, vat: 210_00, bank: -200_00 });

  await press('Mai multe acțiuni');
  await press('Anulează achiziția');
  await fill({ 'Motiv (opțional)': 'Alt furnizor' });
  await press('Anulează achiziția');
  await see('Anulată de Ana Pop');
  expect(await figuresOf(owner)).toMatchObject({ expenses: 0, vat: 0, bank: 0 });
});

test('an invoice that is already booked is named, and the form stays filled', async () => {
  const owner = await anOwner();
  await aPurchase(owner, { fiscalCode: '18547290', number: 'FCT 0012' });
  await openAppAs(owner);
  await press('Achiziții');
  await press('Adaugă o achiziție');
  await fill({
    Furnizor: 'Bârsa',
    'Cod fiscal': 'RO18547290',
    Număr: 'fct12',
    'Total cu TVA': '59,50',
    'Din care TVA': '9,50',
  });
  await press('Înregistrează achiziția');
  await see(/deja înregistrat: Cherestea Bârsa SRL · FCT 0012/);
  expect(await field('Număr')).toHaveDisplayValue('fct12');
});

test('a new company’s first step puts its opening balance on the dashboard', async () => {
  await openAppAs(await anOwner());
  await press('Trece soldurile inițiale');
  await fill({ Suma: '2500' });
  await press('Înregistrează');
  expect(await seeFigure('Bancă', '2.500,00')).toBeOnTheScreen();
});
