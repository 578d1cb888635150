export type InvoicesError = never;
