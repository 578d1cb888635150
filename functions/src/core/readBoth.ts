import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

/** Two records of different types in one request. `getAll` alone would forget the types. */
export function readBoth<A, B>(
  reader: Pick<Firestore, 'getAll'>,
  first: DocumentReference<A>,
  second: DocumentReference<B>,
): Promise<[DocumentSnapshot<A>, DocumentSnapshot<B>]> {
  const snapshots = reader.getAll(first as DocumentReference, second as DocumentReference);
  return snapshots as Promise<[DocumentSnapshot<A>, DocumentSnapshot<B>]>;
}
