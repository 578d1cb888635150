import type { Handlers } from '../core/context';
import { auditNames } from './auditNames';
import { deletionEffects } from './deletionEffects';

export const handlers: Handlers<'settings'> = { auditNames, deletionEffects };
