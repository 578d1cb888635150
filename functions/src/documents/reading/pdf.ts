import type { PDFiumDocument, PDFiumPage } from '@hyzyla/pdfium';
import sharp from 'sharp';
import { AppError } from '../../../../src/domain/errors/AppError';
import { wordsOf } from '../../../../src/domain/text/fold';
import { MAX_PAGES, MAX_SCANNED_PAGES } from '../../../../src/domain/documents/limits';
import type { Page } from './Page';
import { startPdfium } from './pdfium';
import {
  type Picture,
  scaled,
  scaleToArea,
  type Size,
  THUMBNAIL_SIDE,
  toThumbnail,
} from './picture';

/** A scan may carry this much text of its own: a scanner's mark, or a signature's stamp. */
const MAX_STAMP_LETTERS = 200;

/** An A4 page at 200 dots an inch. */
const DRAWING_PIXELS = 3_870_000;

export async function openPdf(bytes: Buffer): Promise<Page[]> {
  const library = await startPdfium();
  const pdf = await library.loadDocument(bytes).catch((error: Error) => {
    throw new AppError(
      /password|security/i.test(error.message)
        ? 'documents.passwordProtected'
        : 'documents.damaged',
    );
  });
  if (pdf.getPageCount() === 0) {
    throw new AppError('documents.damaged');
  }
  if (pdf.getPageCount() > MAX_PAGES) {
    throw new AppError('documents.tooManyPages', { max: MAX_PAGES });
  }
  const pages = Array.from(pdf.pages(), page => toPage(pdf, page));
  if (pages.filter(page => page.scanned).length > MAX_SCANNED_PAGES) {
    throw new AppError('documents.tooManyScannedPages', { max: MAX_SCANNED_PAGES });
  }
  return pages;
}

function toPage(pdf: PDFiumDocument, page: PDFiumPage): Page {
  const ownText = textOf(page);
  return {
    ownText,
    scanned: isScanned(page, ownText),
    // Drawing closes a page, so each drawing opens it again.
    draw: () => draw(pdf.getPage(page.number)),
    thumbnail: degrees => drawThumbnail(pdf.getPage(page.number), degrees),
  };
}

function textOf(page: PDFiumPage): string {
  try {
    // PDFium writes U+FFFE for a hyphen that ends a line.
    return page
      .getText()
      .replaceAll('\r\n', '\n')
      .replace(/\ufffe(?=\p{Ll})/gu, '')
      .replaceAll('\ufffe', '-\n');
  } catch {
    throw new AppError('documents.damaged');
  }
}

function isScanned(page: PDFiumPage, ownText: string): boolean {
  const letters = wordsOf(ownText).join('').length;
  // A font with no table of its characters gives symbols in place of letters.
  const isLegible = letters > ownText.replace(/[\s._-]/g, '').length / 2;
  if (!isLegible) {
    return page.getObjectCount() > 0;
  }
  return (
    letters <= MAX_STAMP_LETTERS &&
    [...page.objects()].some(({ type }) => type === 'image' || type === 'form')
  );
}

function sizeOf(page: PDFiumPage): Size {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  return { width: originalWidth, height: originalHeight };
}

async function draw(page: PDFiumPage): Promise<Picture> {
  const size = scaled(sizeOf(page), scaleToArea(sizeOf(page), DRAWING_PIXELS));
  const { data, width, height } = await page.render({ ...size, colorSpace: 'Gray' });
  return { pixels: data, width, height };
}

async function drawThumbnail(page: PDFiumPage, degrees: number): Promise<Buffer> {
  const size = scaled(sizeOf(page), scaleToArea(sizeOf(page), (2 * THUMBNAIL_SIDE) ** 2));
  const { data, width, height } = await page.render(size);
  return toThumbnail(sharp(data, { raw: { width, height, channels: 4 } }), degrees);
}
