export type StatementsError = never;
