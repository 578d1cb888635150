import type { Instant } from '../dates/days';
import type { Comment, Post, ReactionKind } from './post';

/** A message, or one of a post's comments. */
export interface Place {
  postId: string;
  commentId: string | null;
}

/** What a user does in a feed. It waits in the outbox until the server has it. */
export type FeedChange = Place &
  (
    | { type: 'post'; text: string; attachmentId: string | null }
    | { type: 'comment'; commentId: string; text: string }
    | { type: 'edit'; text: string }
    | { type: 'remove' }
    | { type: 'react'; kind: ReactionKind | null }
  );

export type WaitingChange = FeedChange & { userId: string; queuedAt: Instant };

export type MaybePending<T> = T & { isPending?: boolean };

function written(id: string, change: WaitingChange & { text: string }): MaybePending<Comment> {
  const { userId, text, queuedAt } = change;
  return { id, authorId: userId, text, createdAt: queuedAt, editedAt: null, isPending: true };
}

function without<T extends { id: string }>(records: T[], id: string | null): T[] {
  return records.filter(record => record.id !== id);
}

function editedOrRemoved<T extends { id: string }>(records: T[], change: WaitingChange): T[] {
  const id = change.commentId ?? change.postId;
  if (change.type === 'edit') {
    const edit = { text: change.text, editedAt: change.queuedAt, isPending: true };
    return records.map(record => (record.id === id ? { ...record, ...edit } : record));
  }
  return change.type === 'remove' ? without(records, id) : records;
}

function withReaction(post: Post, userId: string, kind: ReactionKind | null): Post {
  const others = Object.entries(post.reactions).filter(([id]) => id !== userId);
  return { ...post, reactions: Object.fromEntries(kind ? [...others, [userId, kind]] : others) };
}

function changePosts(posts: Post[], change: WaitingChange): Post[] {
  const { postId, userId, queuedAt } = change;
  if (change.type === 'post') {
    const post: Post = {
      ...written(postId, change),
      kind: 'message',
      attachmentId: change.attachmentId,
      commentCount: 0,
      reactions: {},
      lastAt: queuedAt,
      lastBy: userId,
    };
    return [post, ...without(posts, postId)];
  }
  if (change.type === 'react') {
    return posts.map(post => (post.id === postId ? withReaction(post, userId, change.kind) : post));
  }
  return editedOrRemoved(posts, change);
}

function changeComments(comments: Comment[], change: WaitingChange): Comment[] {
  return change.type === 'comment'
    ? [...without(comments, change.commentId), written(change.commentId, change)]
    : editedOrRemoved(comments, change);
}

/** The posts, newest first, as they will be once the waiting changes have arrived. */
export function postsAfter(posts: Post[], changes: WaitingChange[]): MaybePending<Post>[] {
  return changes.reduce(changePosts, posts);
}

/** The same for one post's comments, oldest first, given the changes to that post. */
export function commentsAfter(
  comments: Comment[],
  changes: WaitingChange[],
): MaybePending<Comment>[] {
  return changes.reduce(changeComments, comments);
}
