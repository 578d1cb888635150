import { Timestamp } from 'firebase-admin/firestore';
import type { FeedEvent } from '../../../src/domain/feed/event';
import type { Change } from '../core/once';
import { postsOf } from './records';

/** Tells the company's feed, in the transaction that makes the change. */
export function announce({ tx, company, userId, now }: Change, event: FeedEvent): void {
  const post = postsOf(company.id).doc();
  const createdAt = Timestamp.fromMillis(now);
  tx.create(post, {
    id: post.id,
    kind: 'event',
    authorId: userId,
    event,
    createdAt,
    commentCount: 0,
    reactions: {},
    lastAt: createdAt,
    lastBy: userId,
    firmId: company.firmId,
  });
}
