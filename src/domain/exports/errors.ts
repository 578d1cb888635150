export type ExportsError = never;
