import { readBankFile } from '../../../functions/src/statements/reading/readBankFile';
import { csvStatement, OWN_IBAN, textFile, workbook } from '../../support/bankFiles';

const amountsIn = async bytes => (await readBankFile(bytes)).movements.map(({ amount }) => amount);

test('an ING file joins undated lines across pages, and closes on its first row', async () => {
  const header = 'Data,,,Detalii tranzactie,Debit,,Credit,Balanta';
  const file = await readBankFile(
    textFile(
      header,
      '14 martie 2026,,,Incasare,,,"1.200,00","1.290,00"',
      ',,,Ordonator:ALFA SRL,,,,',
      ',Director,,,,Director,,',
      'Titular cont: GORUN,,,,,,,',
      header,
      ',verificat,,Detalii:GOR 12,,,,',
      '02 martie 2026,,,Cumparare POS,"10,00",,,"90,00"',
    ),
  );

  expect(file).toMatchObject({
    movements: [
      {
        amount: 1200_00,
        partyName: 'ALFA SRL',
        text: 'Incasare Ordonator:ALFA SRL Detalii:GOR 12',
      },
      { amount: -10_00, date: '2026-03-02' },
    ],
    closings: [{ date: '2026-03-14', amount: 1290_00 }],
  });
});

test.each([
  ['whole header', ',Data,,,Detalii tranzactie,,Debit,Credit,Balanta'],
  ['first title', ',Data,,Detalii tranzactie,,Debit,Credit,Balanta'],
])('an ING file whose %s is indented keeps its debits and credits apart', async (_, header) => {
  const bytes = textFile(
    header,
    '14 martie 2026,,,Incasare,,,"30,00","120,00"',
    '02 martie 2026,,,Cumparare POS,,"10,00",,"90,00"',
  );

  expect(await amountsIn(bytes)).toEqual([30_00, -10_00]);
});

test('a page with other columns than the first loses no rows', async () => {
  const bytes = textFile(
    'Data,Detalii tranzactie,Debit,Credit,Balanta',
    '14 martie 2026,Incasare,,"30,00","120,00"',
    'Data,,,,Detalii tranzactie,Debit,Credit',
    '02 martie 2026,,,,Cumparare POS,"10,00",',
  );

  expect(await amountsIn(bytes)).toEqual([30_00, -10_00]);
});

test.each(['RULAJ ZI', 'Total rulaje', 'Rulaj debitor', 'Sold final la 02.03.2026'])(
  'a dated line that says "%s" is no payment',
  async text => {
    const bytes = csvStatement([
      ['2026-03-02', -5, 'Total Petrol'],
      ['2026-03-02', -5, text],
    ]);

    expect(await amountsIn(bytes)).toEqual([-5_00]);
  },
);

test.each([
  ['D', 'C'],
  ['Plată', 'Încasare'],
  ['IESIRE', 'INTRARE'],
])('amounts without a sign take it from %s and %s', async (out, into) => {
  const bytes = textFile('Data,Tip,Suma', `2026-03-02,${out},10`, `2026-03-02,${into},30`);

  expect(await amountsIn(bytes)).toEqual([-10_00, 30_00]);
});

test.each(['luni, 2 martie 2026', '02MAR2026'])('"%s" is 2 March', async date => {
  const { movements } = await readBankFile(textFile('Data;Suma', `${date};10`));

  expect(movements).toMatchObject([{ date: '2026-03-02' }]);
});

test('each sheet of a workbook is read, in its own currency', async () => {
  const sheet = currency => [
    ['Moneda:', currency],
    ['Data', 'Suma'],
    ['2026-03-02', 10],
  ];

  const { movements } = await readBankFile(await workbook(sheet('RON'), [['Note']], sheet('EUR')));

  expect(movements).toMatchObject([{ currency: 'RON' }, { currency: 'EUR' }]);
});

test('a workbook with a copy of a sheet is refused, rather than read twice', async () => {
  const sheet = [
    ['Data', 'Suma'],
    ['2026-03-02', 10],
  ];

  await expect(readBankFile(await workbook(sheet, sheet))).rejects.toThrow('sheetsOverlap');
});

test('a second account under the first is refused, rather than taken for it', async () => {
  const rows = [['2026-03-02', 10, 'Incasare']];
  const bytes = textFile(
    csvStatement(rows),
    csvStatement(rows, { account: 'RO22CCCC0000000000005678' }),
  );

  await expect(readBankFile(bytes)).rejects.toThrow('secondAccount');
});

test('a BCR file closes at its opening balance plus its rows, without the summary', async () => {
  const file = await readBankFile(
    textFile(
      'Valuta,Sold contabil initial,Data finalizarii tranzactiei,Tranzactii finalizate (detalii),Debit (suma),Credit (suma),Total debit (suma),Sold contabil final',
      'RON,"2,000.00",02.03.2026,Chirie,"1,500.00",0.00,0.00,0.00',
      ',,31.03.2026,,,,,',
    ),
  );

  expect(file).toMatchObject({ movements: [{ amount: -1500_00 }], closings: [{ amount: 500_00 }] });
});

