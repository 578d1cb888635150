import { doc, setDoc } from 'firebase/firestore';
import type { Instant } from '../domain/dates/days';
import type { Comment, FeedMark, Post } from '../domain/feed/post';
import { companyPath } from './companies';
import type { Firebase } from './firebase';
import type { ListSource, RecordSource } from './sources';
import { type StopWatching, type Watcher, watchList } from './watch';

const MAX_UNREAD = 25;

export function postsSource(companyId: string, kind: Post['kind'] | null = null): ListSource<Post> {
  return {
    path: companyPath(companyId, 'posts'),
    where: kind ? [['kind', '==', kind]] : [],
    orderBy: [['createdAt', 'desc']],
    saved: true,
  };
}

export function postSource(companyId: string, postId: string): RecordSource<Post> {
  return { path: companyPath(companyId, 'posts', postId), saved: true };
}

export function commentsSource(companyId: string, postId: string): ListSource<Comment> {
  return {
    path: companyPath(companyId, 'posts', postId, 'comments'),
    orderBy: [['createdAt', 'desc']],
    saved: true,
  };
}

export function feedMarkSource(userId: string, companyId: string): RecordSource<FeedMark> {
  return { path: `users/${userId}/feedMarks/${companyId}`, saved: true };
}

interface Reading {
  userId: string;
  companyId: string;
  readThrough: Instant;
}

/** Not a source, because the date in its query would not survive JSON. The latest comes first. */
export function watchUnread(
  firebase: Firebase,
  { userId, companyId, readThrough }: Reading,
  watcher: Watcher<Post[]>,
): StopWatching {
  const unread: ListSource<Post> = {
    ...postsSource(companyId),
    where: [
      ['lastAt', '>', new Date(readThrough)],
      ['lastBy', '!=', userId],
    ],
    orderBy: [['lastAt', 'desc']],
  };
  return watchList(firebase, unread, MAX_UNREAD, watcher);
}

export function markFeedRead({ db }: Firebase, { userId, companyId, readThrough }: Reading): void {
  // A timestamp may have a fraction of a millisecond. A mark that is lost only leaves the badge on.
  const mark = { readThrough: Math.ceil(readThrough) };
  setDoc(doc(db, feedMarkSource(userId, companyId).path), mark).catch(() => undefined);
}
