import type { FeedError } from '../../domain/feed/errors';
import type { feed as romanian } from '../ro/feed';
import type { Translation } from '../Translation';

export const feed: Translation<typeof romanian> = {};

export const feedErrors: Record<FeedError, string> = {};
