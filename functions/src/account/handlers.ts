import type { Handlers } from '../core/context';
import { register } from './register';

export const handlers: Handlers<'account'> = { register };
