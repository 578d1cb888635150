import { untouchedWageMonth } from '../../../src/domain/books/wages';
import { withProposals } from '../../../src/domain/statements/matching/propose';
import { OWN_IBAN } from '../../support/bankFiles';

const ALFA_IBAN = 'RO11BBBB0000000000001234';
const SAVINGS_IBAN = 'RO22CCCC0000000000005678';
const ALFA = {
  partyId: 'alfa',
  partyName: 'Alfa Construct S.R.L.',
  partyCodes: ['18547290', ALFA_IBAN],
};
const RUSU = { partyId: 'rusu', partyName: 'Ion Rusu', partyCodes: [] };

function aPaper(number, lei, details = ALFA) {
  return { id: number, number, date: '2026-03-01', open: lei * 100, isIncoming: true, ...details };
}

function anEntry(id, kind, lei, label = '') {
  const source = { type: kind === 'receipt' ? 'invoice' : 'bookEvent', id };
  return {
    id,
    kind,
    source,
    label,
    date: '2026-03-09',
    amount: lei * 100,
    open: Math.abs(lei) * 100,
  };
}

const BOOKS = {
  invoices: [
    aPaper('GOR 0015', 77, RUSU),
    aPaper('GOR 0014', 500),
    aPaper('GOR 0013', 250),
    aPaper('GOR 0012', 100),
  ],
  purchases: [
    aPaper('CB/2026/0044', 60, {
      partyId: 'cb',
      partyName: 'Cherestea Bârsa SRL',
      partyCodes: [],
      isIncoming: false,
    }),
  ],
  entries: [],
  wageMonths: [untouchedWageMonth('2026-02')],
  ownIbans: [OWN_IBAN, SAVINGS_IBAN],
  lockedThrough: null,
  today: '2026-04-01',
};

/** For each `[lei, text]` of 10 March: its state, then what it is matched to. */
function proposalsFor(rows, books = {}) {
  const usual = {
    account: OWN_IBAN,
    date: '2026-03-10',
    currency: 'RON',
    partyName: '',
    isFee: false,
  };
  const read = rows.map(([lei, text, details]) => ({
    ...usual,
    amount: lei * 100,
    text,
    ...details,
  }));
  return withProposals(read, { ...BOOKS, ...books }).map(({ state, match }) => {
    const target = match?.parts?.map(({ id }) => id).join(' + ') ?? match?.event ?? match?.kind;
    return [state, target, match?.wageMonth].filter(Boolean).join(' ');
  });
}

test.each([
  [100, 'cv fact gor12', 'sure GOR 0012'],
  [100, 'Seria GOR nr. 0012', 'sure GOR 0012'],
  [250, 'Incasare C.I.F.:RO18547290', 'sure GOR 0013'],
  [250, `Incasare ${ALFA_IBAN}`, 'sure GOR 0013'],
  [250, 'SC ALFA CONSTRUCT SRL', 'sure GOR 0013'],
  [77, 'RUSU ION', 'sure GOR 0015'],
  [600, 'GOR 12, GOR 14', 'sure GOR 0012 + GOR 0014'],
  [600, 'Cvf 0012, 0014 ALFA CONSTRUCT', 'sure GOR 0012 + GOR 0014'],
  [350, 'ALFA CONSTRUCT', 'sure GOR 0012 + GOR 0013'],
  [750, 'ALFA CONSTRUCT', 'unsure GOR 0013 + GOR 0014'],
  [200, 'avans GOR 14 ALFA CONSTRUCT', 'sure GOR 0014'],
  [40, 'ALFA CONSTRUCT', 'unsure GOR 0012'],
  [100, 'GOR 9 ALFA CONSTRUCT', 'unsure GOR 0012'],
  [100, 'GOR 12 ION RUSU', 'unsure GOR 0012'],
  [500, 'Incasare', 'unsure GOR 0014'],
  [9000, 'GOR 12 ALFA CONSTRUCT', 'unsure GOR 0012'],
  [-100, 'GOR 12 ALFA CONSTRUCT', 'unsure'],
  [-60, 'Plata CB 2026/44', 'sure CB/2026/0044'],
  [-60, 'CHERESTEA BARSA', 'sure CB/2026/0044'],
  [-5, 'Comision plata CB/2026/0044 CHERESTEA BARSA', 'sure feePaid'],
  [-35, 'Plata la POS comision tranzactie 0.00 RON', 'unsure'],
  [-300, 'Retragere numerar ATM', 'sure cashWithdrawn'],
  [300, 'Depunere numerar', 'sure cashDeposited'],
  [-300, `Alimentare ${SAVINGS_IBAN}`, 'sure transfer'],
  [-2700, 'Salariu februarie', 'sure wagesPaid 2026-02'],
  [-2700, 'Avans salariu', 'unsure wagesPaid 2026-03'],
  [-900, 'Bugetul de stat CAS CASS 02/2026', 'sure wageTaxesPaid 2026-02'],
  [-900, 'TVA RO00TREZ0000000000000001', 'sure vatPaid'],
  [-900, 'Bugetul de stat', 'unsure taxPaid'],
  [-900, 'Bugetul de stat TVA si CAS februarie', 'unsure vatPaid'],
])('%d lei with the text "%s" is %s', (lei, text, proposal) => {
  expect(proposalsFor([[lei, text]])).toEqual([proposal]);
});

