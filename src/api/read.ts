import { doc, getDocFromServer, getDocsFromServer, limit, query } from 'firebase/firestore';
import { rethrowAsAppError } from './errors';
import type { Firebase } from './firebase';
import { type ListSource, queryOf, recordOf, type RecordSource } from './sources';

export async function readRecord<T>({ db }: Firebase, source: RecordSource<T>): Promise<T | null> {
  const snapshot = await getDocFromServer(doc(db, source.path)).catch(rethrowAsAppError);
  return snapshot.exists() ? recordOf<T>(snapshot) : null;
}

export async function readList<T>(
  firebase: Firebase,
  source: ListSource<T>,
  count: number,
): Promise<T[]> {
  const first = query(queryOf(firebase, source), limit(count));
  const snapshot = await getDocsFromServer(first).catch(rethrowAsAppError);
  return snapshot.docs.map(recordOf<T>);
}
