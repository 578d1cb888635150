import { Timestamp } from 'firebase-admin/firestore';
import type { FeedEvent } from '../../../src/domain/feed/event';
import { companyCollection } from '../core/firestore';
import type { Change } from '../core/once';

/** Tells the company's feed, in the transaction that makes the change. */
export function announce({ tx, company, userId, now }: Change, event: FeedEvent): void {
  tx.create(companyCollection(company.id, 'posts').doc(), {
    kind: 'event',
    authorId: userId,
    event,
    createdAt: Timestamp.fromMillis(now),
  });
}
