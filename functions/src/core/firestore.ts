import { initializeApp } from 'firebase-admin/app';
import {
  type CollectionReference,
  type DocumentData,
  type DocumentSnapshot,
  type FirestoreDataConverter,
  getFirestore,
  type Query,
  type QuerySnapshot,
} from 'firebase-admin/firestore';
import type { Profile } from '../../../src/domain/account/profile';
import type { Company } from '../../../src/domain/companies/company';
import { AppError } from '../../../src/domain/errors/AppError';
import type { Firm } from '../../../src/domain/firms/firm';
import { wholeCharacters } from '../../../src/domain/text/wholeCharacters';

export const db = getFirestore(initializeApp());

/** Text from a file, or text that was cut to a length, may end in half a character. */
function storable(value: unknown): unknown {
  if (typeof value === 'string') {
    return wholeCharacters(value);
  }
  if (Array.isArray(value)) {
    return value.map(storable);
  }
  return value && Object.getPrototypeOf(value) === Object.prototype ? storableFields(value) : value;
}

function storableFields(record: DocumentData): DocumentData {
  return Object.fromEntries(Object.entries(record).map(([name, value]) => [name, storable(value)]));
}

/** A record's `id` is its document's name, not one of its fields. */
function withId<T>(): FirestoreDataConverter<T> {
  return {
    toFirestore: (record: DocumentData): DocumentData => {
      const fields = storableFields(record);
      delete fields.id;
      return fields;
    },
    fromFirestore: snapshot => ({ ...snapshot.data(), id: snapshot.id }) as T,
  } as FirestoreDataConverter<T>;
}

export function collection<T>(path: string): CollectionReference<T> {
  return db.collection(path).withConverter(withId<T>());
}

export function companyCollection<T>(companyId: string, name: string): CollectionReference<T> {
  return collection<T>(`companies/${companyId}/${name}`);
}

/** The collections of that name in every company, for the daily jobs. */
export function acrossCompanies<T>(name: string): Query<T> {
  return db.collectionGroup(name).withConverter(withId<T>());
}

/** The company of a record that a query across companies found. */
export function companyIdOf({ path }: { path: string }): string {
  return path.split('/')[1];
}

export const users = collection<Profile>('users');
export const firms = collection<Firm>('firms');
export const companies = collection<Company>('companies');

export function found<T>(snapshot: DocumentSnapshot<T>): T {
  const record = snapshot.data();
  if (record === undefined) {
    throw new AppError('common.notFound');
  }
  return record;
}

export function recordsOf<T>(snapshot: QuerySnapshot<T>): T[] {
  return snapshot.docs.map(document => document.data());
}
