import type { Handlers } from '../core/context';
import { deletionEffects } from './deletionEffects';

export const handlers: Handlers<'settings'> = { deletionEffects };
