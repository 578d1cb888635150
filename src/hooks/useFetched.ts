import { useMemo } from 'react';
import { call } from '../api/call';
import { companyPath } from '../api/companies';
import { useCompanyIfAny } from '../context/CompanyContext';
import { useFirebase } from '../context/ServicesContext';
import type { Action, Area, Details, Output, Request } from '../domain/calls/types';
import { problemOf } from '../domain/errors/AppError';
import type { LiveValue } from './liveState';
import { type Subscription, useLive } from './useLive';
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
  const wanted = useStable(details && { input: { companyId, ...details }, ...options });

  const subscription = useMemo<Subscription<Output<A, N>> | null>(
    () =>
      wanted && {
        key: `${companyId ? companyPath(companyId) : ''}/${area}.${action}?${JSON.stringify(wanted.input)}`,
        saved: wanted.saved,
        watch(watcher) {
          let isWanted = true;
          call(firebase, area, action, wanted.input as Request<A, N>).then(
            reply => isWanted && watcher.onValue(reply),
            error => isWanted && watcher.onFailure(problemOf(error)),
          );
          return () => {
            isWanted = false;
          };
        },
      },
    [firebase, area, action, companyId, wanted],
  );
  return useLive(subscription);
}
