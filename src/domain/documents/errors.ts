export type DocumentsError = never;
