import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
} from 'firebase-admin/firestore';
import { db } from './firestore';

/** `getAll` refuses an empty list, and forgets the records' type. */
export async function readAll<T>(
  documents: DocumentReference<T>[],
): Promise<DocumentSnapshot<T>[]> {
  const snapshots =
    documents.length > 0 ? await db.getAll(...(documents as DocumentReference[])) : [];
  return snapshots as DocumentSnapshot<T>[];
}

/** The records with these ids, less those that do not exist. */
export async function recordsNamed<T>(
  records: CollectionReference<T>,
  ids: string[],
): Promise<T[]> {
  const snapshots = await readAll([...new Set(ids)].map(id => records.doc(id)));
  return snapshots.flatMap(snapshot => snapshot.data() ?? []);
}
