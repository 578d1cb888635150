import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';

const FONT =
  '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding << /Differences [128 /scedilla] >> >>';

const stream = (entries, content) =>
  `<< ${entries} /Length ${content.length} >>\nstream\n${content}\nendstream`;

function textAt(left, lines) {
  const text = lines.map(line => `(${line.replaceAll('ş', '\x80')}) '`).join(' ');
  return `BT /Font 11 Tf 18 TL ${left} 285 Td ${text} ET`;
}

/** A page may have `lines` of text, a second `column`, and a `scan` (a JPEG from `pictureOf`). */
export function pdfOf(pages) {
  const objects = ['<< /Type /Catalog /Pages 2 0 R >>', ''];
  const add = object => `${objects.push(object)} 0 R`;
  const kids = pages.map(({ lines = [], column = [], scan }) => {
    const image =
      scan &&
      add(
        stream(
          '/Subtype /Image /Width 900 /Height 900 /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode',
          scan.toString('latin1'),
        ),
      );

    const drawing = scan ? 'q 300 0 0 300 0 0 cm /Scan Do Q' : '';
    const content = add(stream('', `${drawing} ${textAt(20, lines)} ${textAt(220, column)}`));
    const resources = `/Font << /Font ${FONT} >> /XObject << ${scan ? `/Scan ${image}` : ''} >>`;
    return add(
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 300 300] /Contents ${content} /Resources << ${resources} >> >>`,
    );
  });
  objects[1] = `<< /Type /Pages /Count ${kids.length} /Kids [${kids.join(' ')}] >>`;
  const body = objects.map((object, i) => `${i + 1} 0 obj\n${object}\nendobj\n`).join('');
  return Buffer.from(`%PDF-1.4\n${body}trailer\n<< /Root 1 0 R >>\n%%EOF`, 'latin1');
}

/** Drawn with the PDF library's own font, so that no system font is needed. */
export async function pictureOf(lines) {
  const library = await PDFiumLibrary.init();
  const pdf = await library.loadDocument(pdfOf([{ lines }]));
  const { data, width, height } = await pdf.getPage(0).render({ scale: 3 });
  return sharp(Buffer.from(data), { raw: { width, height, channels: 4 } });
}

export const plainPicture = (width, height, background = 'white') =>
  sharp({ create: { width, height, channels: 3, background } });
