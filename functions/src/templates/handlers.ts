import type { Handlers } from '../core/context';
import { archive, nextEntry } from './archive';
import { facts } from './facts';

export const handlers: Handlers<'templates'> = { archive, facts, nextEntry };
