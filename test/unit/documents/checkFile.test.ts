import { checkFile } from '../../../src/domain/documents/checkFile';
import { MAX_PAGES } from '../../../src/domain/documents/limits';
import { pdfOf, plainPicture } from './makeFiles';

const check = bytes => checkFile(bytes.toString('latin1'));
const pdfWith = pages => pdfOf(Array(pages).fill({}));

test.each(['jpeg', 'png'])('a %s picture is known by its bytes', async format => {
  expect(check(await plainPicture(40, 30).toFormat(format).toBuffer())).toBe(`image/${format}`);
});

test('a PDF is accepted up to the limit on pages, and refused past it', () => {
  expect(check(pdfWith(MAX_PAGES))).toBe('application/pdf');
  expect(() => check(pdfWith(MAX_PAGES + 1))).toThrow('documents.tooManyPages');
});

test('a PNG that states 81 megapixels is refused', async () => {
  const png = await plainPicture(8, 8).png().toBuffer();
  png.writeUInt32BE(9000, 16);
  png.writeUInt32BE(9000, 20);
  expect(() => check(png)).toThrow('documents.tooManyPixels');
});

test('a JPEG that states 81 megapixels after its EXIF data is refused', async () => {
  const jpeg = await plainPicture(8, 8)
    .withExif({ IFD0: { Make: 'Telefon' } })
    .jpeg()
    .toBuffer();
  const frame = jpeg.indexOf('ffc0', 0, 'hex');
  jpeg.writeUInt16BE(9000, frame + 5);
  jpeg.writeUInt16BE(9000, frame + 7);
  expect(() => check(jpeg)).toThrow('documents.tooManyPixels');
});
