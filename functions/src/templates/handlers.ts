import type { Handlers } from '../core/context';
import { archive, nextEntry } from './archive';

export const handlers: Handlers<'templates'> = { archive, nextEntry };
