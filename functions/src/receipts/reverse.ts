import { AppError } from '../../../src/domain/errors/AppError';
import { mentionOf } from '../../../src/domain/invoices/invoice';
import { correctionDay } from '../../../src/domain/ledger/lock';
import { canBeReversed } from '../../../src/domain/receipts/receipt';
import type { Handler } from '../core/context';
import { once } from '../core/once';
import { announceAbout } from '../invoices/records';
import { readSettlement, receiptsOf } from './records';
import { recordMoney } from './settle';

/** A mistaken payment or refund stays in its slot, and the opposite amount takes the next. */
export const reverse: Handler<'receipts', 'reverse'> = (input, context) =>
  once(input, context, async change => {
    const settlement = await readSettlement(change, input.invoiceId);
    const { invoice, slots } = settlement;
    const mistake = slots.find(({ slot }) => slot === input.slot);
    if (!mistake || !canBeReversed(mistake)) {
      throw new AppError('receipts.notReversible');
    }

    // A storno was split by what had been paid on its day, so a reversal cannot go back before it.
    const date =
      invoice.creditedTotal > 0
        ? context.today
        : correctionDay(change.company, mistake.date, context.today);
    change.tx.update(receiptsOf(change.company.id).doc(mistake.id), { isReversed: true });
    recordMoney(change, settlement, {
      kind: 'reversal',
      requestId: input.requestId,
      amount: -mistake.amount,
      method: mistake.method,
      date,
    });
    if (mistake.kind === 'payment') {
      announceAbout(change, invoice, 'receiptReversed', mistake.amount);
    }
    return mentionOf(invoice);
  });
