import { useMemo, useState } from 'react';
import { type ListSource, maySave, USUAL_PAGE_SIZE } from '../api/sources';
import { watchList } from '../api/watch';
import { useFirebase } from '../context/ServicesContext';
import type { LiveList } from './liveState';
import { type Subscription, useLive } from './useLive';
import { useStable } from './useStable';

const NO_ITEMS: never[] = [];

/** A live, paged list whose first page is saved. With no source, it is ready and empty. */
export function useLiveList<T>(listSource: ListSource<T> | null): LiveList<T> {
  const firebase = useFirebase();
  const source = useStable(listSource);
  const pageSize = source?.pageSize ?? USUAL_PAGE_SIZE;
  const [extent, setExtent] = useState({ source, count: pageSize });
  const count = extent.source === source ? extent.count : pageSize;

  const subscription = useMemo<Subscription<T[]> | null>(
    () =>
      source && {
        key: `${source.path}?${JSON.stringify([source.where, source.anyOf, source.orderBy, pageSize])}`,
        saved: source.saved,
        savedPart: items => items.slice(0, pageSize).filter(item => maySave(source, item)),
        watch: watcher => watchList(firebase, source, count, watcher),
      },
    [firebase, source, count, pageSize],
  );

  const { value, ...state } = useLive(subscription);
  const items = value ?? NO_ITEMS;
  const hasMore = items.length >= count;
  return {
    ...state,
    items,
    hasMore,
    loadMore() {
      // One listener covers all that is shown. Doubling it keeps the reads linear in the rows.
      if (hasMore) {
        setExtent({ source, count: count * 2 });
      }
    },
  };
}
