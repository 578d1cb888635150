import type { Transaction } from 'firebase-admin/firestore';
import { type CompanyDocument, suggestedFiling } from '../../../src/domain/documents/document';
import type { Suggestion } from '../../../src/domain/documents/suggestion/types';
import { saveDocument } from './records';
import { indexWords } from './search/entries';

/** What a file was found to hold. */
export interface Contents {
  text: string;
  suggestion: Suggestion;
  pageCount?: number;
  /** A small JPEG. */
  thumbnail?: Buffer;
}

/** Makes a document ready and searchable, once `storeText` has written its text. */
export function saveContents(
  tx: Transaction,
  companyId: string,
  unread: CompanyDocument,
  { text, suggestion, pageCount, thumbnail }: Contents,
): CompanyDocument {
  const document: CompanyDocument = {
    ...unread,
    ...(!unread.confirmed && suggestedFiling(unread.category, suggestion)),
    status: 'ready',
    problem: null,
    suggestion,
    pageCount: pageCount ?? null,
    thumbnail: thumbnail?.toString('base64') ?? null,
  };
  saveDocument(tx, companyId, document);
  indexWords(tx, companyId, document, text);
  return document;
}
