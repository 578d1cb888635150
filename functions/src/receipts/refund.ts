import { refuseIfFuture } from '../../../src/domain/dates/refuseIfFuture';
import { mentionOf } from '../../../src/domain/invoices/invoice';
import { refuseUnfitRefund } from '../../../src/domain/receipts/slots';
import type { Handler } from '../core/context';
import { once } from '../core/once';
import { readSettlement } from './records';
import { recordMoney } from './settle';

export const refund: Handler<'receipts', 'refund'> = (input, context) =>
  once(input, context, async change => {
    const { invoiceId, requestId, amount, date, method } = input;
    refuseIfFuture(date, context.today);
    const settlement = await readSettlement(change, invoiceId);
    refuseUnfitRefund(settlement, input);
    recordMoney(change, settlement, { kind: 'refund', requestId, amount: -amount, date, method });
    return mentionOf(settlement.invoice);
  });
