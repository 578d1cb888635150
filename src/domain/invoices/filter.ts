import { z } from 'zod';
import type { Day } from '../dates/days';
import { daySchema } from '../dates/schemas';
import { message } from '../errors/validation';
import { amountSchema, typedAmount } from '../money/schemas';
import { blankOr } from '../text/schemas';
import { matchesSearch } from '../text/searchKeys';
import type { Draft } from './draft';
import { type Invoice, INVOICE_TYPES } from './invoice';
import { isOverdue } from './state';

export const STATUS_FILTERS = [
  'open',
  'overdue',
  'draft',
  'issued',
  'partially_paid',
  'paid',
  'credited',
  'converted',
  'cancelled',
] as const;

function isInOrder<Value extends Day | number>(low: Value | null, high: Value | null): boolean {
  return low === null || high === null || low <= high;
}

export const filterSchema = z
  .object({
    status: z.enum(STATUS_FILTERS).nullable(),
    type: z.enum(INVOICE_TYPES).nullable(),
    customerId: z.string().nullable(),
    from: daySchema.nullable(),
    to: daySchema.nullable(),
    min: blankOr(typedAmount(amountSchema)),
    max: blankOr(typedAmount(amountSchema)),
  })
  .refine(({ from, to }) => isInOrder(from, to), {
    path: ['to'],
    error: message('invoices.reversedRange'),
  })
  .refine(({ min, max }) => isInOrder(min, max), {
    path: ['max'],
    error: message('invoices.reversedRange'),
  });

/** Null means any. Both ends of a range are included. */
export type InvoiceFilter = z.output<typeof filterSchema>;

export const NO_FILTER: InvoiceFilter = {
  status: null,
  type: null,
  customerId: null,
  from: null,
  to: null,
  min: null,
  max: null,
};

function fitsApartFromStatus(paper: Invoice | Draft, filter: InvoiceFilter): boolean {
  return (
    [null, paper.type].includes(filter.type) &&
    [null, paper.customerId].includes(filter.customerId) &&
    isInOrder(filter.from, paper.issueDate) &&
    isInOrder(paper.issueDate, filter.to) &&
    isInOrder(filter.min, paper.grossTotal) &&
    isInOrder(paper.grossTotal, filter.max)
  );
}

export function invoiceFits(invoice: Invoice, filter: InvoiceFilter, today: Day): boolean {
  const statuses = [
    null,
    invoice.status,
    invoice.isOpen && 'open',
    isOverdue(invoice, today) && 'overdue',
  ];
  return statuses.includes(filter.status) && fitsApartFromStatus(invoice, filter);
}

export function admitsDrafts({ status }: InvoiceFilter): boolean {
  return status === null || status === 'draft';
}

export function draftFits(draft: Draft, filter: InvoiceFilter, search: string): boolean {
  return (
    admitsDrafts(filter) &&
    fitsApartFromStatus(draft, filter) &&
    matchesSearch(search, draft.customerName)
  );
}
