import type { BooksError } from '../../domain/books/errors';
import type { books as romanian } from '../ro/books';
import type { Translation } from '../Translation';

export const books: Translation<typeof romanian> = {};

export const booksErrors: Record<BooksError, string> = {};