test('an invoice goes to the row that names it, and to no other', () => {
  expect(
    proposalsFor([
      [77, 'ION RUSU'],
      [77, 'GOR 15'],
    ]),
  ).toEqual(['unsure', 'sure GOR 0015']);
});

test('of two invoices alike, the older is proposed but not sure', () => {
  const invoices = [aPaper('GOR 2', 100), aPaper('GOR 1', 100)];

  expect(proposalsFor([[100, 'ALFA CONSTRUCT']], { invoices })).toEqual(['unsure GOR 1']);
});

test.each([
  [100, 'ALFA CONSTRUCT', 'sure one'],
  [130, 'ALFA CONSTRUCT', 'sure one + two'],
  [30, 'Incasare', 'unsure two'],
  [100, 'GOR 12', 'unsure GOR 0012'],
])(
  'beside receipts of 100 and 30 entered by hand, %d lei from "%s" is %s',
  (lei, text, proposal) => {
    const entries = [
      anEntry('one', 'receipt', 100, 'GOR 0008 · Alfa Construct SRL'),
      anEntry('two', 'receipt', 30, 'GOR 0009 · Alfa Construct SRL'),
    ];

    expect(proposalsFor([[lei, text]], { entries })).toEqual([proposal]);
  },
);

test('each salary is a part of the wages that were recorded as one total', () => {
  const entries = [anEntry('total', 'wagesPaid', -5000)];

  expect(
    proposalsFor(
      [
        [-2700, 'Salariu Ana'],
        [-2300, 'Salariu Dan'],
      ],
      { entries },
    ),
  ).toEqual(['sure total', 'sure total']);
});

test('a salary that the recorded total cannot cover is not sure', () => {
  const entries = [anEntry('total', 'wagesPaid', -2699)];

  expect(proposalsFor([[-2700, 'Salariu februarie']], { entries })).toEqual([
    'unsure wagesPaid 2026-02',
  ]);
});

test.each([
  ['2026-03-09', 'unsure total'],
  ['2026-02-28', 'sure feePaid'],
])('beside a total of fees recorded on %s, a fee of 2 March is %s', (date, proposal) => {
  const entries = [{ ...anEntry('total', 'feePaid', -120), date }];

  expect(proposalsFor([[-29, 'Comision', { date: '2026-03-02' }]], { entries })).toEqual([
    proposal,
  ]);
});

test('wages for a month whose payroll is paid in full are not sure', () => {
  const wageMonths = [{ id: '2026-02', payrollCost: 9000_00, paid: 9000_00 }];

  expect(proposalsFor([[-2700, 'Salariu februarie']], { wageMonths })).toEqual([
    'unsure wagesPaid 2026-02',
  ]);
});

test.each([
  [{ currency: 'EUR' }, {}, 'foreign'],
  [{}, { lockedThrough: '2026-03-31' }, 'locked GOR 0012'],
  [{}, { today: '2026-03-09' }, 'unsure GOR 0012'],
  [{ mayRepeat: true }, {}, 'unsure GOR 0012'],
])('a row with %j, in books with %j, is %s', (details, books, proposal) => {
  expect(proposalsFor([[100, 'GOR 12', details]], books)).toEqual([proposal]);
});
