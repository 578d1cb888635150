import writeXlsxFile, { type Cell } from 'write-excel-file/universal-single-thread';
import { type Bani, baniToLei } from '../../../src/domain/money/bani';

export type Column<Row> = { title: string; /** In characters. */ width: number } & (
  { text(row: Row): string } | { amount(row: Row): Bani }
);

function cellOf<Row>(column: Column<Row>, row: Row): Cell {
  // The text format keeps `=1+1` from becoming a formula, and a CNP from becoming a number.
  return 'text' in column
    ? { type: String, format: '@', value: column.text(row) }
    : { type: Number, format: '#,##0.00', value: Number(baniToLei(column.amount(row))) };
}

/** An XLSX file of one sheet, whose header row stays in view. */
export async function spreadsheetOf<Row>(
  sheetName: string,
  columns: Column<Row>[],
  rows: Row[],
): Promise<Buffer> {
  const header = columns.map(({ title }): Cell => ({ value: title, fontWeight: 'bold' }));
  const body = rows.map(row => columns.map(column => cellOf(column, row)));
  const file = writeXlsxFile([header, ...body], {
    sheet: sheetName,
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  });
  return Buffer.from(await file.toArrayBuffer());
}
