import { z } from 'zod';
import type { Day } from '../dates/days';
import { monthOf } from '../dates/months';
import { daySchema, monthSchema } from '../dates/schemas';
import type { ErrorCode } from '../errors/codes';
import { message } from '../errors/validation';
import { amountSchema, typedAmount, unsignedAmountSchema } from '../money/schemas';
import { optionalText } from '../text/schemas';
import { isPartOf, MONEY_ACCOUNTS } from './amounts';
import { checkRatesAddUp, ratePartsSchema, typedRatePartsSchema } from './rates';
import type { Trail } from './trail';

export const EVENT_KINDS = [
  'tillSales',
  'otherIncome',
  'stockUsed',
  'feePaid',
  'taxPaid',
  'wagesPaid',
  'wageTaxesPaid',
  'sickPayRefunded',
  'vatPaid',
  'vatRefunded',
  'cashDeposited',
  'cashWithdrawn',
  'fundingIn',
  'fundingOut',
  'overpaymentReceived',
  'overpaymentReturned',
  'openingBalance',
  'oldDebtPaid',
] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

/** Receivables are not here: they open as unpaid invoices, so that each can be collected. */
const OPENING_ACCOUNTS = [...MONEY_ACCOUNTS, 'stock', 'vat_in', 'vat_out', 'payable'] as const;
export type EventAccount = (typeof OPENING_ACCOUNTS)[number];

const EXTRAS = ['vat', 'byCard', 'wageMonth'] as const;

interface EventShape {
  /** The accounts that it can name; the first is the usual one. */
  accounts: readonly EventAccount[];
  /** What it has besides a date and an amount. */
  extras: readonly (typeof EXTRAS)[number][];
}

export const EVENT_SHAPES: Record<EventKind, EventShape> = {
  tillSales: { accounts: ['cash'], extras: ['vat', 'byCard'] },
  otherIncome: { accounts: MONEY_ACCOUNTS, extras: ['vat'] },
  stockUsed: { accounts: ['stock'], extras: [] },
  feePaid: { accounts: MONEY_ACCOUNTS, extras: [] },
  taxPaid: { accounts: MONEY_ACCOUNTS, extras: [] },
  wagesPaid: { accounts: MONEY_ACCOUNTS, extras: ['wageMonth'] },
  wageTaxesPaid: { accounts: MONEY_ACCOUNTS, extras: ['wageMonth'] },
  sickPayRefunded: { accounts: ['bank'], extras: [] },
  vatPaid: { accounts: MONEY_ACCOUNTS, extras: [] },
  vatRefunded: { accounts: ['bank'], extras: [] },
  cashDeposited: { accounts: ['bank'], extras: [] },
  cashWithdrawn: { accounts: ['bank'], extras: [] },
  fundingIn: { accounts: MONEY_ACCOUNTS, extras: [] },
  fundingOut: { accounts: MONEY_ACCOUNTS, extras: [] },
  overpaymentReceived: { accounts: MONEY_ACCOUNTS, extras: [] },
  overpaymentReturned: { accounts: MONEY_ACCOUNTS, extras: [] },
  openingBalance: { accounts: OPENING_ACCOUNTS, extras: [] },
  oldDebtPaid: { accounts: MONEY_ACCOUNTS, extras: [] },
};

export function isEventKind(kind: string): kind is EventKind {
  return kind in EVENT_SHAPES;
}

export const OVERPAYMENT_KINDS: EventKind[] = ['overpaymentReceived', 'overpaymentReturned'];

export function isOverpayment(kind: EventKind): boolean {
  return OVERPAYMENT_KINDS.includes(kind);
}

export function hasVat(kind: EventKind, vatPayer: boolean): boolean {
  return vatPayer && EVENT_SHAPES[kind].extras.includes('vat');
}

const fields = z.object({
  kind: z.enum(EVENT_KINDS),
  date: daySchema,
  /** With whatever VAT it carries. */
  amount: amountSchema,
  account: z.enum(OPENING_ACCOUNTS),
  vat: unsignedAmountSchema.default(0),
  rates: ratePartsSchema,
  /** The part of a day's till sales that goes to the bank. */
  byCard: unsignedAmountSchema.default(0),
  /** The month in which the wages were earned. */
  wageMonth: monthSchema.nullable().default(null),
  note: optionalText(200).default(''),
});

export type EventDetails = z.infer<typeof fields>;

function checkAcross(event: EventDetails, context: z.RefinementCtx): void {
  const { kind, date, amount, account, vat, byCard, wageMonth, note } = event;
  const { accounts, extras } = EVENT_SHAPES[kind];
  const isOverdraft = kind === 'openingBalance' && account === 'bank' && amount < 0;

  function demand(holds: boolean, field: keyof EventDetails, code: ErrorCode): void {
    if (!holds) {
      context.addIssue({ code: 'custom', path: [field], message: message(code) });
    }
  }

  demand(amount > 0 || isOverdraft, 'amount', 'common.notPositive');
  demand(accounts.includes(account), 'account', 'common.invalidValue');
  EXTRAS.forEach(extra =>
    demand(extras.includes(extra) || !event[extra], extra, 'common.invalidValue'),
  );
  demand(isPartOf(vat, amount), 'vat', 'books.vatOutsideTotal');
  demand(extras.includes('vat') || event.rates.length === 0, 'rates', 'common.invalidValue');
  checkRatesAddUp({ ...event, gross: amount }, 'amount', context);
  demand(isPartOf(byCard, amount), 'byCard', 'books.cardOverTotal');
  demand(wageMonth !== null || !extras.includes('wageMonth'), 'wageMonth', 'common.required');
  demand(wageMonth === null || wageMonth <= monthOf(date), 'wageMonth', 'books.futureMonth');
  // A note on wages could name an employee, and the books hold nobody's pay.
  demand(wageMonth === null || note === '', 'note', 'common.invalidValue');
}

export const eventSchema = fields.superRefine(checkAcross);

export const typedEventSchema = fields
  .extend({
    amount: typedAmount(amountSchema),
    vat: typedAmount(unsignedAmountSchema),
    rates: typedRatePartsSchema,
    byCard: typedAmount(unsignedAmountSchema),
  })
  .superRefine(checkAcross);

export type TypedEvent = z.input<typeof typedEventSchema>;

/** Whatever moves the books and is not an invoice, a receipt, a purchase or a payroll. */
export interface BookEvent extends EventDetails, Trail {
  id: string;
  /** For wages: the date that their cost is booked on, when no payroll gives it. */
  costDate: Day | null;
}
