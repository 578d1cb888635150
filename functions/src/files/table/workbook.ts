import { zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { AppError } from '../../../../src/domain/errors/AppError';
import { sumOf } from '../../../../src/domain/money/bani';
import { unzip } from '../zip';
import { MAX_COLUMNS, MAX_LINES, tableTooLarge } from './limits';

/** The address of a row or a cell that is not empty. */
const ADDRESS = /<(?:\w+:)?(?:c|row)\s(?:[^<>]{0,200}\s)?r=["']([A-Z]*)(\d+)["'][^<>/]*>/g;

function columnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

function extentOf(xml: Buffer): { lines: number; columns: number } {
  const extent = { lines: 0, columns: 0 };
  for (const [, letters, line] of xml.toString('latin1').matchAll(ADDRESS)) {
    extent.lines = Math.max(extent.lines, Number(line));
    extent.columns = Math.max(extent.columns, columnNumber(letters));
  }
  return extent;
}

/**
 * The library unpacks without a limit, and fills in every cell up to the farthest. So it gets only
 * what has been unpacked and measured here.
 */
export async function sheetsOf(bytes: Buffer): Promise<unknown[][][]> {
  const parts = unzip(bytes).filter(({ name }) => /\.(xml|rels)$/.test(name));
  const extents = parts.map(part => extentOf(part.bytes));
  if (
    sumOf(extents, ({ lines }) => lines) > MAX_LINES ||
    extents.some(({ columns }) => columns > MAX_COLUMNS)
  ) {
    throw tableTooLarge();
  }
  const measured = zipSync(Object.fromEntries(parts.map(part => [part.name, part.bytes])), {
    level: 0,
  });
  try {
    return (await readWorkbook(new Blob([Buffer.from(measured)]))).map(sheet => sheet.data);
  } catch {
    throw new AppError('imports.notATable');
  }
}
