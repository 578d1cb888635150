import fc from 'fast-check';
import { readReceived } from '../../../functions/src/efactura/readReceived';
import { unzip } from '../../../functions/src/files/zip';
import { readBankFile } from '../../../functions/src/statements/reading/readBankFile';
import { sanitise } from '../../../src/domain/templates/sanitise';
import { workbook } from '../../support/bankFiles';
import { anyDamaged, anyDamagedBytes, resultOrRefusal, ROUNDS, SEED } from '../../support/damage';
import { agencyZip, supplierXml, zipOf } from '../../support/efactura';
import { unfitValuesIn } from './unfitValues';
import { PARSERS } from './parsers';
import { TEMPLATE } from '../../support/validFiles';

const ALLOWED_TAG =
  /<\/?(p|h1|h2|ol|ul|li|br|b|strong|i|em|u)( start(="\d+")?| style(="(text-align:\w+; ?)+")?)*( \/)?>/g;

const aWorkbook = () =>
  workbook([
    ['Data', 'Descriere', 'Suma'],
    [new Date('2026-03-02'), 'GOR 1', 238.5],
  ]);

function forAll(inputs, count, check) {
  return fc.assert(fc.asyncProperty(inputs, check), {
    seed: SEED,
    numRuns: count * ROUNDS,
    includeErrorInReport: true,
  });
}

const isReadOrRefusedBy = parse => async input => {
  const { result } = await resultOrRefusal(() => parse(input));
  expect(unfitValuesIn(result)).toEqual([]);
};

describe.each(PARSERS)('%s', (_, validTexts, parse) => {
  test('is read while it is whole', async () => {
    expect(await Promise.all(validTexts.map(text => parse(text)))).not.toContain(undefined);
  });

  test('is read or refused once it is damaged', () =>
    forAll(anyDamaged(validTexts), 300, isReadOrRefusedBy(parse)));
});

test('a damaged ZIP is read or refused', () =>
  forAll(anyDamagedBytes([agencyZip(supplierXml())]), 300, isReadOrRefusedBy(readReceived)));

test('a damaged workbook is read or refused', async () =>
  forAll(anyDamagedBytes([await aWorkbook()]), 100, isReadOrRefusedBy(readBankFile)));

test('a workbook with a damaged sheet is read or refused', async () => {
  const parts = Object.fromEntries(unzip(await aWorkbook()).map(part => [part.name, part.bytes]));
  const sheet = 'xl/worksheets/sheet1.xml';
  await forAll(
    anyDamaged([parts[sheet].toString()]),
    200,
    isReadOrRefusedBy(text => readBankFile(zipOf({ ...parts, [sheet]: text }))),
  );
});

test('no damage gets other markup than the editor’s past the sanitiser', () =>
  forAll(anyDamaged([TEMPLATE]), 1000, async text => {
    expect(sanitise(text).replace(ALLOWED_TAG, '')).not.toMatch(/[<>]/);
  }));
