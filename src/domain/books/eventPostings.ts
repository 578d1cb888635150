import type { Movements, Posting } from '../ledger/posting';
import type { BookEvent, EventDetails } from './event';
import type { WageMonth } from './wages';

function movementsOf({ kind, amount, account, vat, byCard }: EventDetails): Movements {
  switch (kind) {
    case 'tillSales':
      return { income: amount - vat, vat_out: vat, cash: amount - byCard, bank: byCard };
    case 'otherIncome':
      return { income: amount - vat, vat_out: vat, [account]: amount };
    case 'stockUsed':
    case 'feePaid':
    case 'taxPaid':
      return { expense: amount, [account]: -amount };
    case 'wagesPaid':
    case 'wageTaxesPaid':
    case 'oldDebtPaid':
    case 'overpaymentReturned':
      return { payable: -amount, [account]: -amount };
    case 'sickPayRefunded':
    case 'overpaymentReceived':
      return { payable: amount, [account]: amount };
    case 'vatPaid':
      return { vat_out: -amount, [account]: -amount };
    case 'vatRefunded':
      return { vat_in: -amount, bank: amount };
    case 'cashDeposited':
      return { cash: -amount, bank: amount };
    case 'cashWithdrawn':
      return { cash: amount, bank: -amount };
    case 'fundingIn':
    case 'openingBalance':
      return { [account]: amount };
    case 'fundingOut':
      return { [account]: -amount };
  }
}

/** `wages` is the record of the event's wage month, if it has one. */
export function eventPostings(
  event: BookEvent,
  wages: WageMonth | null,
  customerId?: string,
): Posting[] {
  const { id, kind, date, amount, costDate } = event;
  const posting: Posting = {
    id,
    kind,
    date,
    source: { type: 'bookEvent', id },
    label: event.note,
    customerId,
    movements: movementsOf(event),
  };
  if (costDate === null || wages?.payrollCost !== null) {
    return [posting];
  }
  const cost = { expense: amount, payable: amount };
  return [posting, { ...posting, id: `${id}-cost`, date: costDate, movements: cost }];
}
