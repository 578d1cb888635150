import {
  and,
  collection,
  type DocumentSnapshot,
  or,
  orderBy,
  type Query,
  query,
  Timestamp,
  where,
  type WhereFilterOp,
} from 'firebase/firestore';
import type { PostingKind } from '../domain/ledger/posting';
import { searchTermsOf } from '../domain/text/searchKeys';
import type { Firebase } from './firebase';

export const USUAL_PAGE_SIZE = 25;

export type Condition = [field: string, operator: WhereFilterOp, value: unknown];

/** Where a record is. Sources are plain data, so their JSON tells two of them apart. */
export interface RecordSource<T> {
  path: string;
  /** Whether the phone keeps a copy. False for searches, and for whatever holds a CNP or pay. */
  saved: boolean;
  /** For a top-level record: the condition by which the rules let a query find it. */
  listedBy?: Condition;
  /** Never set: it only carries the records' type. */
  record?: T;
}

export interface ListSource<T> extends RecordSource<T> {
  where?: Condition[];
  anyOf?: Condition[];
  orderBy?: [field: string, direction: 'asc' | 'desc'][];
  pageSize?: number;
  /** Postings of these kinds stay out of the phone's copy. A function would not survive JSON. */
  unsavedKinds?: readonly PostingKind[];
}

export function maySave<T>({ unsavedKinds = [] }: ListSource<T>, record: T): boolean {
  const { kind } = record as { kind: PostingKind };
  return !unsavedKinds.includes(kind);
}

/** Matches records' `searchKeys`. It needs no composite index as long as nothing is ordered. */
export function matching(typed: string): Condition[] {
  return searchTermsOf(typed).map(term => [`searchKeys.${term}`, '==', true]);
}

export function queryOf({ db }: Firebase, source: ListSource<unknown>): Query {
  const all = (source.where ?? []).map(condition => where(...condition));
  const any = (source.anyOf ?? []).map(condition => where(...condition));
  const order = (source.orderBy ?? []).map(([field, direction]) => orderBy(field, direction));
  return query(collection(db, source.path), and(...all, or(...any)), ...order);
}

/** A record survives JSON: it gets its id, and its timestamps become instants. */
export function recordOf<T>(snapshot: DocumentSnapshot): T {
  const fields = Object.entries(snapshot.data({ serverTimestamps: 'estimate' }) ?? {});
  const plain = fields.map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(plain), id: snapshot.id };
}
