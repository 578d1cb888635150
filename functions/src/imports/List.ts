import type { Query, QuerySnapshot } from 'firebase-admin/firestore';
import type { Change } from '../core/once';
import type { Layout, TableRow } from '../files/table/readTable';

/** Runs a query, in a transaction or outside one. */
export type Get = <T>(query: Query<T>) => Promise<QuerySnapshot<T>>;

/** All that differs between importing customers and importing employees. */
export interface List<Column extends string, Item> {
  layout: Layout<Column>;
  nameIn(row: TableRow<Column>): string;
  /** Gets all the rows, to learn how they spell dates and amounts. Its reader throws `AppError`s. */
  readerOf(rows: TableRow<Column>[]): (row: TableRow<Column>) => Item;
  summaryOf(item: Item): string;
  /** Two items with one key are the same customer or employee. */
  keyOf(item: Item): string;
  /** The keys of the company's records that could be these items, of which there are at most 30. */
  storedKeys(companyId: string, items: Item[], get: Get): Promise<string[]>;
  store(change: Change, item: Item): void;
}
