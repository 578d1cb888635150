import { doc, type DocumentReference, serverTimestamp, type Transaction } from 'firebase/firestore';
import { AppError } from '../domain/errors/AppError';
import type { FeedChange } from '../domain/feed/changes';
import { postSource } from './feed';
import type { Firebase } from './firebase';
import { transact } from './transact';

function newText(authorId: string, text: string): object {
  return { authorId, text, createdAt: serverTimestamp(), editedAt: null };
}

function newMessage(authorId: string, text: string, attachmentId: string | null): object {
  return {
    ...newText(authorId, text),
    kind: 'message',
    attachmentId,
    commentCount: 0,
    reactions: {},
    lastAt: serverTimestamp(),
    lastBy: authorId,
    firmId: null,
  };
}

async function write(
  tx: Transaction,
  post: DocumentReference,
  authorId: string,
  change: FeedChange,
): Promise<void> {
  const target = change.commentId ? doc(post, 'comments', change.commentId) : post;
  const exists = (await tx.get(target)).exists();
  switch (change.type) {
    case 'post':
      if (!exists) {
        tx.set(target, newMessage(authorId, change.text, change.attachmentId));
      }
      break;
    case 'comment':
      if (!(await tx.get(post)).exists()) {
        throw new AppError('feed.deleted');
      }
      if (!exists) {
        tx.set(target, newText(authorId, change.text));
      }
      break;
    case 'edit':
      if (!exists) {
        throw new AppError('feed.deleted');
      }
      tx.update(target, { text: change.text, editedAt: serverTimestamp() });
      break;
    case 'remove':
      if (exists) {
        tx.delete(target);
      }
      break;
    case 'react': {
      const reaction = doc(post, 'reactions', authorId);
      if (exists && change.kind) {
        tx.set(reaction, { authorId, kind: change.kind });
      } else if (exists) {
        tx.delete(reaction);
      }
    }
  }
}

/** It looks before it writes, so a repeat after a lost reply finds its work done. */
export async function writeFeedChange(
  { db }: Firebase,
  companyId: string,
  userId: string,
  change: FeedChange,
): Promise<void> {
  const post = doc(db, postSource(companyId, change.postId).path);
  await transact(db, tx => write(tx, post, userId, change));
}
