import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { db } from './firestore';

/** `getAll` refuses an empty list, and forgets the records' type. */
export async function readAll<T>(
  documents: DocumentReference<T>[],
): Promise<DocumentSnapshot<T>[]> {
  const snapshots =
    documents.length > 0 ? await db.getAll(...(documents as DocumentReference[])) : [];
  return snapshots as DocumentSnapshot<T>[];
}
