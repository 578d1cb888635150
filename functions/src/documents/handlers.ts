import type { Handlers } from '../core/context';
import { add } from './add';
import { archive, confirm, rename, reread, restore } from './edit';
import { search } from './search/search';

export const handlers: Handlers<'documents'> = {
  add,
  archive,
  confirm,
  rename,
  reread,
  restore,
  search,
};
