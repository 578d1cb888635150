import type { Action, Area, Input } from '../calls/types';
import type { Instant } from '../dates/days';
import type { RecordRef } from './RecordRef';

type ChangesOf<A extends Area> = {
  [N in Action<A>]: Input<A, N> extends { companyId: string; requestId: string }
    ? `${A}.${N}`
    : never;
}[Action<A>];

/** Every call that changes a company, and the changes that are no such call. */
export type AuditAction =
  { [A in Area]: ChangesOf<A> }[Area] | 'companies.create' | 'firms.join' | 'receipts.record';

export interface AuditLine {
  id: string;
  userId: string;
  action: AuditAction;
  subject: RecordRef | null;
  /** Names the subject, such as `GOR 0148`. Never a user's name, anyone's pay or a CNP. */
  label: string;
  at: Instant;
}
