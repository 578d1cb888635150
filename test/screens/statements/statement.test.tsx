import { choose, openAppAs, press, see } from '../../support/app';
import { csvStatement } from '../../support/bankFiles';
import { anInvoice, reread } from '../../support/invoices';
import { anOwner } from '../../support/people';
import { aPhonePicking } from '../../support/pickingPhone';

const DAY = '2026-03-10';

test('one tap books the sure rows, another is matched by hand, and the balances agree', async () => {
  const owner = await anOwner();
  await anInvoice(owner.on(DAY));
  const second = await anInvoice(owner.on(DAY));
  const rows = [
    [DAY, 238, 'GOR 1'],
    [DAY, -15, 'Comision'],
    [DAY, 100, 'Transfer primit'],
  ];
  await openAppAs(owner, { device: aPhonePicking(csvStatement(rows, { closing: 323 })) });
  await press('Facturare');
  await press('Încasări');
  await press(/^Extrase de cont/);
  await press('Importă un extras');

  await press('Confirmă 2 potriviri sigure');
  await see('2 operațiuni au fost confirmate.');
  await press(/^Transfer primit/);
  await choose('Ce reprezintă', 'invoices');
  await press(/^GOR 0002/);
  await press('Confirmă');

  expect(await see('Corespunde')).toBeOnTheScreen();
  expect((await reread(owner, second)).balance).toBe(138_00);
});
