import type { CollectionReference, DocumentReference, Transaction } from 'firebase-admin/firestore';
import { dayInBucharest } from '../../../../src/domain/dates/bucharest';
import type { CompanyDocument } from '../../../../src/domain/documents/document';
import { dayKey, instantKey } from '../../../../src/domain/records/newestFirst';
import { type SearchKeys, searchKeysOf } from '../../../../src/domain/text/searchKeys';
import { companyCollection } from '../../core/firestore';
import { searchable } from './words';

/** Firestore indexes each key twice, and allows a record 40,000 index entries and 8 MiB of them. */
const KEYS_PER_ENTRY = 12_000;

type Placed = Pick<CompanyDocument, 'id' | 'createdAt'>;

/** A document's words in the search index, beside the fields that a search filters by. */
export interface Entry extends Partial<Pick<CompanyDocument, 'category' | 'type' | 'archived'>> {
  documentId: string;
  searchKeys: SearchKeys;
  /** The document has too many words for one entry, and this is one of several. */
  partial: boolean;
}

export function entriesOf(companyId: string): CollectionReference<Entry> {
  return companyCollection(companyId, 'documentIndex');
}

/** Entries' ids carry their order, since ordering by a field would need an index for each word. */
function positionOf({ id, createdAt }: Placed): string {
  return `${dayKey(dayInBucharest(createdAt))}-${instantKey(createdAt)}-${id}`;
}

function entryOf(companyId: string, document: Placed, part: number): DocumentReference<Entry> {
  return entriesOf(companyId).doc(`${positionOf(document)}.${part}`);
}

const WORDS_ONLY = { mergeFields: ['documentId', 'searchKeys', 'partial'] };

/** Spreads a long text's words over entries of their own. Returns how many; none for a short text. */
export async function indexLongText(
  companyId: string,
  document: Placed,
  text: string,
): Promise<number> {
  const keys = Object.entries(searchKeysOf(searchable(text)));
  const count = keys.length > KEYS_PER_ENTRY ? Math.ceil(keys.length / KEYS_PER_ENTRY) : 0;
  for (let part = 1; part <= count; part++) {
    const searchKeys = Object.fromEntries(keys.splice(0, KEYS_PER_ENTRY));
    const entry = { documentId: document.id, searchKeys, partial: true };
    await entryOf(companyId, document, part).set(entry, WORDS_ONLY);
  }
  return count;
}

/** Writes a document's first entry: the words of its name and, unless it is long, of its text. */
export function indexWords(
  tx: Transaction,
  companyId: string,
  document: CompanyDocument,
  text: string,
): void {
  const partial = document.indexParts > 0;
  const searchKeys = searchKeysOf(searchable(document.name), partial ? '' : searchable(text));
  const entry = { documentId: document.id, searchKeys, partial };
  tx.set(entryOf(companyId, document, 0), entry, WORDS_ONLY);
}

export function indexFiling(tx: Transaction, companyId: string, document: CompanyDocument): void {
  const { category, type, archived } = document;
  const filing = { category, type, archived };
  for (let part = 0; part <= document.indexParts; part++) {
    tx.set(entryOf(companyId, document, part), filing, { merge: true });
  }
}
