import type { FeedError } from '../../domain/feed/errors';

export const feed = {};

export const feedErrors: Record<FeedError, string> = {};
