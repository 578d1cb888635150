import { suggest } from '../../../../src/domain/documents/suggestion/suggest';
import type {
  OwnCompany,
  Suggestion,
  Transcript,
} from '../../../../src/domain/documents/suggestion/types';
import { wordsOf } from '../../../../src/domain/text/fold';
import { fileTypeOf } from './fileType';
import type { Page } from './Page';
import type { Engines, Recognition } from './recognition/recognise';

export interface DocumentReading {
  text: string;
  pageCount: number;
  /** The first page, upright, as a JPEG of a few kilobytes. */
  thumbnail: Buffer;
  suggestion: Suggestion;
}

/** A purchase has its parties and totals on its first pages; annexes follow. */
const PAGES_WITH_FIGURES = 3;

/** Throws an `AppError` for a file that is locked, damaged, past a limit or of another type. */
export async function readDocument(bytes: Buffer, company: OwnCompany): Promise<DocumentReading> {
  const pages = await open(bytes);
  const readings: Recognition[] = [];
  for (const [i, page] of pages.entries()) {
    readings.push(
      page.scanned
        ? await recognisePage(page, { prose: true, figures: i < PAGES_WITH_FIGURES })
        : { prose: '', figures: '', turn: 0 },
    );
  }
  const transcriptBy = (source: keyof Engines): Transcript => ({
    source,
    text: pages.map((page, i) => `${readings[i][source]}\n${page.ownText}`.trim()).join('\n'),
  });
  const figures = transcriptBy('figures');
  const prose = transcriptBy('prose');

  return {
    text: withMissedLines(prose.text, figures.text),
    pageCount: pages.length,
    thumbnail: await pages[0].thumbnail(readings[0].turn),
    suggestion: pages.some(page => page.scanned)
      ? suggest([figures, prose], company)
      : await suggestFromOwnText(prose.text, pages, company),
  };
}

/** A PDF may list its labels apart from their values, so a purchase with gaps is also looked at. */
async function suggestFromOwnText(
  text: string,
  pages: Page[],
  company: OwnCompany,
): Promise<Suggestion> {
  const written: Transcript = { text, source: 'file' };
  const suggestion = suggest([written], company);
  if (!suggestion.purchase || !Object.values(suggestion.purchase).includes(null)) {
    return suggestion;
  }
  const seen: string[] = [];
  for (const page of pages.slice(0, PAGES_WITH_FIGURES)) {
    seen.push((await recognisePage(page, { prose: false, figures: true })).figures);
  }
  return suggest([written, { text: seen.join('\n'), source: 'figures' }], company);
}

/** Each engine finds words that the other misses. */
function withMissedLines(text: string, otherText: string): string {
  const known = new Set(wordsOf(text));
  const missed = otherText.split('\n').filter(line => wordsOf(line).some(word => !known.has(word)));
  return [text, ...missed].join('\n').trim();
}

// The libraries behind these imports are slow to load, so a file loads only those that it needs.
async function open(bytes: Buffer): Promise<Page[]> {
  if (fileTypeOf(bytes) === 'application/pdf') {
    const { openPdf } = await import('./pdf');
    return openPdf(bytes);
  }
  const { openPhoto } = await import('./photo');
  return [await openPhoto(bytes)];
}

async function recognisePage(page: Page, engines: Engines): Promise<Recognition> {
  const { recognise } = await import('./recognition/recognise');
  return recognise(await page.draw(), engines);
}
