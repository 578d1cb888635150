import { FieldPath, Filter, type Query } from 'firebase-admin/firestore';
import type { Input } from '../../../../src/domain/calls/types';
import type { CompanyDocument } from '../../../../src/domain/documents/document';
import type { FoundDocument } from '../../../../src/domain/documents/search';
import { dayKey } from '../../../../src/domain/records/newestFirst';
import { matchesSearch, searchTermsOf } from '../../../../src/domain/text/searchKeys';
import type { Handler } from '../../core/context';
import { recordsOf } from '../../core/firestore';
import { documentsOf } from '../records';
import { readText } from '../texts';
import { entriesOf, type Entry } from './entries';
import { searchable, snippetOf } from './words';

export const PAGE_SIZE = 20;

/** Sorts after every character of an entry's id. */
const LAST = '~';

export const search: Handler<'documents', 'search'> = async input => {
  const { companyId, text } = input;
  const entries = await entriesFor(input).limit(PAGE_SIZE).get();
  const ids = [...new Set(recordsOf(entries).map(entry => entry.documentId))];
  const hits = await Promise.all(
    ids.map(async id => {
      const document = (await documentsOf(companyId).doc(id).get()).data();
      return document && matchOf(companyId, document, text);
    }),
  );
  return {
    documents: hits.filter(hit => hit !== undefined),
    next: entries.size === PAGE_SIZE ? entries.docs[PAGE_SIZE - 1].id.split('.')[0] : null,
  };
};

function entriesFor({
  companyId,
  text,
  filters,
  after,
}: Input<'documents', 'search'>): Query<Entry> {
  const { from, to, ...filing } = filters;
  const conditions = Object.entries(filing)
    .filter(([, value]) => value !== null)
    .map(([field, value]) => Filter.where(field, '==', value));
  const newest = to ? dayKey(to) : '0';
  const oldest = from ? dayKey(from) : '';
  return entriesOf(companyId)
    .where(Filter.and(...conditions, ...havingWords(searchTermsOf(text))))
    .orderBy(FieldPath.documentId())
    .startAfter(after ? `${after}.${LAST}` : newest)
    .endBefore(oldest + LAST)
    .select('documentId') as Query<Entry>;
}

/** A long document's words lie in several entries, so it is sought by the longest word alone. */
function havingWords(terms: string[]): Filter[] {
  const words = terms
    .sort((a, b) => b.length - a.length)
    .map(term => Filter.where(new FieldPath('searchKeys', term), '==', true));
  if (words.length < 2) {
    return words;
  }
  const inLongDocument = Filter.and(Filter.where('partial', '==', true), words[0]);
  return [Filter.or(Filter.and(...words), inLongDocument)];
}

/** The index is asked about a few word beginnings only, so the text has the last word. */
async function matchOf(
  companyId: string,
  document: CompanyDocument,
  typed: string,
): Promise<FoundDocument | undefined> {
  if (!typed) {
    return document;
  }
  const text = await readText(companyId, document);
  return matchesSearch(typed, searchable(document.name), searchable(text))
    ? { ...document, snippet: snippetOf(text, typed) }
    : undefined;
}
