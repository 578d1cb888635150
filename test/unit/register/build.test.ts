import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inventedFiscalCode } from '../../../dev/demo/invented';
import { buildRegister } from '../../../dev/register/build';
import { registerIn } from '../../../functions/src/register/dataSet';

jest.mock('firebase-functions/logger', () => ({ error: jest.fn() }));

const CODE = inventedFiscalCode(500);

const FIRM = {
  DENUMIRE: 'MOARA "ŞOIMUL" SRL',
  CUI: CODE,
  COD_INMATRICULARE: 'J08/7/2012',
  DATA_INMATRICULARE: '09/05/2012',
  ADR_JUDET: 'Braşov',
  ADR_LOCALITATE: 'Loc. Zărneşti, Oraş Zărneşti',
  ADR_DEN_STRADA: 'Str. Morii',
  ADR_NR_STRADA: '4',
  ADR_BLOC: 'B2',
  ADR_SCARA: '',
  ADR_ETAJ: '',
  ADR_APARTAMENT: '9',
  ADR_SECTOR: '',
  WEB: '',
};

const TAXPAYER = {
  COD_FISCAL: CODE,
  DENUMIRE: 'MOARA SOIMUL',
  TIP_CONTRIB: 'PJ',
  LOCALITATE: 'Mun. Arad',
  STRADA: 'Str. Podului',
  NR: '2',
  SECTOR: '',
  JUDET: 'ARAD',
  TVA: 'DA',
  DATA_RADIERE: '',
  STARE: 'INREGISTRAT',
};

let folder;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'register-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

function table(...rows) {
  return [Object.keys(rows[0]), ...rows.map(Object.values)].map(row => row.join('^')).join('\r\n');
}

const status = (COD, COD_INMATRICULARE = FIRM.COD_INMATRICULARE) => ({ COD_INMATRICULARE, COD });

