import { arrayRemove, arrayUnion, doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import type { Profile } from '../domain/account/profile';
import type { NotificationKind } from '../domain/notifications/kinds';
import type { AuditLine } from '../domain/records/audit';
import type { DeletionRequest } from '../domain/settings/deletion';
import { confirmPassword, profileSource } from './account';
import { companyPath } from './companies';
import { rethrowAsAppError } from './errors';
import type { Firebase } from './firebase';
import { readRecord } from './read';
import type { ListSource, RecordSource } from './sources';
import { transact } from './transact';

type ProfileChange = Partial<Pick<Profile, 'displayName' | 'language'>>;

export function auditSource(companyId: string): ListSource<AuditLine> {
  return { path: companyPath(companyId, 'audit'), orderBy: [['at', 'desc']], saved: true };
}

export function deletionRequestSource(userId: string): RecordSource<DeletionRequest> {
  return { path: `deletionRequests/${userId}`, listedBy: ['userId', '==', userId], saved: true };
}

export function updateProfile(
  { db }: Firebase,
  userId: string,
  change: ProfileChange,
): Promise<void> {
  return updateDoc(doc(db, profileSource(userId).path), change).catch(rethrowAsAppError);
}

export function setMuted(
  { db }: Firebase,
  userId: string,
  kind: NotificationKind,
  isMuted: boolean,
): Promise<void> {
  const mutedKinds = isMuted ? arrayUnion(kind) : arrayRemove(kind);
  return updateDoc(doc(db, profileSource(userId).path), { mutedKinds }).catch(rethrowAsAppError);
}

// These two are transactions, which fail without a connection where a plain write would wait.

export async function requestDeletion(
  firebase: Firebase,
  userId: string,
  password: string,
): Promise<void> {
  await confirmPassword(firebase, password);
  const source = deletionRequestSource(userId);
  if (await readRecord(firebase, source)) {
    return;
  }
  const request = { userId, createdAt: serverTimestamp(), status: 'pending', startedAt: null };
  await transact(firebase.db, async tx => tx.set(doc(firebase.db, source.path), request));
}

export async function withdrawDeletion({ db }: Firebase, userId: string): Promise<void> {
  const request = doc(db, deletionRequestSource(userId).path);
  await transact(db, async tx => tx.delete(request), { maxAttempts: 1 });
}
