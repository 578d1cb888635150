import type { DocumentReference } from 'firebase-admin/firestore';
import type { CompanyDocument } from '../../../src/domain/documents/document';
import { companyCollection, found } from '../core/firestore';
import { indexLongText } from './search/entries';

/** At up to four bytes a character, a part fits in Firestore's 1 MiB. */
const PART = /.{1,200000}/gsu;

function partOf(
  companyId: string,
  documentId: string,
  n: number,
): DocumentReference<{ text: string }> {
  return companyCollection<{ text: string }>(companyId, 'documentTexts').doc(`${documentId}-${n}`);
}

/** Writes what may be too large for one transaction. It counts once the document has the result. */
export async function storeText(
  companyId: string,
  document: Pick<CompanyDocument, 'id' | 'createdAt'>,
  text: string,
): Promise<Pick<CompanyDocument, 'textParts' | 'indexParts'>> {
  const parts = text.match(PART) ?? [];
  await Promise.all(parts.map((part, n) => partOf(companyId, document.id, n).set({ text: part })));
  return { textParts: parts.length, indexParts: await indexLongText(companyId, document, text) };
}

export async function readText(companyId: string, document: CompanyDocument): Promise<string> {
  const parts = await Promise.all(
    Array.from({ length: document.textParts }, (_, n) => partOf(companyId, document.id, n).get()),
  );
  return parts.map(part => found(part).text).join('');
}
