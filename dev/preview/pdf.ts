import { PDFiumLibrary, type PDFiumPage } from '@hyzyla/pdfium';
import type { Browser } from 'playwright-core';
import sharp from 'sharp';
import type { PrintJob } from '../../src/device/Device';

/** The phone's 40 points. */
const MARGIN = `${40 / 72}in`;
const PICTURE_WIDTH = 1000;

export async function printPdf(
  browser: Browser,
  { html, landscape }: Omit<PrintJob, 'fileName'>,
): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    const margin = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };
    return await page.pdf({ format: 'A4', landscape, margin, printBackground: true });
  } finally {
    await page.close();
  }
}

async function drawPage(page: PDFiumPage): Promise<Buffer> {
  const scale = PICTURE_WIDTH / page.getOriginalSize().originalWidth;
  const { data, width, height } = await page.render({ scale });
  return sharp(data, { raw: { width, height, channels: 4 } })
    .png()
    .toBuffer();
}

/** A PNG of each page, since headless Chromium has no PDF viewer. */
export async function drawPdfPages(bytes: Uint8Array): Promise<Buffer[]> {
  const library = await PDFiumLibrary.init();
  const pdf = await library.loadDocument(bytes);
  const pictures: Buffer[] = [];
  for (const page of pdf.pages()) {
    pictures.push(await drawPage(page));
  }
  return pictures;
}
