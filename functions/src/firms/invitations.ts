import { createHash } from 'node:crypto';
import type {
  DocumentReference,
  Query,
  QuerySnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import type { Instant } from '../../../src/domain/dates/days';
import type { Destination, OpenInvitation } from '../../../src/domain/firms/invitation';
import { deleteAll } from '../core/deleteAll';
import { collection } from '../core/firestore';

export type Invitation = OpenInvitation &
  Destination & { invitedBy: string; usedBy: string | null };

export const invitations = collection<Invitation>('invitations');

/** An invitation is named by its code's hash, so the code itself is stored nowhere. */
export function invitationFor(code: string): DocumentReference<Invitation> {
  return invitations.doc(createHash('sha256').update(code).digest('hex'));
}

export function invitationsWith(
  field: 'firmId' | 'companyId' | 'invitedBy' | 'usedBy',
  id: string,
): Query<Invitation> {
  return invitations.where(field, '==', id);
}

export function isOpen({ usedBy, expiresAt }: Invitation, now: Instant): boolean {
  return usedBy === null && now < expiresAt;
}

export function revokeAll(tx: Transaction, revoked: QuerySnapshot<Invitation>): void {
  revoked.forEach(({ ref }) => tx.delete(ref));
}

export function deleteExpiredInvitations(now: Instant): Promise<void> {
  return deleteAll(invitations.where('expiresAt', '<=', now));
}
