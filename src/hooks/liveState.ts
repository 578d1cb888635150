import type { Problem } from '../domain/errors/AppError';

interface LiveState {
  status: 'loading' | 'ready' | 'failed';
  problem: Problem | null;
  /** What is shown is a saved copy, because the server is out of reach. */
  stale: boolean;
  /** What is shown came from the server, not from the phone's storage. */
  confirmed?: boolean;
  retry(): void;
}

export interface LiveValue<T> extends LiveState {
  /** Null when ready means that the record does not exist. */
  value: T | null;
}

export interface LiveList<T> extends LiveState {
  items: T[];
  hasMore: boolean;
  loadMore(): void;
}

/** Puts a value that was worked out from live data in its place, for `Loaded` to wait on. */
export function onceReady<T>(live: LiveState, value: T): LiveValue<T> {
  return { ...live, value: live.status === 'ready' ? value : null };
}
