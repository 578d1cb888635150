import { useEffect } from 'react';
import type { LiveList } from '../../../hooks/liveState';

const SCREENFUL = 8;
const MAX_READ_UNASKED = 100;
const MIN_SHARE_KEPT = 1 / 4;

export interface SiftedList<T> extends LiveList<T> {
  /** Too few of the records read were kept. Only `loadMore` reads on. */
  isPaused: boolean;
}

/** Shows a part of a list. It reads ahead to fill the screen, but never a whole collection. */
export function useSifted<T>(fetched: LiveList<T>, kept: T[]): SiftedList<T> {
  const read = fetched.items.length;
  const isPaused =
    fetched.hasMore && read >= MAX_READ_UNASKED && kept.length < read * MIN_SHARE_KEPT;
  const hasMore = fetched.hasMore && !isPaused;
  const needsMore = hasMore && kept.length < SCREENFUL;

  const { loadMore } = fetched;
  useEffect(() => {
    if (needsMore) {
      loadMore();
    }
  }, [needsMore, loadMore]);

  return { ...fetched, items: kept, hasMore, isPaused };
}
