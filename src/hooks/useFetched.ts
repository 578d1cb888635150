import { useMemo } from 'react';
import { companyPath } from '../api/companies';
import { watchCall } from '../api/watchCall';
import { useCompanyIfAny } from '../context/CompanyContext';
import { useFirebase } from '../context/ServicesContext';
import type { Action, Area, Details, Output, Request } from '../domain/calls/types';
import type { LiveValue } from './liveState';
import { type Subscription, useLive } from './useLive';
import { useOnline } from './useOnline';
import { useStable } from './useStable';

interface Options {
  /** Whether the phone keeps a copy. False for searches, and for whatever holds a CNP or pay. */
  saved: boolean;
  /** Plain data whose change means that the reply is out of date. */
  refreshOn?: unknown;
}

/** The reply to a call that only reads, about the open company. Null details ask nothing. */
export function useFetched<A extends Area, N extends Action<A>>(
  area: A,
  action: N,
  details: Details<A, N> | null,
  options: Options,
): LiveValue<Output<A, N>> {
  const firebase = useFirebase();
  const companyId = useCompanyIfAny()?.id;
  // `online` is part of it, so that it asks again as soon as the connection is back.
  const online = useOnline();
  const wanted = useStable(details && { input: { companyId, ...details }, online, ...options });

  const subscription = useMemo<Subscription<Output<A, N>> | null>(() => {
    if (!wanted) {
      return null;
    }
    const { input, saved } = wanted;
    const path = input.companyId ? companyPath(input.companyId) : '';
    return {
      key: `${path}/${area}.${action}?${JSON.stringify(input)}`,
      saved,
      watch: watcher => watchCall(firebase, area, action, input as Request<A, N>, watcher),
    };
  }, [firebase, area, action, wanted]);
  return useLive(subscription);
}
