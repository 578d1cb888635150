import { suggest } from '../../../../src/domain/documents/suggestion/suggest';
import type { OwnCompany, Suggestion } from '../../../../src/domain/documents/suggestion/types';
import { fileTypeOf } from './fileType';
import type { Page } from './Page';

export interface DocumentReading {
  text: string;
  pageCount: number;
  /** The first page, upright, as a JPEG of a few kilobytes. */
  thumbnail: Buffer;
  suggestion: Suggestion;
}

interface PageReading {
  text: string;
  /** Degrees clockwise that set the page upright. */
  turn: number;
  /** Reads the page again, with the engine that is better at figures. */
  figures?: () => Promise<string>;
}

/** A purchase has its parties and totals on its first pages; annexes follow. */
const PAGES_READ_TWICE = 3;

/** Throws an `AppError` for a file that is locked, damaged, past a limit or of another type. */
export async function readDocument(bytes: Buffer, company: OwnCompany): Promise<DocumentReading> {
  const pages = await open(bytes);
  const readings: PageReading[] = [];
  for (const page of pages) {
    readings.push(await readPage(page, readings.length < PAGES_READ_TWICE));
  }
  const text = readings
    .map(reading => reading.text)
    .join('\n')
    .trim();
  const prose = { text, exact: pages.every(page => !page.scanned) };
  const suggestion = suggest([prose], company);
  const thumbnail = await pages[0].thumbnail(readings[0].turn);
  const result = { text, pageCount: pages.length, thumbnail, suggestion };

  const mayBePurchase = suggestion.category === 'accounting' || !suggestion.sure;
  if (!mayBePurchase || !readings.some(reading => reading.figures)) {
    return result;
  }
  const reread = await Promise.all(readings.map(reading => reading.figures?.()));
  const figures = readings.map((reading, i) => reread[i] ?? reading.text).join('\n');
  return {
    ...result,
    // Each engine finds words that the other misses.
    text: [text, ...reread].join('\n').trim(),
    suggestion: suggest([{ text: figures, exact: false }, prose], company),
  };
}

// The libraries behind these imports take long to load, so a file loads only those that it needs.
async function open(bytes: Buffer): Promise<Page[]> {
  if (fileTypeOf(bytes) === 'application/pdf') {
    const { openPdf } = await import('./pdf');
    return openPdf(bytes);
  }
  const { openPhoto } = await import('./photo');
  return [await openPhoto(bytes)];
}

async function readPage(page: Page, mayReadTwice: boolean): Promise<PageReading> {
  const asWritten = { text: page.ownText, turn: 0 };
  if (!page.scanned) {
    return asWritten;
  }
  const { findText, readFigures, readProse, uprightTurn } = await import('./recognition/scan');
  const scan = await findText(await page.draw());
  if (!scan) {
    return asWritten;
  }
  return {
    text: `${await readProse(scan)}\n${page.ownText}`.trim(),
    turn: uprightTurn(scan),
    figures: mayReadTwice ? () => readFigures(scan) : undefined,
  };
}
