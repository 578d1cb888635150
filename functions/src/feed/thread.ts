import type { Company } from '../../../src/domain/companies/company';
import type { Place } from '../../../src/domain/feed/changes';
import type { Comment } from '../../../src/domain/feed/post';
import { db, recordsOf } from '../core/firestore';
import { commentsOf, postsOf, reactionsOf } from './records';

/** Null once it has been deleted, and for an event. */
export async function writingAt(
  companyId: string,
  { postId, commentId }: Place,
): Promise<Pick<Comment, 'authorId' | 'text'> | null> {
  const reference = commentId
    ? commentsOf(companyId, postId).doc(commentId)
    : postsOf(companyId).doc(postId);
  const record = (await reference.get()).data();
  return record && 'text' in record ? record : null;
}

/** Recounts a post's comments and reactions. Those of a deleted post go with it. */
export async function summariseThread(company: Company, postId: string): Promise<void> {
  const reference = postsOf(company.id).doc(postId);
  const comments = commentsOf(company.id, postId);
  const exists = await db.runTransaction(async tx => {
    const post = (await tx.get(reference)).data();
    if (!post) {
      return false;
    }
    const [counted, newest, reactions] = await Promise.all([
      tx.get(comments.count()),
      tx.get(comments.orderBy('createdAt', 'desc').limit(1)),
      tx.get(reactionsOf(company.id, postId)),
    ]);
    const last = recordsOf(newest).at(0) ?? post;
    tx.update(reference, {
      commentCount: counted.data().count,
      reactions: Object.fromEntries(recordsOf(reactions).map(each => [each.authorId, each.kind])),
      lastAt: last.createdAt,
      lastBy: last.authorId,
      firmId: company.firmId,
    });
    return true;
  });
  if (!exists) {
    await db.recursiveDelete(reference);
  }
}
