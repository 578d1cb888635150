import { httpsCallable } from 'firebase/functions';
import type { Action, Area, Output, Request } from '../domain/calls/types';
import { rethrowAsAppError } from './errors';
import { type Firebase, tokenOf } from './firebase';

const TIMEOUT_MS = 120_000;

export async function call<A extends Area, N extends Action<A>>(
  { auth, functions }: Firebase,
  area: A,
  action: N,
  input: Request<A, N>,
): Promise<Output<A, N>> {
  // The SDK would swallow a failed token refresh, and call as if signed out.
  await tokenOf(auth);
  const send = httpsCallable<unknown, Output<A, N>>(functions, area, { timeout: TIMEOUT_MS });
  const reply = await send({ action, input }).catch(rethrowAsAppError);
  return reply.data;
}
