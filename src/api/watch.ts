import {
  disableNetwork,
  doc,
  enableNetwork,
  type FirestoreError,
  limit,
  onSnapshot,
  query,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { type Problem, problemOf } from '../domain/errors/AppError';
import { toAppError } from './errors';
import type { Firebase } from './firebase';
import { type ListSource, queryOf, recordOf, type RecordSource } from './sources';

export interface Watcher<T> {
  /** Only ever while in step with the server. */
  onValue(value: T): void;
  /** The listener is out of step with the server, and keeps trying by itself. */
  onWaiting(): void;
  /** The listener has ended. */
  onFailure(problem: Problem): void;
}

export type StopWatching = () => void;

const WITH_METADATA = { includeMetadataChanges: true };

/**
 * Where the rules allow it, a record is watched as a list of one. It costs the same, and in the
 * emulator a listener on a missing document can miss its creation, which a query never does.
 */
export function watchRecord<T>(
  firebase: Firebase,
  source: RecordSource<T>,
  watcher: Watcher<T | null>,
): StopWatching {
  const record = doc(firebase.db, source.path);
  const isNested = record.parent.parent !== null;
  if (isNested || source.listedBy) {
    const list: ListSource<T> = {
      ...source,
      path: record.parent.path,
      where: [source.listedBy ?? ['__name__', '==', record.id]],
    };
    return watchList(firebase, list, 1, {
      ...watcher,
      onValue: ([only]) => watcher.onValue(only ?? null),
    });
  }
  return onSnapshot(
    record,
    WITH_METADATA,
    observer(watcher, snapshot => (snapshot.exists() ? recordOf<T>(snapshot) : null)),
  );
}

export function watchList<T>(
  firebase: Firebase,
  source: ListSource<T>,
  count: number,
  watcher: Watcher<T[]>,
): StopWatching {
  return onSnapshot(
    query(queryOf(firebase, source), limit(count)),
    WITH_METADATA,
    observer(watcher, (snapshot: QuerySnapshot) => snapshot.docs.map(recordOf<T>)),
  );
}

/** On a phone Firestore cannot tell that the network is back, and would wait up to a minute. */
export function reconnect({ db }: Firebase): void {
  // It runs the two in order.
  disableNetwork(db);
  enableNetwork(db);
}

function observer<Snapshot extends { metadata: SnapshotMetadata }, T>(
  watcher: Watcher<T>,
  read: (snapshot: Snapshot) => T,
): { next(snapshot: Snapshot): void; error(error: FirestoreError): void } {
  return {
    // Firestore's own cache may be empty or partial, so it never replaces what the app has.
    next: snapshot =>
      snapshot.metadata.fromCache ? watcher.onWaiting() : watcher.onValue(read(snapshot)),
    error: error => watcher.onFailure(problemOf(toAppError(error))),
  };
}
