import type { Action, Area, Output, Request } from '../domain/calls/types';
import { problemOf } from '../domain/errors/AppError';
import { call } from './call';
import type { Firebase } from './firebase';
import type { StopWatching, Watcher } from './watch';

/** Treats a call that only reads as a listener that answers once. */
export function watchCall<A extends Area, N extends Action<A>>(
  firebase: Firebase,
  area: A,
  action: N,
  input: Request<A, N>,
  watcher: Watcher<Output<A, N>>,
): StopWatching {
  let isWanted = true;
  call(firebase, area, action, input).then(
    reply => isWanted && watcher.onValue(reply),
    error => isWanted && watcher.onFailure(problemOf(error)),
  );
  return () => {
    isWanted = false;
  };
}
