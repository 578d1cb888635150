import {
  type Payment,
  paymentPosting,
  type Purchase,
  purchasePosting,
} from '../../../src/domain/books/purchase';
import { AppError } from '../../../src/domain/errors/AppError';
import { reversalOf } from '../../../src/domain/ledger/posting';
import type { Handler } from '../core/context';
import { type Change, once } from '../core/once';
import { post } from '../ledger/post';
import { aboutPurchase, readPurchase, savePurchase } from './purchases';
import { newReversal } from './trail';

function takeBack(change: Change, purchase: Purchase, payment: Payment, reason: string): Payment {
  const reversal = newReversal(change, payment, reason);
  post(change, reversalOf(paymentPosting(purchase, payment), reversal.date));
  return { ...payment, reversal };
}

export const reversePayment: Handler<'books', 'reversePayment'> = (input, context) =>
  once(input, context, async change => {
    const purchase = await readPurchase(change, input.purchaseId);
    const mistaken = purchase.payments.find(({ number }) => number === input.paymentNumber);
    if (!mistaken) {
      throw new AppError('common.notFound');
    }
    const payments = purchase.payments.map(payment =>
      payment === mistaken ? takeBack(change, purchase, payment, input.reason) : payment,
    );
    return aboutPurchase(savePurchase(change, { ...purchase, payments }));
  });

/** Its payments go with it. */
export const reversePurchase: Handler<'books', 'reversePurchase'> = (input, context) =>
  once(input, context, async change => {
    const purchase = await readPurchase(change, input.purchaseId);
    const reversal = newReversal(change, purchase, input.reason);
    post(change, reversalOf(purchasePosting(purchase), reversal.date));
    const payments = purchase.payments.map(payment =>
      payment.reversal ? payment : takeBack(change, purchase, payment, input.reason),
    );
    return aboutPurchase(savePurchase(change, { ...purchase, payments, reversal }));
  });
