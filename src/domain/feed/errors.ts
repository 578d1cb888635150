export type FeedError = never;
