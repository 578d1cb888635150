import { strToU8, unzipSync, zipSync } from 'fflate';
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
