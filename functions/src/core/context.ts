import type { AccessOf, Action, Area, Input, Output } from '../../../src/domain/calls/types';
import type { Day, Instant } from '../../../src/domain/dates/days';
import type { AuditAction } from '../../../src/domain/records/audit';
import type { OpenedCompany } from './access';

export interface Caller {
  userId: string;
  email: string;
}

export interface Context extends Caller {
  now: Instant;
  today: Day;
}

/** The context of a call whose caller was checked against `company`. */
export interface CompanyContext extends Context, OpenedCompany {
  action: AuditAction;
}

export type Handler<A extends Area, N extends Action<A>> = (
  input: Input<A, N>,
  context: AccessOf<A, N> extends 'user' ? Context : CompanyContext,
) => Promise<Output<A, N>>;

export type Handlers<A extends Area> = { [N in Action<A>]: Handler<A, N> };
