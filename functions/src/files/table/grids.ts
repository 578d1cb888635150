import Papa from 'papaparse';
import { AppError } from '../../../../src/domain/errors/AppError';
import { textOf } from '../bytes';
import { isZip } from '../zip';
import { MAX_COLUMNS, MAX_LINES, tableTooLarge } from './limits';
import { sheetsOf } from './workbook';

/** Only a workbook has numbers. A blank is the empty string. */
export type Cell = string | number;

export interface Grid {
  lines: Cell[][];
  /** The line of a quotation mark that is never closed, and so swallows the lines after it. */
  brokenLine: number | null;
}

const SEPARATORS = [',', ';', '\t', '|'];

/** The parser keeps a report on each stray one, and millions would fill the memory. */
const MAX_QUOTES = 1_500_000;

/** A PDF, and Excel's old format, which is also that of a workbook with a password. */
const OTHER_FORMATS = ['%PDF', '\xd0\xcf\x11\xe0'];

function cellOf(value: unknown): Cell {
  if (typeof value === 'number') {
    return value;
  }
  if (value instanceof Date) {
    return value.toJSON()?.slice(0, 10) ?? '';
  }
  return String(value ?? '')
    .normalize()
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/^="(.*)"$/, '$1')
    .trim();
}

function gridOf(lines: unknown[][], brokenLine: number | null): Grid {
  if (lines.length > MAX_LINES || lines.some(line => line.findLastIndex(Boolean) >= MAX_COLUMNS)) {
    throw tableTooLarge();
  }
  return { lines: lines.map(line => line.slice(0, MAX_COLUMNS).map(cellOf)), brokenLine };
}

/** Each way to see the file as a table: a workbook's sheets, or a text split at each separator. */
export async function* gridsOf(bytes: Buffer): AsyncGenerator<Grid> {
  if (OTHER_FORMATS.includes(bytes.toString('latin1', 0, 4))) {
    throw new AppError('imports.notATable');
  }
  if (isZip(bytes)) {
    yield* (await sheetsOf(bytes)).map(lines => gridOf(lines, null));
    return;
  }
  const text = textOf(bytes).replace(/\r\n?/g, '\n');
  if (text.trim() === '') {
    throw new AppError('imports.emptyFile');
  }
  if (text.split('"', MAX_QUOTES + 1).length > MAX_QUOTES) {
    throw tableTooLarge();
  }
  for (const delimiter of SEPARATORS) {
    const { data, errors } = Papa.parse<string[]>(text, { delimiter, preview: MAX_LINES + 1 });
    const misquoted = new Set(errors.map(({ row }) => row));
    const broken = data.findIndex(
      (cells, row) => misquoted.has(row) && cells.some(cell => cell.includes('\n')),
    );
    yield gridOf(data, broken < 0 ? null : broken + 1);
  }
}
