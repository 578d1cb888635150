import { addDays } from '../domain/dates/days';
import type { InvoiceFilter } from '../domain/invoices/filter';
import type { Invoice } from '../domain/invoices/invoice';
import type { Item } from '../domain/invoices/item';
import { AMOUNT_STEPS, stepKey } from '../domain/invoices/keys';
import { dayKey } from '../domain/records/newestFirst';
import { companyPath } from './companies';
import { type Condition, type ListSource, matching, type RecordSource } from './sources';

type MaybeCondition = Condition | false;

export function invoiceSource(companyId: string, invoiceId: string): RecordSource<Invoice> {
  return { path: companyPath(companyId, 'invoices', invoiceId), saved: true };
}

export function stornosSource(companyId: string, invoiceId: string): ListSource<Invoice> {
  return {
    path: companyPath(companyId, 'invoices'),
    where: [['stornoOf.id', '==', invoiceId]],
    saved: true,
  };
}

function statusCondition({ status }: InvoiceFilter): MaybeCondition {
  if (status === 'open' || status === 'overdue') {
    return ['isOpen', '==', true];
  }
  return status !== null && ['status', '==', status];
}

function amountConditions({ min, max }: InvoiceFilter): MaybeCondition[] {
  if (min !== null && min === max) {
    return [['grossTotal', '==', min]];
  }
  const below = AMOUNT_STEPS.filter(step => min !== null && step <= min).pop();
  const above = AMOUNT_STEPS.find(step => max !== null && step > max);
  return [
    below !== undefined && [`reaches.${stepKey(below)}`, '==', true],
    above !== undefined && [`reaches.${stepKey(above)}`, '==', false],
  ];
}

/**
 * Newest first, or by due date when all the overdue are asked for. It also brings those just outside
 * a range of amounts, and open ones that are not overdue yet; `invoiceFits` drops them.
 */
export function invoicesSource(
  companyId: string,
  filter: InvoiceFilter,
  search = '',
): ListSource<Invoice> {
  const { type, customerId, from, to } = filter;
  const quick: MaybeCondition[] = [statusCondition(filter), type !== null && ['type', '==', type]];
  const narrowing: MaybeCondition[] = [
    customerId !== null && ['customerId', '==', customerId],
    to !== null && ['__name__', '>=', dayKey(to)],
    from !== null && ['__name__', '<', dayKey(addDays(from, -1))],
    ...amountConditions(filter),
    ...matching(search),
  ];
  const isNarrowed = narrowing.some(Boolean);
  const isAllOverdue = filter.status === 'overdue' && type === null && !isNarrowed;
  return {
    path: companyPath(companyId, 'invoices'),
    where: [...quick, ...narrowing].filter(condition => condition !== false),
    orderBy: isAllOverdue ? [['dueDate', 'asc']] : undefined,
    saved: !isNarrowed,
  };
}

/** What was invoiced before: the latest, until something is typed. */
export function itemsSource(companyId: string, typed: string): ListSource<Item> {
  const where = matching(typed);
  return {
    path: companyPath(companyId, 'items'),
    where,
    orderBy: where.length === 0 ? [['usedAt', 'desc']] : [],
    pageSize: 6,
    saved: where.length === 0,
  };
}
