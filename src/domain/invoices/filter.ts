import type { z } from 'zod';
import type { Day } from '../dates/days';
import { matchesSearch } from '../text/searchKeys';
import type { Draft } from './draft';
import type { filterSchema } from './filterSchema';
import type { Invoice } from './invoice';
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

export function isInOrder<Value extends Day | number>(
  low: Value | null,
  high: Value | null,
): boolean {
  return low === null || high === null || low <= high;
}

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
