import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import type { CompanyDocument } from '../../../src/domain/documents/document';
import { companyCollection, found, recordsOf } from '../core/firestore';
import type { Change } from '../core/once';
import type { FileRecord } from './media/files';
import { indexFiling } from './search/entries';

export function documentsOf(companyId: string): CollectionReference<CompanyDocument> {
  return companyCollection(companyId, 'documents');
}

export async function findDocument({ tx, company }: Change, id: string): Promise<CompanyDocument> {
  return found(await tx.get(documentsOf(company.id).doc(id)));
}

/** The company's document that has the same bytes, if any. */
export async function findTwin(
  { tx, company }: Change,
  file: FileRecord,
): Promise<CompanyDocument | undefined> {
  const twins = documentsOf(company.id).where('sha256', '==', file.sha256).limit(1);
  return recordsOf(await tx.get(twins))[0];
}

export function unreadDocument(
  { userId, now }: Change,
  file: FileRecord,
  name: string,
): CompanyDocument {
  return {
    id: file.fileId,
    fileId: file.fileId,
    name,
    mime: file.mime,
    sizeBytes: file.sizeBytes,
    sha256: file.sha256,
    uploadIds: [file.fileId],
    category: null,
    type: 'other',
    confirmed: false,
    archived: false,
    status: 'processing',
    problem: null,
    suggestion: null,
    pageCount: null,
    thumbnail: null,
    textParts: 0,
    indexParts: 0,
    uploadedBy: userId,
    createdAt: now,
    updatedAt: now,
  };
}

/** The one way to write a document, so that the search filters never fall behind it. */
export function saveDocument(tx: Transaction, companyId: string, document: CompanyDocument): void {
  tx.set(documentsOf(companyId).doc(document.id), document);
  indexFiling(tx, companyId, document);
}
