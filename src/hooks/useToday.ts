import { useSyncExternalStore } from 'react';
import { dayInBucharest } from '../domain/dates/bucharest';
import type { Day } from '../domain/dates/days';

function everyMinute(onTick: () => void): () => void {
  const timer = setInterval(onTick, 60_000);
  return () => clearInterval(timer);
}

/** Today in Bucharest, also on a screen left open past midnight. */
export function useToday(): Day {
  return useSyncExternalStore(everyMinute, () => dayInBucharest(Date.now()));
}
