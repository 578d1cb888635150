import type { TFunction } from 'i18next';
import type { AuditAction } from '../domain/records/audit';

type KeyOf<Action> = Action extends `${infer Area}.${infer Name}` ? `${Area}.audit.${Name}` : never;

/** Each area words its own changes, under `audit`. A change with no words fails the type check. */
export function describeAction(t: TFunction, action: AuditAction): string {
  return t(action.replace('.', '.audit.') as KeyOf<AuditAction>);
}
