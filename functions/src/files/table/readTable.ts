import { AppError } from '../../../../src/domain/errors/AppError';
import { wordsOf } from '../../../../src/domain/text/fold';
import { isZip } from '../zip';
import { type Cell, type Grid, gridsOf } from './grids';

const MAX_LINES_ABOVE_HEADER = 100;

/** A page can begin with the lines that continue the last row of the page before. */
const LINES_TO_FIRST_ROW = 30;

export interface Layout<Column extends string> {
  /** The headings that each column goes by. Where a file has several, the earliest here wins. */
  headings: Record<Column, string[]>;
  /** The header is the first line with a column from each of these groups. */
  needs: NoInfer<Column>[][];
}

export interface TableRow<Column extends string> {
  /** As a spreadsheet numbers it. */
  line: number;
  /** Blank for a column that the file lacks. */
  cells: Record<Column, Cell>;
  all: Cell[];
  /** It has values past the header's end, as when a separator was typed inside a value. */
  isTooWide: boolean;
}

export interface Table<Column extends string> {
  above: Cell[][];
  /** The columns found, as the file spells them. */
  headings: Partial<Record<Column, string>>;
  /** Without empty lines and repeats of the header. */
  rows: TableRow<Column>[];
}

interface Header<Column extends string> {
  positions: Map<Column, number>;
  line: Cell[];
  missing: Column[][];
}

/** `Sumă debit (lei)`, `SUMA_DEBIT` and `SumaDebit` are one heading. */
function keyOf(heading: Cell): string {
  return wordsOf(String(heading).replace(/\([^()]*\)| (lei|ron|eur|usd)$/gi, '')).join('');
}

function headerReader<Column extends string>({
  headings,
  needs,
}: Layout<Column>): (line: Cell[]) => Header<Column> {
  const wanted = (Object.keys(headings) as Column[]).flatMap(column =>
    headings[column].map(heading => ({ column, key: keyOf(heading) })),
  );
  return line => {
    const keys = line.map(keyOf);
    const positions = new Map<Column, number>();
    for (const { column, key } of wanted) {
      if (!positions.has(column) && keys.includes(key)) {
        positions.set(column, keys.indexOf(key));
      }
    }
    const missing = needs.filter(group => !group.some(column => positions.has(column)));
    return { positions, line, missing };
  };
}

/** A rule of dashes or the like holds nothing. */
function isFilled(cell: Cell): boolean {
  return /[\p{L}\d]/u.test(String(cell));
}

/** Some of ING's files indent the header, or only its first title, and not the rows. */
function alignedHeader(lines: Cell[][], index: number): Cell[] {
  const [indent, first, ...rest] = lines[index];
  const row = lines.slice(index + 1, index + LINES_TO_FIRST_ROW).find(line => line[0]);
  if (indent !== '' || rest[0] !== '' || !row || row[1]) {
    return lines[index];
  }
  const second = rest.findIndex(isFilled) + 2;
  if (row[second]) {
    return [first, indent, ...rest];
  }
  return row[second - 1] ? [first, ...rest, indent] : lines[index];
}

function tableFrom<Column extends string>(
  { lines, brokenLine }: Grid,
  start: number,
  layout: Layout<Column>,
): Table<Column> {
  if (brokenLine !== null) {
    throw new AppError('imports.unclosedQuote', { line: brokenLine });
  }
  const readHeader = headerReader(layout);
  const columns = Object.keys(layout.headings) as Column[];
  const titles = lines[start].filter(isFilled);
  let header = readHeader(alignedHeader(lines, start));
  const headings = [...header.positions].map(([column, at]) => [column, header.line[at]]);

  const rows: TableRow<Column>[] = [];
  for (let index = start + 1; index < lines.length; index++) {
    const all = lines[index];
    if (titles.some(title => all.includes(title)) && readHeader(all).missing.length === 0) {
      // A header that is repeated on each page can have other columns, in other places.
      header = readHeader(alignedHeader(lines, index));
    } else if (all.some(isFilled)) {
      const cells = columns.map(column => [column, all[header.positions.get(column) ?? -1] ?? '']);
      const isTooWide = all.slice(header.line.length).some(isFilled);
      rows.push({ line: index + 1, cells: Object.fromEntries(cells), all, isTooWide });
    }
  }
  return { above: lines.slice(0, start), headings: Object.fromEntries(headings), rows };
}

/** Reads a CSV file, or each sheet of an XLSX file that has the columns, under any title. */
export async function* tablesIn<Column extends string>(
  bytes: Buffer,
  layout: Layout<Column>,
): AsyncGenerator<Table<Column>> {
  const readHeader = headerReader(layout);
  let fewestMissing: Column[][] = layout.needs;
  for await (const grid of gridsOf(bytes)) {
    const start = grid.lines.slice(0, MAX_LINES_ABOVE_HEADER + 1).findIndex(line => {
      const { missing } = readHeader(line);
      fewestMissing = missing.length < fewestMissing.length ? missing : fewestMissing;
      return missing.length === 0;
    });
    if (start >= 0) {
      yield tableFrom(grid, start, layout);
      // A text's other grids are the same text, split at other separators.
      if (!isZip(bytes)) {
        return;
      }
    }
  }
  if (fewestMissing.length > 0) {
    const columns = fewestMissing.map(([column]) => layout.headings[column][0]).join(', ');
    throw new AppError('imports.missingColumns', { columns });
  }
}

/** Reads only the first sheet that has the columns. */
export async function readTable<Column extends string>(
  bytes: Buffer,
  layout: Layout<Column>,
): Promise<Table<Column>> {
  return (await tablesIn(bytes, layout).next()).value;
}

export function refuseIfTooWide({ isTooWide, line }: TableRow<string>): void {
  if (isTooWide) {
    throw new AppError('imports.rowTooWide', { line });
  }
}
