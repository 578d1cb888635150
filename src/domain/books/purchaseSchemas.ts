import { z } from 'zod';
import { daySchema } from '../dates/schemas';
import { message } from '../errors/validation';
import { fiscalCodeSchema } from '../identifiers/schemas';
import { type Bani, formatLei } from '../money/bani';
import { amountSchema, positiveAmountSchema, typedAmount } from '../money/schemas';
import { blankOr, optionalText, requiredText } from '../text/schemas';
import { isPartOf, MONEY_ACCOUNTS } from './amounts';
import { DEDUCTIBLE_PERCENTS, leftToSettle, type Purchase, PURCHASE_KINDS } from './purchase';
import { checkRatesAddUp, ratePartsSchema, typedRatePartsSchema } from './rates';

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

export function payableAmountSchema(purchase: Purchase): z.ZodType<Bani, Bani> {
  const left = leftToSettle(purchase);
  return positiveAmountSchema.max(left, message('books.overpaid', { left: formatLei(left) }));
}
