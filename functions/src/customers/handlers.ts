import type { Handlers } from '../core/context';
import { archive, remove, restore } from './retire';
import { create, update } from './save';

export const handlers: Handlers<'customers'> = { create, update, archive, restore, remove };
