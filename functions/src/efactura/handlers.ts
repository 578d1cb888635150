import type { Handlers } from '../core/context';
import { read, receive } from './receive';
import { markSubmitted, unmarkSubmitted, xml } from './submit';

export const handlers: Handlers<'efactura'> = {
  xml,
  markSubmitted,
  unmarkSubmitted,
  receive,
  read,
};
