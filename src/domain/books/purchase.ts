import type { Day } from '../dates/days';
import type { Posting } from '../ledger/posting';
import { type Bani, shareOf, sumOf } from '../money/bani';
import { dotted } from '../text/dotted';
import type { SearchKeys } from '../text/searchKeys';
import type { PaymentDetails, PurchaseDetails } from './purchaseSchemas';
import type { Trail } from './trail';

export const PURCHASE_KINDS = ['expense', 'merchandise'] as const;

/** Half is for a car that is also used privately (Fiscal Code art. 298). */
export const DEDUCTIBLE_PERCENTS = [100, 50, 0] as const;

export interface Payment extends PaymentDetails, Trail {
  /** Its place among the purchase's payments, from 1. */
  number: number;
}

export interface Purchase extends Omit<PurchaseDetails, 'paidFrom'>, Trail {
  id: string;
  documentId: string | null;
  payments: Payment[];
  status: 'open' | 'paid' | 'reversed';
  paperKeys: string[];
  searchKeys: SearchKeys;
}

export function labelOf({ supplierName, number }: Purchase): string {
  return dotted(supplierName, number);
}

export function standingPayments({ payments }: Purchase): Payment[] {
  return payments.filter(payment => payment.reversal === null);
}

/** What is left to pay or, on a credit note, to get back. */
export function leftToSettle(purchase: Purchase): Bani {
  const settled = sumOf(standingPayments(purchase), payment => payment.amount);
  return purchase.reversal ? 0 : Math.abs(purchase.gross) - settled;
}

export function statusOf(purchase: Purchase): Purchase['status'] {
  if (purchase.reversal) {
    return 'reversed';
  }
  return leftToSettle(purchase) === 0 ? 'paid' : 'open';
}

export function isCreditNote({ gross }: Pick<Purchase, 'gross'>): boolean {
  return gross < 0;
}

export function isOverdue({ status, dueDate }: Purchase, today: Day): boolean {
  return status === 'open' && dueDate !== null && dueDate < today;
}

export function deductibleVatOf({ vat, deductiblePercent }: Purchase): Bani {
  return shareOf(vat, deductiblePercent, 100);
}

/** VAT that cannot be deducted is part of the cost. */
export function costOf(purchase: Purchase): Bani {
  return purchase.gross - deductibleVatOf(purchase);
}

export function purchasePosting(purchase: Purchase): Posting {
  return {
    id: purchase.id,
    kind: 'purchase',
    date: purchase.date,
    source: { type: 'purchase', id: purchase.id },
    label: labelOf(purchase),
    movements: {
      [purchase.kind === 'merchandise' ? 'stock' : 'expense']: costOf(purchase),
      vat_in: deductibleVatOf(purchase),
      payable: purchase.gross,
    },
  };
}

export function paymentPosting(purchase: Purchase, payment: Payment): Posting {
  const movement = isCreditNote(purchase) ? payment.amount : -payment.amount;
  return {
    ...purchasePosting(purchase),
    id: `${purchase.id}-payment-${payment.number}`,
    kind: 'purchasePayment',
    date: payment.date,
    movements: { [payment.account]: movement, payable: movement },
  };
}
