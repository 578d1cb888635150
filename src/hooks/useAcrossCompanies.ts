import { useMemo } from 'react';
import { watchCall } from '../api/watchCall';
import { useFirebase } from '../context/ServicesContext';
import type { Action, Area, Output, Request } from '../domain/calls/types';
import { ACROSS_COMPANIES } from '../services/cache';
import type { LiveValue } from './liveState';
import { useIsInFront } from './useIsInFront';
import { type Subscription, useLive } from './useLive';
import { useOnline } from './useOnline';
import { useStable } from './useStable';

/**
 * The reply to a call that lists rows of several companies. The last reply is saved, and stays in
 * view while a changed input is asked for. A null input asks nothing.
 */
export function useAcrossCompanies<A extends Area, N extends Action<A>>(
  area: A,
  action: N,
  input: Request<A, N> | null,
  /** Plain data whose change means that the reply is out of date. */
  refreshOn?: unknown,
): LiveValue<Output<A, N>> {
  const firebase = useFirebase();
  // It is not live, so it asks again when the connection or the user comes back.
  const occasion = [refreshOn, useOnline(), useIsInFront()];
  const wanted = useStable(input === null ? null : { input, occasion });
  const subscription = useMemo<Subscription<Output<A, N>> | null>(
    () =>
      wanted && {
        key: `${ACROSS_COMPANIES}${area}.${action}`,
        saved: true,
        watch: watcher => watchCall(firebase, area, action, wanted.input, watcher),
      },
    [firebase, area, action, wanted],
  );
  return useLive(subscription);
}
