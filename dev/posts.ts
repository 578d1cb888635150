import { Timestamp } from 'firebase-admin/firestore';
import { commentsOf, postsOf, reactionsOf } from '../functions/src/feed/records';
import type { ReactionKind } from '../src/domain/feed/post';
import { newId } from '../src/domain/identifiers/ids';
import type { Actor } from './actors';

// Each writes what the actor's phone would, but at the actor's time, and then makes the phone's call.

export function mention({ userId }: Actor): string {
  return `<@${userId}>`;
}

export async function postAs(author: Actor, text: string): Promise<string> {
  const id = newId();
  const createdAt = Timestamp.fromMillis(author.now());
  await postsOf(author.companyId).doc(id).create({
    id,
    kind: 'message',
    authorId: author.userId,
    text,
    attachmentId: null,
    createdAt,
    editedAt: null,
    commentCount: 0,
    reactions: {},
    lastAt: createdAt,
    lastBy: author.userId,
    firmId: null,
  });
  await author.call('feed', 'follow', { postId: id, commentId: null });
  return id;
}

export async function commentAs(author: Actor, postId: string, text: string): Promise<string> {
  const id = newId();
  const createdAt = Timestamp.fromMillis(author.now());
  await commentsOf(author.companyId, postId)
    .doc(id)
    .create({ id, authorId: author.userId, text, createdAt, editedAt: null });
  await author.call('feed', 'follow', { postId, commentId: id });
  return id;
}

export async function reactAs(author: Actor, postId: string, kind: ReactionKind): Promise<void> {
  const authorId = author.userId;
  await reactionsOf(author.companyId, postId).doc(authorId).set({ authorId, kind });
  await author.call('feed', 'follow', { postId, commentId: null });
}
