import type { Handlers } from '../core/context';
import { recordEvent, reverseEvent } from './events';
import { lock } from './lock';
import { payPurchase } from './payPurchase';
import { recordPurchase } from './recordPurchase';
import { reversePayment, reversePurchase } from './reversePurchase';

export const handlers: Handlers<'books'> = {
  recordPurchase,
  payPurchase,
  reversePayment,
  reversePurchase,
  recordEvent,
  reverseEvent,
  lock,
};
