import type { CollectionReference, Timestamp } from 'firebase-admin/firestore';
import type {
  Comment,
  EventPost,
  FeedMark,
  MessagePost,
  Reaction,
} from '../../../src/domain/feed/post';
import { collection, companyCollection } from '../core/firestore';

/** Phones write these with the server's clock, so their times are timestamps. */
type Stamped<T> = Omit<T, 'createdAt' | 'editedAt' | 'lastAt'> & {
  createdAt: Timestamp;
  editedAt?: Timestamp | null;
};

export type StoredPost = (Stamped<MessagePost> | Stamped<EventPost>) & {
  lastAt: Timestamp;
  /** The company's firm at the time, so that one query finds the latest posts of all its clients. */
  firmId: string | null;
};

export function postsOf(companyId: string): CollectionReference<StoredPost> {
  return companyCollection(companyId, 'posts');
}

export function commentsOf(
  companyId: string,
  postId: string,
): CollectionReference<Stamped<Comment>> {
  return companyCollection(companyId, `posts/${postId}/comments`);
}

export function reactionsOf(companyId: string, postId: string): CollectionReference<Reaction> {
  return companyCollection(companyId, `posts/${postId}/reactions`);
}

/** By company id. */
export function feedMarksOf(userId: string): CollectionReference<FeedMark> {
  return collection(`users/${userId}/feedMarks`);
}
