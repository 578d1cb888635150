import type { Query } from 'firebase-admin/firestore';
import { db } from './firestore';
import { pagesOf } from './pages';

/** Deletes what a query of any size finds, a page at a time. */
export async function deleteAll<T>(query: Query<T>): Promise<void> {
  for await (const page of pagesOf(query)) {
    const batch = db.batch();
    page.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  }
}
