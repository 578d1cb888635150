import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { wordsOf } from '../../../src/domain/text/fold';
import { pdfOf, pictureOf, plainPicture } from './makeFiles';
import { invoice, tillReceipt } from './papers';

const receipt = () => pictureOf(tillReceipt());
const scanOf = async lines => (await pictureOf(lines)).jpeg().toBuffer();
const turned = async degrees => (await receipt()).rotate(degrees, { background: 'grey' }).jpeg();

/** sharp writes only valid orientations, so the tag's value is overwritten. */
async function withOrientationZero() {
  const bytes = await (await turned(0)).withMetadata({ orientation: 6 }).toBuffer();
  const tag = Buffer.from('120103000100000006', 'hex');
  bytes[bytes.indexOf(tag) + tag.length - 1] = 0;
  return bytes;
}

async function inShadow() {
  const shadow = await plainPicture(700, 900, '#666').png().toBuffer();
  return (await receipt())
    .composite([{ input: shadow, gravity: 'east', blend: 'multiply' }])
    .png()
    .toBuffer();
}

const RECEIPTS = {
  'turned 90 degrees': async () => (await turned(90)).toBuffer(),
  'turned 180 degrees': async () => (await turned(180)).toBuffer(),
  'turned 270 degrees': async () => (await turned(270)).toBuffer(),
  'lying askew': async () => (await turned(17)).toBuffer(),
  'with EXIF orientation 6': async () =>
    (await turned(270)).withMetadata({ orientation: 6 }).toBuffer(),
  'with EXIF orientation 0': withOrientationZero,
  'half in shadow': inShadow,
};

const FILES = {
  ...RECEIPTS,
  stampedScan: async () =>
    pdfOf([{ scan: await scanOf(['', ...invoice()]), lines: ['Scanat cu telefonul'] }]),
  mixed: async () =>
    pdfOf([{ lines: ['Contract de comodat'] }, { scan: await scanOf(['Sediul este la Brasov']) }]),
  labelsApart: () =>
    pdfOf([
      {
        lines: invoice({ totals: ['Total de plata', 'Sold anterior', 'TVA'] }),
        column: [...Array(7).fill(''), '1.260,00', '50,00', '210,00'],
      },
    ]),
  blank: () => plainPicture(300, 400).png().toBuffer(),
};

let results;

// The engines load ES modules, which Jest cannot, so one run of the inspect command reads every file.
beforeAll(async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'raboj-reading-'));
  const names = Object.keys(FILES);
  for (const name of names) {
    writeFileSync(path.join(folder, name), await FILES[name]());
  }
  const paths = names.map(name => path.join(folder, name));
  const output = execFileSync('npm', ['run', '-s', 'inspect', '--', 'document', ...paths], {
    encoding: 'utf8',
  });
  rmSync(folder, { recursive: true });
  const lines = output.trim().split('\n');
  results = Object.fromEntries(names.map((name, i) => [name, JSON.parse(lines[i])]));
}, 300_000);

test.each(Object.keys(RECEIPTS))('a receipt %s is read', name => {
  expect(wordsOf(results[name].text)).toContain('tamplarie');
  expect(results[name].purchase).toMatchObject({
    fiscalCode: '31415920',
    date: '2026-11-03',
    vat: '10.50',
    gross: '60.50',
  });
});

test("a scan is recognised in spite of the scanner's own line of text", () => {
  expect(results.stampedScan.purchase).toMatchObject({ number: 'MOL 204', gross: '1210.00' });
});

test('a mixed PDF gives the words of both kinds of page', () => {
  expect(wordsOf(results.mixed.text)).toEqual(expect.arrayContaining(['comodat', 'brasov']));
});

test('a PDF that lists its labels apart from their values is read by its layout', () => {
  expect(results.labelsApart.purchase).toMatchObject({ vat: '210.00', gross: '1210.00' });
});

test('a picture with no text is kept, with an unsure suggestion', () => {
  expect(results.blank).toMatchObject({ text: '', type: 'other', sure: false });
});
