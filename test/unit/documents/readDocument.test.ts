import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { MAX_PAGES, MAX_SCANNED_PAGES } from '../../../src/domain/documents/limits';
import { readDocument } from '../../../functions/src/documents/reading/readDocument';
import { pdfOf, pictureOf, plainPicture } from './makeFiles';
import { COMPANY, invoice } from './papers';

const file = name => readFileSync(path.join(__dirname, 'files', name));
const scan = async () => (await pictureOf(invoice())).jpeg().toBuffer();

test('a text PDF gives the text of every page and its purchase', async () => {
  const reading = await readDocument(
    pdfOf([{ lines: invoice() }, { lines: ['Depozit Braşov'] }]),
    COMPANY,
  );

  expect(reading).toMatchObject({
    pageCount: 2,
    text: [...invoice(), 'Depozit Braşov'].join('\n'),
    suggestion: { purchase: { gross: 121000 } },
  });
});

test('the thumbnail is a small JPEG', async () => {
  const { thumbnail } = await readDocument(pdfOf([{ lines: invoice() }]), COMPANY);

  expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'jpeg', width: 200 });
  expect(thumbnail.length).toBeLessThan(10_000);
});

test.each(['signed.pdf', 'owner-password.pdf'])('%s is read and left unchanged', async name => {
  const bytes = file(name);

  const { text } = await readDocument(bytes, COMPANY);

  expect(text).toContain('Contract de comodat');
  expect(bytes).toEqual(file(name));
});

test.each([
  ['a PDF with an opening password', 'passwordProtected', () => file('opening-password.pdf')],
  ['a PDF cut short', 'damaged', () => pdfOf([{}]).subarray(0, 40)],
  ['a JPEG cut short', 'damaged', async () => (await scan()).subarray(0, 9000)],
  ['a HEIC photo', 'heic', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
  ['a text file', 'unsupportedType', () => Buffer.from('Factura')],
  ['an empty file', 'unsupportedType', () => Buffer.alloc(0)],
  ['a long PDF', 'tooManyPages', () => pdfOf(Array(MAX_PAGES + 1).fill({}))],
  [
    'a long scan',
    'tooManyScannedPages',
    async () => pdfOf(Array(MAX_SCANNED_PAGES + 1).fill({ scan: await scan() })),
  ],
  [
    'a huge picture',
    'tooManyPixels',
    () => plainPicture(9000, 8000).jpeg({ optimiseCoding: false }).toBuffer(),
  ],
])('%s is refused as %s', async (_, reason, make) => {
  await expect(readDocument(await make(), COMPANY)).rejects.toMatchObject({
    code: `documents.${reason}`,
  });
});
