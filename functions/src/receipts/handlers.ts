import type { Handlers } from '../core/context';
import { refund } from './refund';
import { reverse } from './reverse';

export const handlers: Handlers<'receipts'> = { refund, reverse };
