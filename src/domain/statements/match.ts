import { z } from 'zod';
import { EVENT_KINDS, type EventKind } from '../books/event';
import { monthSchema } from '../dates/schemas';
import { idSchema } from '../identifiers/schemas';
import { type Bani, sumOf } from '../money/bani';
import { positiveAmountSchema } from '../money/schemas';
import { optionalText } from '../text/schemas';
import type { Movement } from './movement';

export const MAX_PARTS = 50;

const partSchema = z.object({
  id: idSchema,
  amount: positiveAmountSchema,
  label: optionalText(300),
});

/** The share of a row that goes to one invoice, purchase or ledger entry. */
export type Part = z.infer<typeof partSchema>;

export const matchSchema = z.discriminatedUnion('kind', [
  z.object({
    /** What is `recorded` is in the books already, and its parts are ledger entries. */
    kind: z.enum(['invoices', 'purchases', 'recorded']),
    parts: z.array(partSchema).max(MAX_PARTS),
    /** What the invoices leave of the row is owed back to the customer. */
    isOverpaid: z.boolean().optional(),
  }),
  z.object({
    kind: z.literal('event'),
    event: z.enum(EVENT_KINDS),
    wageMonth: monthSchema.nullable(),
  }),
  // The books keep all bank accounts as one, so a transfer between two of them moves nothing.
  z.object({ kind: z.enum(['transfer', 'leftOut']) }),
]);

/** What a row is, for the books. */
export type Match = z.infer<typeof matchSchema>;

export interface Proposal {
  match: Match;
  isSure: boolean;
}

const EVENTS_IN: EventKind[] = [
  'cashDeposited',
  'fundingIn',
  'otherIncome',
  'overpaymentReceived',
  'vatRefunded',
  'sickPayRefunded',
];
const EVENTS_OUT: EventKind[] = [
  'feePaid',
  'wagesPaid',
  'wageTaxesPaid',
  'vatPaid',
  'taxPaid',
  'cashWithdrawn',
  'fundingOut',
  'overpaymentReturned',
  'oldDebtPaid',
];

export function eventKindsFor({ amount }: Movement): EventKind[] {
  return amount > 0 ? EVENTS_IN : EVENTS_OUT;
}

export function partsOf(match: Match): Part[] {
  return 'parts' in match ? match.parts : [];
}

export function movesTheBooks({ kind }: Match): boolean {
  return kind === 'invoices' || kind === 'purchases' || kind === 'event';
}

export function leftToShare({ amount }: Movement, parts: Part[]): Bani {
  return Math.abs(amount) - sumOf(parts, part => part.amount);
}

/** What a customer's payment has left over once the chosen invoices are paid. */
export function surplusOf(match: Match, row: Movement): Bani {
  const hasInvoices = match.kind === 'invoices' && match.parts.length > 0;
  return hasInvoices ? Math.max(leftToShare(row, match.parts), 0) : 0;
}

/** Whether it accounts for the whole of the row's money, in the row's direction. */
export function fits(match: Match, row: Movement): boolean {
  if (match.kind === 'event') {
    return eventKindsFor(row).includes(match.event);
  }
  if (match.kind === 'invoices' && row.amount < 0) {
    return false;
  }
  return (
    !('parts' in match) ||
    leftToShare(row, match.parts) === (match.isOverpaid ? surplusOf(match, row) : 0)
  );
}
