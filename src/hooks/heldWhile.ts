import type { LiveList } from './liveState';

/** Shows a list as still loading until what its rows need has come too. */
export function heldWhile<T>(waiting: boolean, list: LiveList<T>): LiveList<T> {
  return waiting ? { ...list, items: [], status: 'loading' } : list;
}
