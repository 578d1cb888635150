import { Timestamp } from 'firebase-admin/firestore';
import { users } from '../../functions/src/core/firestore';
import { deletionRequests } from '../../functions/src/settings/deletionRequests';

export const DAY_MS = 24 * 3_600_000;

export const profileOf = async ({ userId }) => (await users.doc(userId).get()).data();

export const deletionRequestOf = async ({ userId }) =>
  (await deletionRequests.doc(userId).get()).data();

/** `done`, or the code that the request was refused with. */
export function outcomeOf(request) {
  return request.then(
    () => 'done',
    error => error.code ?? Promise.reject(error),
  );
}

export async function hasAccess(actor) {
  return (await outcomeOf(actor.call('companies', 'people', {}))) === 'done';
}

export async function aCodeFrom(inviter, kind = 'member') {
  const { code } = await (kind === 'member'
    ? inviter.call('firms', 'inviteMember', {})
    : inviter.call('firms', 'inviteToFirm', { kind }));
  return code;
}

export function askedForDeletion({ userId }, daysAgo = 9) {
  const createdAt = Timestamp.fromMillis(Date.now() - daysAgo * DAY_MS);
  return deletionRequests
    .doc(userId)
    .set({ userId, createdAt, status: 'pending', startedAt: null });
}
