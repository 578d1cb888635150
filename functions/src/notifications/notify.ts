import { type CollectionReference, GrpcStatus } from 'firebase-admin/firestore';
import type { Profile } from '../../../src/domain/account/profile';
import type { Instant } from '../../../src/domain/dates/days';
import type { Notification } from '../../../src/domain/notifications/notification';
import { profilesOf } from '../companies/people';
import { collection, companies, found } from '../core/firestore';

type Occasion = Omit<Notification, 'id' | 'read'>;

export function notificationsOf(userId: string): CollectionReference<Notification> {
  return collection(`users/${userId}/notifications`);
}

export async function everyoneIn(companyId: string): Promise<Profile[]> {
  return profilesOf(found(await companies.doc(companyId).get()));
}

function ignoreRepeat(error: { code?: unknown }): void {
  if (error.code !== GrpcStatus.ALREADY_EXISTS) {
    throw error;
  }
}

/** Tells those who have not muted the kind. The id comes from the occasion, so each is told once. */
export async function notify(people: Profile[], occasion: Occasion): Promise<void> {
  const { kind, companyId, subject, partId } = occasion;
  const id = [kind, companyId, partId ?? subject.id].join('-');
  const notification = { ...occasion, id, read: false };
  await Promise.all(
    people
      .filter(({ mutedKinds }) => !mutedKinds.includes(kind))
      .map(person => notificationsOf(person.id).doc(id).create(notification).catch(ignoreRepeat)),
  );
}

/** Tells everyone but the one who recorded it. */
export async function notifyOfReceipt(
  companyId: string,
  receipt: { id: string; invoiceId: string; authorId: string },
  now: Instant,
): Promise<void> {
  const others = (await everyoneIn(companyId)).filter(({ id }) => id !== receipt.authorId);
  await notify(others, {
    kind: 'receipt',
    companyId,
    subject: { type: 'invoice', id: receipt.invoiceId },
    partId: receipt.id,
    createdAt: now,
  });
}
