import { useCallback, useEffect, useReducer, useState } from 'react';
import { companyIdIn } from '../api/companies';
import { useUserScope } from '../context/UserContext';
import type { Problem } from '../domain/errors/AppError';
import { keepWatching, type Watch } from '../services/keepWatching';
import type { LiveValue } from './liveState';
import { useOnline } from './useOnline';

export interface Subscription<T> {
  /** Names the data, starting with its Firestore path. What is shown stays while the key does. */
  key: string;
  saved: boolean;
  /** The part of a value that is worth saving; all of it unless given. */
  savedPart?(value: T): T;
  watch: Watch<T>;
}

interface Known<T> {
  key?: string;
  value?: T;
  problem?: Problem;
  wasCopySought?: boolean;
  confirmed?: boolean;
}

/** Shows the saved copy at once, then follows the server. `subscription` must be memoised. */
export function useLive<T>(subscription: Subscription<T> | null): LiveValue<T> {
  const { cache } = useUserScope();
  const online = useOnline();
  const [attempt, restart] = useReducer((count: number) => count + 1, 0);
  const [known, setKnown] = useState<Known<T>>({});

  useEffect(() => {
    if (!subscription) {
      return;
    }
    const { key, saved, savedPart, watch } = subscription;
    let wantsSavedCopy = saved;
    const learn = (next: (before: Known<T>) => Known<T>): void =>
      setKnown(before => ({ ...next(before.key === key ? before : {}), key }));

    if (saved) {
      cache
        .read<T>(key)
        .then(
          copy =>
            wantsSavedCopy && learn(before => ({ value: copy, ...before, wasCopySought: true })),
        );
    }

    const stop = keepWatching(
      watch,
      value => {
        learn(() => ({ value, confirmed: true }));
        if (saved) {
          cache.write(key, savedPart ? savedPart(value) : value);
        }
      },
      problem => {
        if (problem.code !== 'common.forbidden') {
          return learn(before => ({ ...before, problem }));
        }
        wantsSavedCopy = false;
        learn(() => ({ problem, wasCopySought: true }));
        cache.forgetCompanies(companyId => companyId === companyIdIn(key));
      },
    );
    return () => {
      wantsSavedCopy = false;
      stop();
    };
  }, [subscription, cache, attempt]);

  const retry = useCallback(() => {
    setKnown(before => ({ ...before, problem: undefined }));
    restart();
  }, []);

  if (!subscription) {
    return { value: null, status: 'ready', problem: null, stale: false, retry };
  }
  const {
    value,
    confirmed,
    problem: reported = null,
    wasCopySought = !subscription.saved,
  } = known.key === subscription.key ? known : {};
  const problem: Problem | null = online ? reported : { code: 'common.offline' };
  if (value === undefined) {
    const status = problem && wasCopySought ? 'failed' : 'loading';
    return { value: null, status, problem, stale: false, retry };
  }
  return { value, status: 'ready', problem, stale: problem !== null, confirmed, retry };
}
