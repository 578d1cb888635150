import { inventedFiscalCode } from '../../../dev/demo/invented';
import { openAppAs, press, see } from '../../support/app';
import { textFile } from '../../support/bankFiles';
import { anOwner } from '../../support/people';
import { aPhonePicking } from '../../support/pickingPhone';

test('a list of customers is previewed with its refusals, and the rest are added', async () => {
  const list = textFile('Denumire;CUI', `Alfa SRL;${inventedFiscalCode(7)}`, 'Beta SRL;1234');
  await openAppAs(await anOwner(), { device: aPhonePicking(list) });
  await press('Facturare');
  await press('Clienți');
  await press('Importă clienți');
  await press('Alege fișierul');
  await see('CUI: Codul fiscal nu este valid. Verifică cifrele.');

  await press('Adaugă un client');

  await see('Un client a fost adăugat.');
  expect(await see('Alfa SRL')).toBeOnTheScreen();
});
