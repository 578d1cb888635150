import type { Handlers } from '../core/context';
import { exportMonth } from './month';
import { nextPart } from './nextPart';

export const handlers: Handlers<'exports'> = { month: exportMonth, nextPart };
