import type { Handlers } from '../core/context';
import { saveLayout } from './saveLayout';

export const handlers: Handlers<'reports'> = { saveLayout };
