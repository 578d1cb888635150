import { waitFor } from '@testing-library/react-native';
import { field, fill, openAppAs, press, see, seeNoMore } from '../../support/app';
import { aDocument, namesFound } from '../../support/documents';
import { anOwner } from '../../support/people';

async function openDocument(details = {}) {
  const owner = await anOwner();
  const { name } = await aDocument(owner, details);
  const { device } = await openAppAs(owner);
  await press('Documente');
  await see('De confirmat');
  await press(name);
  await see('Detalii');
  return { owner, device };
}

test('an unsure suggestion says so, and the user files the document elsewhere', async () => {
  const { owner } = await openDocument({ sure: false });
  await see(/Nu suntem siguri/);
  await press('Personal');
  await press('Confirmă');
  await see('Distribuie');
  expect(await namesFound(owner, '', { category: 'hr', type: 'other' })).toEqual(['Hârtie']);
});

test('a renamed document is shared under its new name', async () => {
  const { device } = await openDocument();
  await press('Mai multe acțiuni');
  await press('Redenumește');
  await fill({ 'Numele documentului': 'Contract Arnica' });
  await press('Salvează');
  await seeNoMore('Salvează');
  await see('Contract Arnica');
  await press('Mai multe acțiuni');
  await press('Distribuie');

  await waitFor(() =>
    expect(device.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Contract Arnica.pdf' }),
    ),
  );
});

test('an archived document is found with the filter, and restored', async () => {
  const { owner } = await openDocument();
  await press('Mai multe acțiuni');
  await press('Arhivează');
  await see('Documentul este în arhivă.');
  await press('Înapoi');
  await see('Niciun document încă');

  await press('Firmă');
  await see('Niciun document în această categorie');
  await press('Filtre');
  await press('Arhivate');
  await press('Aplică');
  await press('Arhivat');
  await press('Scoate din arhivă');
  await see('Confirmă');

  expect(await namesFound(owner, '')).toEqual(['Hârtie']);
});

test('a scanned invoice is booked from what was read, and is not offered for booking again', async () => {
  const purchase = {
    supplierName: 'Molidul Alb SRL',
    fiscalCode: '31415920',
    number: 'MOL 204',
    date: '2025-11-03',
    vat: null,
    gross: 121_000,
  };
  await openDocument({ category: 'accounting', type: 'purchaseInvoice', purchase });

  await press('Confirmă și înregistrează achiziția');
  expect(await field('Total cu TVA')).toHaveDisplayValue(/1\.?210/);
  expect(await field('Din care TVA')).toHaveDisplayValue('');
  await fill({ 'Din care TVA': '210' });
  await press('Înregistrează achiziția');

  expect(await see('Vezi achiziția înregistrată')).toBeOnTheScreen();
});
