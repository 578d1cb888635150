import { bookPayment } from '../functions/src/receipts/book';
import { readSettlement } from '../functions/src/receipts/records';
import { newId } from '../src/domain/identifiers/ids';
import type { Payment } from '../src/domain/receipts/receipt';
import { nextSlot, refuseUnfitPayment } from '../src/domain/receipts/slots';
import type { Actor } from './actors';
import { changeAs } from './changes';

/** Does the phone's part and the trigger's in one transaction, so that nothing has to be awaited. */
export function receiveAs(actor: Actor, invoiceId: string, payment: Payment): Promise<void> {
  return changeAs(actor, async change => {
    const settlement = await readSettlement(change, invoiceId);
    refuseUnfitPayment(settlement, payment);
    const slot = nextSlot(settlement, {
      ...payment,
      kind: 'payment',
      authorId: actor.userId,
      requestId: newId(),
    });
    await bookPayment(change, settlement.invoice, { ...slot, ...payment });
  });
}
