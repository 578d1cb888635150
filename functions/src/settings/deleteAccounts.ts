import { getAuth } from 'firebase-admin/auth';
import { dayInBucharest } from '../../../src/domain/dates/bucharest';
import type { Instant } from '../../../src/domain/dates/days';
import { lastDayToWithdraw } from '../../../src/domain/settings/deletion';
import { deleteAll } from '../core/deleteAll';
import { db, users } from '../core/firestore';
import { pagesOf } from '../core/pages';
import { eraseFromFeeds } from '../feed/erase';
import { invitationsWith } from '../firms/invitations';
import { draftsBy } from '../firms/strandedDrafts';
import { deletionRequests } from './deletionRequests';
import { handOverCompanies, handOverFirm } from './handOver';

/** Marks a request that is due and still stands, after which the rules refuse its withdrawal. */
function startIfDue(userId: string, now: Instant): Promise<boolean> {
  const stored = deletionRequests.doc(userId);
  return db.runTransaction(async tx => {
    const request = (await tx.get(stored)).data();
    if (!request || dayInBucharest(now) <= lastDayToWithdraw(request.createdAt.toMillis())) {
      return false;
    }
    tx.update(stored, { startedAt: request.startedAt ?? now });
    return true;
  });
}

async function deleteSignIn(userId: string): Promise<void> {
  await getAuth()
    .deleteUser(userId)
    .catch((error: { code?: string }) => {
      if (error.code !== 'auth/user-not-found') {
        throw error;
      }
    });
}

/** Every step bears a repeat. Access ends first, so that nothing is written behind the job. */
async function deleteAccount(userId: string): Promise<void> {
  await deleteSignIn(userId);
  await handOverFirm(userId);
  await handOverCompanies(userId);
  await db.recursiveDelete(users.doc(userId));
  await eraseFromFeeds(userId);
  await deleteAll(draftsBy(userId));
  await deleteAll(db.collection('templates').where('ownerId', '==', userId));
  await deleteAll(invitationsWith('invitedBy', userId));
  await deleteAll(invitationsWith('usedBy', userId));
  await deletionRequests.doc(userId).update({ status: 'done' });
}

/** An account that fails stays pending for the next run, and holds up no other. */
export async function deleteDueAccounts(now: Instant): Promise<void> {
  const failures: unknown[] = [];
  for await (const page of pagesOf(deletionRequests.where('status', '==', 'pending'))) {
    for (const { id: userId } of page.docs) {
      if (await startIfDue(userId, now)) {
        await deleteAccount(userId).catch(error => failures.push(error));
      }
    }
  }
  if (failures.length > 0) {
    throw new AggregateError(failures, 'Some accounts are not fully deleted yet.');
  }
}
