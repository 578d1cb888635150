import type { Handlers } from '../core/context';

export const handlers: Handlers<'imports'> = {};
