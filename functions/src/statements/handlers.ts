import type { Handlers } from '../core/context';
import { add } from './add';
import { bookRow, bookSure } from './book';
import { review } from './review';
import { remove, reopenRow } from './undo';

export const handlers: Handlers<'statements'> = {
  add,
  review,
  bookSure,
  bookRow,
  reopenRow,
  remove,
};
