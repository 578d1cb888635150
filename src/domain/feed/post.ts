import type { Instant } from '../dates/days';
import type { RecordRef } from '../records/RecordRef';
import type { FeedEvent } from './event';
import { mentionedIn } from './mentions';

export const MAX_POST_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 1000;

export const REACTION_KINDS = ['like', 'thanks', 'done'] as const;
export type ReactionKind = (typeof REACTION_KINDS)[number];

/** A user has at most one on a post. */
export interface Reaction {
  authorId: string;
  kind: ReactionKind;
}

export interface Comment {
  id: string;
  authorId: string;
  /** Its mentions are user ids: see mentions.ts. */
  text: string;
  createdAt: Instant;
  editedAt: Instant | null;
}

/** What the server copies onto a post from its thread, so that a page of posts needs nothing else. */
interface ThreadSummary {
  commentCount: number;
  /** By user id. */
  reactions: Record<string, ReactionKind>;
  /** The time and author of the last comment, or of the post itself. They decide what is unread. */
  lastAt: Instant;
  lastBy: string;
}

export interface MessagePost extends Comment, ThreadSummary {
  kind: 'message';
  attachmentId: string | null;
}

export interface EventPost extends Pick<Comment, 'id' | 'authorId' | 'createdAt'>, ThreadSummary {
  kind: 'event';
  event: FeedEvent;
}

export type Post = MessagePost | EventPost;

/** Enough of a post to tell it in a line. */
export type Gist = Pick<Post, 'authorId' | 'createdAt'> & ({ text: string } | { event: FeedEvent });

/** How far a user has read a company's feed. */
export interface FeedMark {
  readThrough: Instant;
}

/** What came before a user's account is history to them, not news. */
export function readThroughOf(mark: FeedMark | null, reader: { createdAt: Instant }): Instant {
  return mark?.readThrough ?? reader.createdAt;
}

/** What pressing a post opens: an event's record, or a message's conversation. */
export function targetOf(post: Gist & { id: string }): RecordRef {
  return 'event' in post ? post.event.subject : { type: 'post', id: post.id };
}

export function whoReacted({ reactions }: Post, kind: ReactionKind): string[] {
  return Object.keys(reactions).filter(userId => reactions[userId] === kind);
}

/** The parts of a post or a comment that name users. */
export type Naming = Pick<Post, 'authorId'> &
  Partial<Pick<MessagePost, 'text' | 'lastBy' | 'reactions'>>;

export function peopleIn(writings: Naming[]): string[] {
  return writings.flatMap(({ authorId, text = '', lastBy = authorId, reactions = {} }) => [
    authorId,
    lastBy,
    ...Object.keys(reactions),
    ...mentionedIn(text),
  ]);
}
