import type { Handlers } from '../core/context';
import { activity } from './activity';
import { attention } from './attention';
import { follow } from './follow';

export const handlers: Handlers<'feed'> = { activity, attention, follow };
