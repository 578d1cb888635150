export type AccountError = never;
