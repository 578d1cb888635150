import type { Series } from '../../../src/domain/companies/series';
import type { Issued } from '../../../src/domain/invoices/calls';
import { numbered, type Unnumbered } from '../../../src/domain/invoices/compose';
import { type Invoice, mentionOf } from '../../../src/domain/invoices/invoice';
import { takeNumber } from '../companies/series';
import { recordsOf } from '../core/firestore';
import type { Change, Outcome } from '../core/once';
import { createInvoice, invoicesOf } from './records';

/** Stores an invoice under the next number of a series that this transaction has read. */
export function issueNext(change: Change, series: Series, unnumbered: Unnumbered): Invoice {
  const number = takeNumber(change, series, unnumbered.issueDate);
  const invoice = numbered(unnumbered, { number, issuedBy: change.userId, issuedAt: change.now });
  createInvoice(change, invoice);
  return invoice;
}

export function issuedOutcome(invoice: Invoice): Outcome<Issued> {
  return { ...mentionOf(invoice), reply: { id: invoice.id, fullNumber: invoice.fullNumber } };
}

/** The invoices that bear a number. An opening invoice gives its number up when it is cancelled. */
export async function readHoldersOf(
  { tx, company }: Change,
  { series, number }: Pick<Invoice, 'series' | 'number'>,
): Promise<Invoice[]> {
  const query = invoicesOf(company.id).where('series', '==', series).where('number', '==', number);
  return recordsOf(await tx.get(query)).filter(
    ({ isOpening, status }) => !isOpening || status !== 'cancelled',
  );
}
