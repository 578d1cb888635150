import type { BookEvent, EventKind } from '../domain/books/event';
import type { Purchase } from '../domain/books/purchase';
import type { Day } from '../domain/dates/days';
import { KINDS_THAT_SHOW_PAY } from '../domain/payroll/dues';
import { companyPath } from './companies';
import { type Condition, type ListSource, matching, type RecordSource } from './sources';

export function purchaseSource(companyId: string, id: string): RecordSource<Purchase> {
  return { path: companyPath(companyId, 'purchases', id), saved: true };
}

/** Latest first, which is the order of their ids. */
export function purchasesSource(
  companyId: string,
  status: Purchase['status'] | null,
  search: string,
): ListSource<Purchase> {
  const words = matching(search);
  const ofStatus: Condition[] = status ? [['status', '==', status]] : [];
  return {
    path: companyPath(companyId, 'purchases'),
    where: [...ofStatus, ...words],
    saved: words.length === 0,
  };
}

/** The purchase that a document is booked as, if there is one. */
export function purchasesOfDocumentSource(
  companyId: string,
  documentId: string,
): ListSource<Purchase> {
  return {
    path: companyPath(companyId, 'purchases'),
    where: [
      ['documentId', '==', documentId],
      ['reversal', '==', null],
    ],
    saved: false,
  };
}

/** The two unpaid purchases that fall due first. */
export function firstDuePurchasesSource(
  companyId: string,
): ListSource<Purchase & { dueDate: Day }> {
  return {
    path: companyPath(companyId, 'purchases'),
    where: [
      ['status', '==', 'open'],
      ['dueDate', '!=', null],
    ],
    orderBy: [['dueDate', 'asc']],
    pageSize: 2,
    saved: true,
  };
}

/** Never saved, since it may be a payment of wages. */
export function eventSource(companyId: string, id: string): RecordSource<BookEvent> {
  return { path: companyPath(companyId, 'bookEvents', id), saved: false };
}

/** Latest first, which is the order of their ids. */
export function eventsSource(
  companyId: string,
  kinds: readonly EventKind[] | null,
): ListSource<BookEvent> {
  return {
    path: companyPath(companyId, 'bookEvents'),
    where: kinds ? [['kind', 'in', kinds]] : [],
    saved: true,
    unsavedKinds: KINDS_THAT_SHOW_PAY,
  };
}
