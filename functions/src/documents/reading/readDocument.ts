import { fileTypeOf, HEAD_BYTES } from '../../../../src/domain/documents/fileType';
import { suggest } from '../../../../src/domain/documents/suggestion/suggest';
import type {
  OwnCompany,
  Suggestion,
  Transcript,
} from '../../../../src/domain/documents/suggestion/types';
import { wordsOf } from '../../../../src/domain/text/fold';
import type { Page } from './Page';
import { type PageReading, readPage } from './readPage';

interface DocumentReading {
  text: string;
  pageCount: number;
  /** The first page, upright, as a JPEG of a few kilobytes. */
  thumbnail: Buffer;
  suggestion: Suggestion;
}

/** A purchase has its parties and totals on its first pages; annexes follow. */
const PAGES_READ_TWICE = 3;

/** Throws an `AppError` for a file that is locked, damaged, past a limit or of another type. */
export async function readDocument(bytes: Buffer, company: OwnCompany): Promise<DocumentReading> {
  const pages = await open(bytes);
  const readings: PageReading[] = [];
  for (const page of pages) {
    readings.push(await readPage(page));
  }
  const text = readings.map(reading => reading.text).join('\n');
  const first: Transcript = { text, source: pages.some(page => page.scanned) ? 'prose' : 'file' };
  const thumbnail = await pages[0].thumbnail(readings[0].turn);
  const result = {
    text,
    pageCount: pages.length,
    thumbnail,
    suggestion: suggest([first], company),
  };
  if (isSettled(result.suggestion, first)) {
    return result;
  }

  const figures = await Promise.all(
    readings.slice(0, PAGES_READ_TWICE).map(reading => reading.figures()),
  );
  const second: Transcript = { text: figures.join('\n'), source: 'figures' };
  return first.source === 'file'
    ? { ...result, suggestion: suggest([first, second], company) }
    : {
        ...result,
        text: withMissedLines(text, second.text),
        suggestion: suggest([second, first], company),
      };
}

function isSettled({ sure, purchase }: Suggestion, { source }: Transcript): boolean {
  // Recognition cannot find better words than the file's own.
  return purchase ? !Object.values(purchase).includes(null) : sure || source === 'file';
}

/** Each engine finds words that the other misses. */
function withMissedLines(text: string, otherText: string): string {
  const known = new Set(wordsOf(text));
  const missed = otherText.split('\n').filter(line => wordsOf(line).some(word => !known.has(word)));
  return [text, ...missed].join('\n').trim();
}

// The libraries behind these imports are slow to load, so a file loads only those that it needs.
async function open(bytes: Buffer): Promise<Page[]> {
  if (fileTypeOf(bytes.toString('latin1', 0, HEAD_BYTES)) === 'application/pdf') {
    const { openPdf } = await import('./pdf');
    return openPdf(bytes);
  }
  const { openPhoto } = await import('./photo');
  return [await openPhoto(bytes)];
}