test.each(['15.00', '-15.00'])(
  'a BT debit of %s is money out of the account in the title',
  async debit => {
    const { movements } = await readBankFile(
      textFile(
        `Numar cont:,${OWN_IBAN} EUR`,
        'Data tranzactie,Data valuta,Descriere,Referinta tranzactiei,Debit,Credit,Sold contabil',
        `2026-03-02,2026-03-01,Total Petrol,R1,${debit},,85.00`,
        `Total,,,,${debit},,`,
      ),
    );

    expect(movements).toMatchObject([
      { date: '2026-03-02', amount: -15_00, currency: 'EUR', account: OWN_IBAN },
    ]);
  },
);

test.each(['02/03/2026', new Date('2026-03-02')])(
  'a Raiffeisen workbook dated %s is of 2 March',
  async date => {
    const bytes = await workbook([
      ['Cod IBAN:', OWN_IBAN],
      ['Sold initial', 'Sold final'],
      [2000, 749.5],
      [
        'Data inregistrare',
        'Suma debit',
        'Suma credit',
        'Cod fiscal beneficiar',
        'Nume/Denumire\nordonator/beneficiar',
      ],
      [date, 1250.5, null, 18547290, 'BETA SRL'],
    ]);

    expect(await readBankFile(bytes)).toMatchObject({
      movements: [{ date: '2026-03-02', amount: -1250_50, text: 'BETA SRL 18547290' }],
      closings: [{ amount: 749_50 }],
    });
  },
);

test('a Revolut file counts completed rows, with their fees of either sign', async () => {
  const { movements } = await readBankFile(
    textFile(
      'Date completed (UTC),State,Description,Payment currency,Amount,Fee,Total amount',
      '2026-03-02,COMPLETED,A,RON,-10.00,0.50,',
      '2026-03-02,COMPLETED,B,RON,-10.00,-0.50,',
      '2026-03-02,COMPLETED,C,RON,-10.00,-0.50,-10.50',
      '2026-03-03,REVERTED,D,RON,-99.00,0,-99.00',
      '2026-03-03,EXPIRED,E,RON,-99.00,0,-99.00',
      ',CREATED,F,RON,-99.00,0,-99.00',
    ),
  );

  expect(movements.map(({ amount }) => amount)).toEqual([-10_50, -10_50, -10_50]);
});

describe('a fee column beside debit and credit', () => {
  const tableOf = rows =>
    textFile('Data,Detalii,Debit,Credit,Comision,Sold', ...rows.map(row => `2026-03-02,${row}`));

  test.each([
    [
      'is taken off with no balance',
      ['A,100,,2,', 'B,,50,-1,', 'C,10,,0,'],
      [-102_00, 49_00, -10_00],
    ],
    ['is taken off when the balance says so', ['A,,50,,550', 'B,100,,2,448'], [50_00, -102_00]],
    ['counts once when the debit holds it', ['A,,50,,550', 'B,102,,2,448'], [50_00, -102_00]],
    ['counts once with the newest row first', ['B,102,,2,448', 'A,,50,,550'], [-102_00, 50_00]],
    ['is checked against the opening balance', ['Sold initial,,,,550', 'B,102,,2,448'], [-102_00]],
    ['can be all of a debit', ['A,,50,,550', 'B,5,,5,545'], [50_00, -5_00]],
    ['can be all that a row has', ['A,,,5,', ',,,3,'], [-5_00, -3_00]],
  ])('%s', async (_, rows, amounts) => {
    expect(await amountsIn(tableOf(rows))).toEqual(amounts);
  });

  test('is refused when it equals the debit and no balance explains it', async () => {
    await expect(amountsIn(tableOf(['A,5,,5,']))).rejects.toThrow('feeUnclear');
  });
});

test.each([
  [',Chirie,-100.00,RON', 'noDate'],
  ['ieri,Chirie,-100.00,RON', 'badDate'],
  ['2026-03-02,Chirie,,RON', 'noAmount'],
  ['2026-03-02,Chirie,-100,50,RON', 'rowTooWide'],
  ['2026-03-02,Chirie,-100.00,dolari', 'unknownCurrency'],
])('the row %s is refused with %s, rather than lost or guessed', async (line, reason) => {
  await expect(readBankFile(textFile('Data,Descriere,Suma,Moneda', line))).rejects.toThrow(reason);
});

test('a statement of more than 10,000 rows is refused', async () => {
  const bytes = csvStatement(Array(10_001).fill(['2026-03-02', 1, 'a']));

  await expect(readBankFile(bytes)).rejects.toThrow('tooManyRows');
});
