import type { Query, QuerySnapshot } from 'firebase-admin/firestore';

/** Walks a query of any size without holding it all in memory. */
export async function* pagesOf<T>(query: Query<T>, size = 300): AsyncGenerator<QuerySnapshot<T>> {
  let page = await query.limit(size).get();
  while (!page.empty) {
    yield page;
    if (page.size < size) {
      return;
    }
    page = await query
      .startAfter(page.docs[size - 1])
      .limit(size)
      .get();
  }
}