function saved(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

function build({ firms = table(FIRM), statuses = table(status(1048)), taxpayers, encoding } = {}) {
  const files = {
    firms: saved('firms.csv', firms),
    statuses: saved('statuses.csv', statuses),
    taxpayers: taxpayers ? [{ path: saved('taxpayers.txt', taxpayers), encoding }] : [],
    asOf: '2026-12-01',
  };
  return buildRegister(files, join(folder, 'set'));
}

const lookUp = (code = CODE) => registerIn(join(folder, 'set')).lookUp(code);

async function entryBuiltFrom(files, code?) {
  await build(files);
  return (await lookUp(code)).entry;
}

test.each([
  ['as published', text => `\ufeff${text}\r\n`],
  ['with Unix line ends', text => text.replaceAll('\r', '')],
  ['separated by bars', text => text.replaceAll('^', '|')],
  ['with padded values', text => text.replaceAll('^', ' ^ ')],
  ['with a title and empty rows', text => `Firme\n\n${text.replace('\n', '\n^^^\n')}\n\n`],
  ['with a lower-case header', text => text.replace(/.*/, header => header.toLowerCase())],
  ['with rows that end in a separator', text => `${text}^`],
])('the firms’ file gives the same company %s', async (_, respell) => {
  expect(await entryBuiltFrom({ firms: respell(table(FIRM)) })).toEqual({
    fiscalCode: CODE,
    name: 'MOARA "ȘOIMUL" SRL',
    regNumber: 'J08/7/2012',
    address: { street: 'Str. Morii, nr. 4, bl. B2, ap. 9', city: 'Zărnești', county: 'BV' },
    vatPayer: null,
    status: 'active',
    remark: null,
  });
});

test.each([
  ['Bucureşti', 'Bucureşti Sectorul 3', '', 'Sector 3'],
  ['MUNICIPIUL BUCURESTI', 'Bucureşti', '5', 'Sector 5'],
  ['Bucureşti', 'Bucureşti', '', ''],
  ['Cluj', 'Municipiul Cluj-Napoca', '', 'Cluj-Napoca'],
  ['Sibiu', 'Sat Sibiel, Comuna Orlat', '', 'Sat Sibiel, Comuna Orlat'],
])('in %s, “%s” with sector “%s” is “%s”', async (ADR_JUDET, ADR_LOCALITATE, ADR_SECTOR, city) => {
  const firms = table({ ...FIRM, ADR_JUDET, ADR_LOCALITATE, ADR_SECTOR });
  expect((await entryBuiltFrom({ firms })).address.city).toBe(city);
});

test.each([
  [[1048, 2069], 'active', null],
  [[1048, 1107], 'active', 'insolvent'],
  [[1074, 1048], 'inactive', 'suspended'],
  [[1049, 1084, 1052], 'inactive', 'struckOff'],
  [[2069], null, null],
])('the codes %j mean status %s with remark %s', async (codes, expected, remark) => {
  const statuses = table(status(1048, 'J01/1/2001'), ...codes.map(code => status(code)));
  expect(await entryBuiltFrom({ statuses })).toMatchObject({ status: expected, remark });
});

test('a company that moved county is listed by the registration that stands', async () => {
  const moved = { ...FIRM, COD_INMATRICULARE: 'J32/9/2012', ADR_JUDET: 'Sibiu' };
  const statuses = table(status(1084), status(1048, 'J32/9/2012'));
  expect(await entryBuiltFrom({ firms: table(FIRM, moved, FIRM), statuses })).toMatchObject({
    regNumber: 'J32/9/2012',
    status: 'active',
  });
});

test.each([
  ['DA', true],
  ['NU', false],
  ['', null],
])(
  'the taxpayers’ “%s” adds the VAT status %s and keeps the registered name',
  async (TVA, vatPayer) => {
    const entry = await entryBuiltFrom({ taxpayers: table({ ...TAXPAYER, TVA }) });
    expect(entry).toMatchObject({ name: 'MOARA "ȘOIMUL" SRL', vatPayer });
  },
);

test.each([
  ['has no known status', {}, expect.objectContaining({ name: 'MOARA SOIMUL', status: null })],
  [
    'is inactive once struck off',
    { DATA_RADIERE: '01.02.2020' },
    expect.objectContaining({ status: 'inactive' }),
  ],
  ['is left out when it is a private person', { TIP_CONTRIB: 'PF' }, null],
])('a taxpayer that the trade register lacks %s', async (_, facts, expected) => {
  const COD_FISCAL = inventedFiscalCode(501);
  const taxpayers = table(TAXPAYER, { ...TAXPAYER, COD_FISCAL, ...facts });
  expect(await entryBuiltFrom({ taxpayers }, COD_FISCAL)).toEqual(expected);
});

test('a Windows-1250 file is refused by name until its encoding is given', async () => {
  const COD_FISCAL = inventedFiscalCode(501);
  const taxpayers = Buffer.from(table({ ...TAXPAYER, COD_FISCAL, DENUMIRE: '\xaaURA' }), 'latin1');
  await expect(build({ taxpayers })).rejects.toThrow(/taxpayers\.txt.*utf-8/);
  const entry = await entryBuiltFrom({ taxpayers, encoding: 'windows-1250' }, COD_FISCAL);
  expect(entry.name).toBe('ȘURA');
});

test('rows with no code are left out, and broken ones are counted', async () => {
  const firms = `${table(FIRM, { ...FIRM, CUI: '0' }, { ...FIRM, CUI: '' })}\nRUPT SRL^19`;
  const { companies, tallies } = await build({ firms });
  expect(companies).toBe(1);
  expect(tallies[1]).toMatchObject({ used: 1, unused: 2, broken: 1 });
});

test.each([
  ['other columns', table(TAXPAYER), /firms\.csv.*DENUMIRE, CUI/],
  [
    'codes that a spreadsheet rewrote',
    table({ ...FIRM, CUI: '8.1E+07' }),
    /firms\.csv.*valid code/,
  ],
])('a file with %s is refused, and the earlier set stays', async (_, firms, reason) => {
  await build();
  await expect(build({ firms })).rejects.toThrow(reason);
  expect((await lookUp()).entry.fiscalCode).toBe(CODE);
});

test('a set of several shards finds companies in each', async () => {
  const codes = Array.from({ length: 20_000 }, (_, serial) => inventedFiscalCode(serial));
  await build({ firms: table(...codes.map(CUI => ({ ...FIRM, CUI }))) });
  const answers = await Promise.all(codes.slice(-30).map(code => lookUp(code)));
  expect(readdirSync(join(folder, 'set'))).toContain('2.jsonl');
  expect(answers.map(({ entry }) => entry.fiscalCode)).toEqual(codes.slice(-30));
});

test('a code that the set lacks is not found, with the set’s source and date', async () => {
  await build();
  expect(await lookUp(CODE.slice(0, 4))).toEqual({
    entry: null,
    source: 'ONRC, data.gov.ro (CC BY 4.0)',
    asOf: '2026-12-01',
  });
});

test('a set with a missing shard is unavailable, which is not the same as not found', async () => {
  await build();
  rmSync(join(folder, 'set', '0.jsonl'));
  await expect(lookUp()).rejects.toThrow('register.unavailable');
});
