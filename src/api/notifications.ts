import { doc, writeBatch } from 'firebase/firestore';
import type { Notification } from '../domain/notifications/notification';
import { rethrowAsAppError } from './errors';
import type { Firebase } from './firebase';
import { readList } from './read';
import type { ListSource } from './sources';

/** Enough for the bell to say 99+. */
const MAX_COUNTED = 100;

export function notificationsSource(userId: string): ListSource<Notification> {
  return { path: `users/${userId}/notifications`, orderBy: [['createdAt', 'desc']], saved: true };
}

export function unreadNotificationsSource(userId: string): ListSource<Notification> {
  return { ...notificationsSource(userId), where: [['read', '==', false]], pageSize: MAX_COUNTED };
}

function writeRead({ db }: Firebase, userId: string, notifications: Notification[]): Promise<void> {
  const { path } = notificationsSource(userId);
  const batch = writeBatch(db);
  notifications.forEach(({ id }) => batch.update(doc(db, path, id), { read: true }));
  return batch.commit().catch(rethrowAsAppError);
}

/** Nothing waits for it: if it fails, the notification stays unread. */
export function markRead(firebase: Firebase, userId: string, notification: Notification): void {
  writeRead(firebase, userId, [notification]).catch(() => undefined);
}

export async function markAllRead(firebase: Firebase, userId: string): Promise<void> {
  const unread = await readList(firebase, unreadNotificationsSource(userId), MAX_COUNTED);
  await writeRead(firebase, userId, unread);
  if (unread.length === MAX_COUNTED) {
    await markAllRead(firebase, userId);
  }
}
