import type { Handlers } from '../core/context';
import { addOpening } from './addOpening';
import { cancel } from './cancel';
import { convert } from './convert';
import { issue } from './issue';
import { markSent } from './markSent';
import { storno } from './storno';
import { verify } from './verify';

export const handlers: Handlers<'invoices'> = {
  issue,
  addOpening,
  convert,
  storno,
  cancel,
  markSent,
  verify,
};
