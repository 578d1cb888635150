import writeXlsxFile, { type Cell } from 'write-excel-file/universal-single-thread';
import type { Day } from '../../../src/domain/dates/days';
import { type Bani, baniToLei, sumOf } from '../../../src/domain/money/bani';

export type Column<Row> = { title: string; /** In characters. */ width: number } & (
  { text(row: Row): string } | { amount(row: Row): Bani } | { day(row: Row): Day }
);

function amountCell(amount: Bani, fontWeight?: 'bold'): Cell {
  return { type: Number, format: '#,##0.00', value: Number(baniToLei(amount)), fontWeight };
}

function cellOf<Row>(column: Column<Row>, row: Row): Cell {
  if ('day' in column) {
    return { type: Date, format: 'dd.mm.yyyy', value: new Date(`${column.day(row)}T00:00Z`) };
  }
  // The text format keeps `=1+1` from becoming a formula, and a CNP from becoming a number.
  return 'text' in column
    ? { type: String, format: '@', value: column.text(row) }
    : amountCell(column.amount(row));
}

function totalRow<Row>(label: string, [, ...columns]: Column<Row>[], rows: Row[]): Cell[] {
  const sums = columns.map(column =>
    'amount' in column ? amountCell(sumOf(rows, column.amount), 'bold') : null,
  );
  return [{ value: label, fontWeight: 'bold' }, ...sums];
}

/** An XLSX file of one sheet, whose header stays in view. With `totalLabel`, it ends in sums. */
export async function spreadsheetOf<Row>(
  sheetName: string,
  columns: Column<Row>[],
  rows: Row[],
  totalLabel?: string,
): Promise<Buffer> {
  const header = columns.map(({ title }): Cell => ({ value: title, fontWeight: 'bold' }));
  const body = rows.map(row => columns.map(column => cellOf(column, row)));
  const foot = totalLabel ? [totalRow(totalLabel, columns, rows)] : [];
  const file = writeXlsxFile([header, ...body, ...foot], {
    sheet: sheetName,
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  });
  return Buffer.from(await file.toArrayBuffer());
}
