export type BooksError = never;
