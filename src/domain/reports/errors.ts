export type ReportsError = never;
