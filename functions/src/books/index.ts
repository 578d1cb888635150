import { callable } from '../core/callable';

export const books = callable('books');
