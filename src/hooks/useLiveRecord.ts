import { useMemo } from 'react';
import type { RecordSource } from '../api/sources';
import { watchRecord } from '../api/watch';
import { useFirebase } from '../context/ServicesContext';
import type { LiveValue } from './liveState';
import { type Subscription, useLive } from './useLive';
import { useStable } from './useStable';

/** With no source, it is ready and holds nothing. */
export function useLiveRecord<T>(recordSource: RecordSource<T> | null): LiveValue<T> {
  const firebase = useFirebase();
  const source = useStable(recordSource);
  const subscription = useMemo<Subscription<T | null> | null>(
    () =>
      source && {
        key: source.path,
        saved: source.saved,
        watch: watcher => watchRecord(firebase, source, watcher),
      },
    [firebase, source],
  );
  return useLive(subscription) as LiveValue<T>;
}
