export type FeedError = 'deleted';
