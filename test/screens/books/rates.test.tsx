import { purchasesOf } from '../../../functions/src/books/purchases';
import { recordsOf } from '../../../functions/src/core/firestore';
import { fill, openAppAs, press, see } from '../../support/app';
import { anOwner } from '../../support/people';

test('a total split by rate gets each rate’s VAT, which can be corrected by a ban', async () => {
  const owner = await anOwner();
  await openAppAs(owner);
  await press('Achiziții');
  await press('Adaugă o achiziție');
  await fill({ Furnizor: 'Engros SRL', 'Total cu TVA': '232' });
  await press('Mai multe cote de TVA');
  await fill({ 'Total la 21%': '121', 'Total la 11%': '111', 'TVA 11%': '11,01' });
  await press('Înregistrează achiziția');
  await see('Achiziția a fost înregistrată.');

  expect(recordsOf(await purchasesOf(owner.companyId).get())).toMatchObject([
    { vat: 32_01, rates: [{ vat: 21_00 }, { vat: 11_01 }] },
  ]);
});
