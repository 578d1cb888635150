import type { Page } from './Page';

export interface PageReading {
  text: string;
  /** Degrees clockwise that set the page upright. */
  turn: number;
  /** Reads the page again, with the slower engine that is better at figures. */
  figures: () => Promise<string>;
}

// The engines are slow to load, so they are imported only for a page that needs them.
export async function readPage(page: Page): Promise<PageReading> {
  if (!page.scanned) {
    return { text: page.ownText, turn: 0, figures: () => drawnFigures(page) };
  }
  const { readScan } = await import('./recognition/readScan');
  const reading = await readScan(await page.draw());
  return { ...reading, text: `${reading.text}\n${page.ownText}`.trim() };
}

/** A PDF may list its labels apart from their values, which only the drawn page puts together. */
async function drawnFigures(page: Page): Promise<string> {
  const { readOnlyFigures } = await import('./recognition/readScan');
  return readOnlyFigures(await page.draw());
}
