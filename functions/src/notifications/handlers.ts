import type { Handlers } from '../core/context';
import { describe } from './describe';

export const handlers: Handlers<'notifications'> = { describe };
