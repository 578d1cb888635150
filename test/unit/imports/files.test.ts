import { strToU8, unzipSync, zipSync } from 'fflate';
import { amountReader } from '../../../functions/src/files/table/amounts';
import { dayReader } from '../../../functions/src/files/table/days';
import { readTable } from '../../../functions/src/files/table/readTable';
import { parseXml } from '../../../functions/src/files/xml';
import { unzip } from '../../../functions/src/files/zip';
import { textFile, workbook } from '../../support/bankFiles';

const LAYOUT = { headings: { name: ['Nume'], sum: ['Sumă'] }, needs: [['name'], ['sum']] };

test.each([
  ['commas', ['Nume,Sumă', 'Ana,"1,5"']],
  ['semicolons and capitals', ['NUME;SUMA', 'Ana;1,5']],
  ['tabs and another order', ['Suma (lei)\tNume', '1,5\t Ana ']],
  ['a byte order mark and Windows line ends', ['\ufeffNume;Suma\r', 'Ana;1,5\r']],
  [
    'a title, a rule and empty rows',
    ['Listă, martie, 2026', '', 'Nume;Suma', '---', ';', 'Ana;1,5'],
  ],
  ['a header indented by a column', [';Nume;;Suma', 'Ana;;1,5;']],
  ['a repeated header whose columns move', ['Nume;;Suma', 'Nume;Suma;', 'Ana;1,5;']],
])('a table with %s gives the same row', async (_, lines) => {
  const { rows } = await readTable(textFile(...lines), LAYOUT);

  expect(rows.map(row => row.cells)).toEqual([{ name: 'Ana', sum: '1,5' }]);
});

test.each([
  ['missingColumns {"columns":"Sumă"}', textFile('Nume,Oraș', 'Ana,Arad')],
  ['unclosedQuote {"line":2}', textFile('Nume,Suma', '"Ana,1', 'Dan,2')],
  ['notUtf8', Buffer.from('Nume,Suma\nTâmpa,1', 'latin1')],
  ['notATable', textFile('%PDF-1.4')],
  ['emptyFile', textFile(' ')],
  ['tableTooLarge', textFile('Nume,Suma', 'a,1\n'.repeat(100_000))],
])('a file that cannot be read is refused with %s', async (reason, bytes) => {
  await expect(readTable(bytes, LAYOUT)).rejects.toThrow(reason);
});

test('a text keeps its symbols, and loses only control characters', async () => {
  const { rows } = await readTable(textFile('Nume;Suma', 'Casa 24 m² №1\0;1'), LAYOUT);

  expect(rows[0].cells.name).toBe('Casa 24 m² №1');
});

test('a workbook with a value in its farthest cell is refused, not filled in', async () => {
  const parts = unzipSync(await workbook([['Nume', 'Suma']]));
  const sheet =
    '<worksheet><sheetData><row r="9"><c r="XFD9"><v>1</v></c></row></sheetData></worksheet>';
  const bytes = Buffer.from(zipSync({ ...parts, 'xl/worksheets/sheet1.xml': strToU8(sheet) }));

  await expect(readTable(bytes, LAYOUT)).rejects.toThrow('tableTooLarge');
});

test('an archive that unpacks past the limit is refused', () => {
  const archive = Buffer.from(zipSync({ 'a.xml': new Uint8Array(41 * 1024 * 1024) }, { level: 1 }));

  expect(() => unzip(archive)).toThrow('unpacksTooLarge');
});

test.each([
  ['<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>', 'xmlDoctype'],
  ['<a><b></a>', 'brokenXml'],
  ['<a><b>1</b>', 'brokenXml'],
])('the XML %s is refused with %s', (xml, reason) => {
  expect(() => parseXml(textFile(xml))).toThrow(reason);
});

test.each([
  [['1.234,56'], 1234_56],
  [['1,234.56'], 1234_56],
  [['1 234,56 lei'], 1234_56],
  [['(12,50)'], -12_50],
  [['12,50-'], -12_50],
  [[0.1 + 0.2], 30],
  [['1.250', '3,5'], 1250_00],
  [['1.250', '2.000.000'], 1250_00],
  [['1.250', '3.5'], 1_25],
])('the first amount of the column %j is %d bani', (column, bani) => {
  expect(amountReader(column)(column[0], 2)).toBe(bani);
});

test.each([
  [['1.250', '300'], 'ambiguousAmount {"value":"1.250","line":2}'],
  [['1.250', '3,5', '3.5'], 'ambiguousAmount'],
  [['vreo 12'], 'badAmount'],
])('the first amount of the column %j is refused with %s', (column, reason) => {
  expect(() => amountReader(column)(column[0], 2)).toThrow(reason);
});

test.each([
  [['2026-03-02 10:15']],
  [['02.03.2026']],
  [['2.3.26']],
  [['02 MARTIE 2026']],
  [['2-Mar-26']],
  [['March 2, 2026']],
  [['20260302']],
  [[46083]],
  [['02/03/2026', '14/03/2026']],
  [['3/2/2026', '3/14/2026']],
])('the first date of the column %j is 2 March', column => {
  expect(dayReader(column)(column[0], 2)).toBe('2026-03-02');
});

test.each([
  [['02/03/2026', '04/03/2026'], 'ambiguousDate {"value":"02/03/2026","line":2}'],
  [['02/03/2026', '14/03/2026', '03/15/2026'], 'ambiguousDate'],
  [['31.02.2026'], 'badDate'],
])('the first date of the column %j is refused with %s', (column, reason) => {
  expect(() => dayReader(column)(column[0], 2)).toThrow(reason);
});
