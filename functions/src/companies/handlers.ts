import type { Handlers } from '../core/context';
import { create } from './create';
import { people } from './people';

export const handlers: Handlers<'companies'> = { create, people };
