import { useRef } from 'react';
import { call } from '../api/call';
import { useCompanyIfAny } from '../context/CompanyContext';
import { useServices } from '../context/ServicesContext';
import type { Action, Area, Details, Output, Request } from '../domain/calls/types';
import { problemOf } from '../domain/errors/AppError';
import { newId } from '../domain/identifiers/ids';
import { refuseIfOffline } from '../store/sessionStore';
import { useTask } from './useTask';

interface Call<A extends Area, N extends Action<A>> {
  busy: boolean;
  run(details: Details<A, N>, onDone?: (reply: Output<A, N>) => void): Promise<void>;
}

/**
 * A call that a button makes, about the open company. Its request keeps one id until the server
 * is known to have it, so that a retry after a lost reply happens once.
 */
export function useCall<A extends Area, N extends Action<A>>(area: A, action: N): Call<A, N> {
  const { firebase, session } = useServices();
  const companyId = useCompanyIfAny()?.id;
  const requestId = useRef<string | null>(null);
  const task = useTask();

  async function send(details: Details<A, N>): Promise<Output<A, N>> {
    refuseIfOffline(session);
    requestId.current ??= newId();
    const request = { companyId, requestId: requestId.current, ...details } as Request<A, N>;
    try {
      const reply = await call(firebase, area, action, request);
      requestId.current = null;
      return reply;
    } catch (error) {
      if (problemOf(error).code === 'common.alreadySaved') {
        requestId.current = null;
      }
      throw error;
    }
  }

  return { busy: task.busy, run: (details, onDone) => task.run(() => send(details), onDone) };
}
