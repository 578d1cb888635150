import { z } from 'zod';
import type { Day } from '../dates/days';
import { daySchema } from '../dates/schemas';
import { message } from '../errors/validation';
import { fiscalCodeSchema } from '../identifiers/schemas';
import type { Posting } from '../ledger/posting';
import { type Bani, formatLei, shareOf, sumOf } from '../money/bani';
import { amountSchema, positiveAmountSchema, typedAmount } from '../money/schemas';
import { dotted } from '../text/dotted';
import { blankOr, optionalText, requiredText } from '../text/schemas';
import type { SearchKeys } from '../text/searchKeys';
import { isPartOf, MONEY_ACCOUNTS } from './amounts';
import { checkRatesAddUp, ratePartsSchema, typedRatePartsSchema } from './rates';
import type { Trail } from './trail';

export const PURCHASE_KINDS = ['expense', 'merchandise'] as const;

/** Half is for a car that is also used privately (Fiscal Code art. 298). */
export const DEDUCTIBLE_PERCENTS = [100, 50, 0] as const;

const fields = z.object({
  kind: z.enum(PURCHASE_KINDS),
  supplierName: requiredText(200),
  fiscalCode: blankOr(fiscalCodeSchema),
  isTillReceipt: z.boolean(),
  number: optionalText(50),
  description: optionalText(200),
  date: daySchema,
  dueDate: daySchema.nullable(),
  /** Negative on a supplier's credit note, as its VAT is. */
  gross: amountSchema.refine(gross => gross !== 0, message('books.zeroTotal')),
  vat: amountSchema,
  rates: ratePartsSchema,
  deductiblePercent: z.literal(DEDUCTIBLE_PERCENTS),
  /** Set when it was paid in full on its date. */
  paidFrom: z.enum(MONEY_ACCOUNTS).nullable(),
});

export type PurchaseDetails = z.infer<typeof fields>;

function checkAcross(purchase: PurchaseDetails, context: z.RefinementCtx): void {
  const { gross, vat, date, dueDate } = purchase;
  checkRatesAddUp(purchase, 'gross', context);
  if (!isPartOf(vat, gross)) {
    context.addIssue({ code: 'custom', path: ['vat'], message: message('books.vatOutsideTotal') });
  }
  if (dueDate !== null && dueDate < date) {
    context.addIssue({
      code: 'custom',
      path: ['dueDate'],
      message: message('books.dueBeforeDate'),
    });
  }
}

export const purchaseSchema = fields.superRefine(checkAcross);

export const typedPurchaseSchema = fields
  .extend({
    gross: typedAmount(fields.shape.gross),
    vat: typedAmount(fields.shape.vat),
    rates: typedRatePartsSchema,
  })
  .superRefine(checkAcross);

export type TypedPurchase = z.input<typeof typedPurchaseSchema>;

export const paymentSchema = z.object({
  date: daySchema,
  /** On a credit note, what the supplier paid back. */
  amount: positiveAmountSchema,
  account: z.enum(MONEY_ACCOUNTS),
});

export type PaymentDetails = z.infer<typeof paymentSchema>;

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

export function payableAmountSchema(purchase: Purchase): z.ZodType<Bani, Bani> {
  const left = leftToSettle(purchase);
  return positiveAmountSchema.max(left, message('books.overpaid', { left: formatLei(left) }));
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
