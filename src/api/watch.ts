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

/** The record as a list of one, where the rules let a query find it. */
function asList<T>({ db }: Firebase, source: RecordSource<T>): ListSource<T> | null {
  const { id, parent } = doc(db, source.path);
  const isNested = parent.parent !== null;
  return isNested || source.listedBy
    ? { ...source, path: parent.path, where: [source.listedBy ?? ['__name__', '==', id]] }
    : null;
}

/**
 * A missing record is awaited with a query, since in the emulator a listener on a document can miss
 * its creation. One that exists is not, since there every query scans the whole database.
 */
export function watchRecord<T>(
  firebase: Firebase,
  source: RecordSource<T>,
  watcher: Watcher<T | null>,
): StopWatching {
  function onValue(record: T | null): void {
    const list = record === null && asList(firebase, source);
    if (list) {
      stop();
      stop = watchList(firebase, list, 1, {
        ...watcher,
        onValue: ([only]) => watcher.onValue(only ?? null),
      });
    } else {
      watcher.onValue(record);
    }
  }

  let stop = onSnapshot(
    doc(firebase.db, source.path),
    WITH_METADATA,
    observer({ ...watcher, onValue }, snapshot =>
      snapshot.exists() ? recordOf<T>(snapshot) : null,
    ),
  );
  return () => stop();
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
