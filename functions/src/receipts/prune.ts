import { companies, db } from '../core/firestore';
import { pagesOf } from '../core/pages';
import { collectionTotalsOf } from './collection';

/** Changes add to a due date without reading it, so they cannot tell when nothing is left. */
export async function pruneSettledDueDates(): Promise<void> {
  for await (const page of pagesOf(companies)) {
    await Promise.all(page.docs.map(({ id }) => pruneCompany(id)));
  }
}

function pruneCompany(companyId: string): Promise<void> {
  const document = collectionTotalsOf(companyId);
  return db.runTransaction(async tx => {
    const days = Object.entries((await tx.get(document)).data()?.openByDueDate ?? {});
    const openDays = days.filter(([, { count }]) => count > 0);
    if (openDays.length < days.length) {
      tx.update(document, { openByDueDate: Object.fromEntries(openDays) });
    }
  });
}
