import { getAuth } from 'firebase-admin/auth';
import type { Caller } from '../functions/src/core/context';
import { serve } from '../functions/src/core/serve';
import { isTransient } from '../functions/src/core/transient';
import type { Credentials } from '../src/domain/account/registration';
import type { Action, Area, Details, Output, Request } from '../src/domain/calls/types';
import { dayInBucharest } from '../src/domain/dates/bucharest';
import type { Day, Instant } from '../src/domain/dates/days';
import { newId } from '../src/domain/identifiers/ids';

/**
 * A user whose calls go through the server's real wrapper and handlers, but in this process and
 * at a time of our choosing. The demo, the tests and the benchmark make their data this way.
 */
export interface Actor extends Caller, Credentials {
  /** The company that calls are about; empty until `in` names one. */
  companyId: string;
  /** The time that calls are made at. */
  now(): Instant;
  call<A extends Area, N extends Action<A>>(
    area: A,
    action: N,
    details: Details<A, N>,
  ): Promise<Output<A, N>>;
  in(companyId: string): Actor;
  at(instant: Instant): Actor;
  /** In the morning of that day. */
  on(day: Day): Actor;
}

function morningOf(day: Day): Instant {
  const morning = Date.parse(`${day}T08:00:00Z`);
  // Today's morning may be yet to come.
  return day === dayInBucharest(Date.now()) ? Math.min(morning, Date.now()) : morning;
}

export function actor(user: Caller & Credentials, companyId: string, now: () => Instant): Actor {
  const caller = { userId: user.userId, email: user.email };
  const at = (instant: Instant): Actor => actor(user, companyId, () => instant);
  return {
    ...user,
    companyId,
    now,
    call<A extends Area, N extends Action<A>>(area: A, action: N, details: Details<A, N>) {
      const input = { companyId, requestId: newId(), ...details };
      const send = (): Promise<unknown> => serve(area, { action, input }, caller, now());
      // A busy emulator lets transactions lapse, and a phone would then send the request again.
      const reply = send().catch(error => (isTransient(error) ? send() : Promise.reject(error)));
      return reply as Promise<Output<A, N>>;
    },
    in: otherId => actor(user, otherId, now),
    at,
    on: day => at(morningOf(day)),
  };
}

export async function signUp(
  credentials: Credentials,
  registration: Request<'account', 'register'>,
): Promise<Actor> {
  const { uid } = await getAuth().createUser(credentials);
  const user = actor({ ...credentials, userId: uid }, '', Date.now);
  await user.call('account', 'register', registration);
  return user;
}
