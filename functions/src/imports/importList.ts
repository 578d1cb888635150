import type { PreviewRow } from '../../../src/domain/imports/list';
import type { SentFile } from '../../../src/domain/imports/sentFile';
import { chunksOf } from '../../../src/domain/lists/groups';
import type { CompanyContext } from '../core/context';
import { once } from '../core/once';
import { bytesOf } from '../files/bytes';
import type { Get, List } from './List';
import { readList } from './readList';

/** The most values that Firestore compares a field with. */
const PER_QUERY = 30;
const PER_TRANSACTION = 150;

interface Sent {
  companyId: string;
  file: SentFile;
}

async function unknownAmong<Column extends string, Item>(
  list: List<Column, Item>,
  items: Item[],
  companyId: string,
  get: Get,
): Promise<Item[]> {
  const found = await Promise.all(
    chunksOf(items, PER_QUERY).map(some => list.storedKeys(companyId, some, get)),
  );
  const known = new Set(found.flat());
  return items.filter(item => !known.has(list.keyOf(item)));
}

export async function previewList<Column extends string, Item>(
  list: List<Column, Item>,
  { companyId, file }: Sent,
): Promise<PreviewRow[]> {
  const rows = await readList(bytesOf(file), list);
  const items = rows.map(({ item }) => item).filter(item => item !== null);
  const unknown = new Set(await unknownAmong(list, items, companyId, query => query.get()));
  return rows.map(({ item, ...row }) =>
    item === null
      ? { ...row, summary: '', verdict: 'refused' }
      : { ...row, summary: list.summaryOf(item), verdict: unknown.has(item) ? 'new' : 'known' },
  );
}

/** Adds only what is missing, so an import that was cut short can simply be repeated. */
export async function addList<Column extends string, Item>(
  list: List<Column, Item>,
  { companyId, file, requestId }: Sent & { requestId: string },
  context: CompanyContext,
): Promise<{ added: number }> {
  const rows = await readList(bytesOf(file), list);
  const all = rows.map(({ item }) => item).filter(item => item !== null);
  let added = 0;
  for (const [index, items] of chunksOf(all, PER_TRANSACTION).entries()) {
    const step = { requestId: `${requestId}-${index}`, items };
    added += await once(step, context, async change => {
      const unknown = await unknownAmong(list, items, companyId, query => change.tx.get(query));
      unknown.forEach(item => list.store(change, item));
      return { subject: null, label: file.name, reply: unknown.length };
    });
  }
  return { added };
}
