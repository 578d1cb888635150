import { AppError, problemOf } from '../../../src/domain/errors/AppError';
import { MAX_LIST_ROWS, type PreviewRow } from '../../../src/domain/imports/list';
import { readTable, refuseIfTooWide } from '../files/table/readTable';
import type { List } from './List';

const MAX_NAME_LENGTH = 200;
const TOTAL = /^(sub|grand )?total( general)?:?$/i;

interface ListRow<Item> extends Pick<PreviewRow, 'line' | 'name' | 'refusal'> {
  /** Null when the row is refused. */
  item: Item | null;
}

/** Columns are named as the fields that they fill, so a field's problem finds its heading. */
function refusalOf(
  error: unknown,
  headings: Partial<Record<string, string>>,
): PreviewRow['refusal'] {
  if (!(error instanceof AppError)) {
    throw error;
  }
  const column = String(error.params.field).replace(/.*\./, '');
  return { problem: problemOf(error), heading: headings[column] ?? null };
}

/** A bad row is refused by itself, with its reason. */
export async function readList<Column extends string, Item>(
  bytes: Buffer,
  list: List<Column, Item>,
): Promise<ListRow<Item>[]> {
  const table = await readTable(bytes, list.layout);
  const rows = table.rows.filter(({ all }) => !TOTAL.test(String(all.find(Boolean))));
  if (rows.length === 0) {
    throw new AppError('imports.noRows');
  }
  if (rows.length > MAX_LIST_ROWS) {
    throw new AppError('imports.tooManyRows', { max: MAX_LIST_ROWS });
  }
  const read = list.readerOf(rows);
  const firstLines = new Map<string, number>();

  return rows.map(row => {
    const shown = { line: row.line, name: list.nameIn(row).slice(0, MAX_NAME_LENGTH) };
    try {
      refuseIfTooWide(row);
      const item = read(row);
      const line = firstLines.get(list.keyOf(item));
      if (line !== undefined) {
        throw new AppError('imports.repeatedRow', { line });
      }
      firstLines.set(list.keyOf(item), row.line);
      return { ...shown, item, refusal: null };
    } catch (error) {
      return { ...shown, item: null, refusal: refusalOf(error, table.headings) };
    }
  });
}
