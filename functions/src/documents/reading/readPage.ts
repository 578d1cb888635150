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
  const { findText, readFigures, readProse, uprightTurn } = await import('./recognition/scan');
  const scan = await findText(await page.draw());
  if (!scan) {
    return { text: page.ownText, turn: 0, figures: async () => '' };
  }
  return {
    text: `${await readProse(scan)}\n${page.ownText}`.trim(),
    turn: uprightTurn(scan),
    figures: () => readFigures(scan),
  };
}

/** A PDF may list its labels apart from their values, which only the drawn page puts together. */
async function drawnFigures(page: Page): Promise<string> {
  const { findText, readFigures } = await import('./recognition/scan');
  const scan = await findText(await page.draw());
  return scan ? readFigures(scan) : '';
}
