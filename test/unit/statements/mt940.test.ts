import { readBankFile } from '../../../functions/src/statements/reading/readBankFile';
import { mt940Of, OWN_IBAN, textFile } from '../../support/bankFiles';

test.each([
  ['260302C300,00NTRF', '2026-03-02', 300_00],
  ['260302RC300,00NTRF', '2026-03-02', -300_00],
  ['260302RD90,NTRF', '2026-03-02', 90_00],
  ['260302DN691,3NTRF', '2026-03-02', -691_30],
  ['2612310104C1,NTRF', '2027-01-04', 1_00],
  ['2701021231C1,NTRF', '2026-12-31', 1_00],
])('the MT940 row %s is booked on %s for %d bani', async (row, date, amount) => {
  expect((await readBankFile(mt940Of(`:61:${row}`))).movements).toMatchObject([{ date, amount }]);
});

test.each([
  `000+23GOR 12+31${OWN_IBAN}+32AL\nFA SRL+33/`,
  `035~25GOR 12~32ALFA SRL  ~3\n3${OWN_IBAN}~`,
  `^20GO\n^21R 12\n^32ALFA SRL\n^38${OWN_IBAN}`,
])('the wrapped MT940 text %j gives the details, name and IBAN', async text => {
  const { movements } = await readBankFile(mt940Of(':61:260302C1,NTRF', `:86:${text}`));

  expect(movements).toMatchObject([{ partyName: 'ALFA SRL', text: `GOR 12 ALFA SRL ${OWN_IBAN}` }]);
});

test('an MT940 text that wraps inside a time is kept whole', async () => {
  const { movements } = await readBankFile(
    mt940Of(':61:260302C1,NTRF', ':86:ora 10', ':25:11 GOR 12'),
  );

  expect(movements).toMatchObject([{ text: 'ora 10:25:11 GOR 12' }]);
});

test('an MT940 file that stops before its closing balance is refused', async () => {
  await expect(readBankFile(textFile(':60F:C260301RON0,', ':61:260302C1,NTRF'))).rejects.toThrow(
    'cutShort',
  );
});
