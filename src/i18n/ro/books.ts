import type { BooksError } from '../../domain/books/errors';

export const books = {};

export const booksErrors: Record<BooksError, string> = {};
