import type { Screens } from '../../navigation/types';

export type BooksRoutes = {};

export const booksScreens: Screens<BooksRoutes> = {};
