export type ImportsError = never;
