import { paymentPosting, type Purchase } from '../../../src/domain/books/purchase';
import {
  payableAmountSchema,
  type PaymentDetails,
} from '../../../src/domain/books/purchaseSchemas';
import { AppError } from '../../../src/domain/errors/AppError';
import { parseOrRefuse } from '../../../src/domain/errors/validation';
import type { Handler } from '../core/context';
import { type Change, once } from '../core/once';
import { post } from '../ledger/post';
import { aboutPurchase, readPurchase, savePurchase } from './purchases';
import { newTrail, refuseIfReversed } from './trail';

/** They are kept inside the purchase's record, which has to stay small. */
const MAX_PAYMENTS = 120;

export const payPurchase: Handler<'books', 'payPurchase'> = (input, context) =>
  once(input, context, async change => {
    const purchase = await readPurchase(change, input.purchaseId);
    return aboutPurchase(bookPayment(change, purchase, input.payment));
  });

/** Only writes. To pay the same purchase again in one change, pass what this returns. */
export function bookPayment(change: Change, purchase: Purchase, details: PaymentDetails): Purchase {
  refuseIfReversed(purchase);
  parseOrRefuse(payableAmountSchema(purchase), details.amount);
  if (purchase.payments.length >= MAX_PAYMENTS) {
    throw new AppError('books.tooManyPayments', { max: MAX_PAYMENTS });
  }
  const number = purchase.payments.length + 1;
  const payment = { ...details, ...newTrail(change, details.date), number };
  post(change, paymentPosting(purchase, payment));
  return savePurchase(change, { ...purchase, payments: [...purchase.payments, payment] });
}
