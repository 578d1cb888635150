import { waitFor } from '@testing-library/react-native';
import { dayInBucharest } from '../../../src/domain/dates/bucharest';
import { closeApp, openAppAs, press, see } from '../../support/app';
import { aBookEvent, aPurchase } from '../../support/books';
import { seeFigure } from '../../support/dashboard';
import { anAccountantAndClient, anOwner } from '../../support/people';

test('what the accountant books shows on the client’s open dashboard', async () => {
  const { accountant, client } = await anAccountantAndClient();
  await openAppAs(client);
  await seeFigure('TVA de recuperat', '0,00');

  await aBookEvent(accountant, 'tillSales', 238_00, { vat: 38_00, byCard: 38_00 });
  await aPurchase(accountant, { gross: 59_50, vat: 9_50 });
  expect(await seeFigure('Profit', '150,00')).toBeOnTheScreen();
  expect(await seeFigure('Casă', '200,00')).toBeOnTheScreen();
  expect(await seeFigure('TVA de plată', '28,50')).toBeOnTheScreen();
});

test('a tile opens its metric, where an entry of a past year leads to its source', async () => {
  const owner = await anOwner();
  const lastYear = Number(dayInBucharest(owner.now()).slice(0, 4)) - 1;
  await aPurchase(owner, { date: `${lastYear}-06-15`, description: 'Scânduri' });
  await openAppAs(owner);
  await press('Cheltuieli');
  await press('An');
  await see(`față de ${lastYear}: 50,00 lei`);
  await press('Perioada anterioară');
  await press('Cherestea Bârsa SRL');
  expect(await see('Scânduri')).toBeOnTheScreen();
});

test('the layout that the accountant saves is the client’s too, and shapes the PDF', async () => {
  const { accountant, client } = await anAccountantAndClient({ name: 'Pop & Fiii <Vest> SRL' });
  await aBookEvent(client, 'otherIncome', 1234_56);
  await openAppAs(accountant);
  await press('Rapoarte');
  await press('Personalizează');
  await see('Indicatori');
  await press('Stoc de mărfuri');
  await press('Trimestru');
  await press('Salvează');
  await see(/^T\d 20\d\d$/);
  closeApp();

  const { device } = await openAppAs(client);
  await press('Rapoarte');
  await press('Exportă PDF');
  await waitFor(() => expect(device.printToPdf).toHaveBeenCalled());
  const [{ html, fileName }] = device.printToPdf.mock.calls[0];
  expect(fileName).toMatch(/^Raport financiar T\d/);
  expect(html.match(/<svg/g)).toHaveLength(8);
  expect(html).toContain('1.234,56\u00a0lei');
  expect(html).not.toMatch(/Stoc de mărfuri|<Vest>/);
});
