import type { CollectionReference } from 'firebase-admin/firestore';
import type { FeedEvent } from '../../../src/domain/feed/event';
import { type Invoice, mentionOf } from '../../../src/domain/invoices/invoice';
import type { Bani } from '../../../src/domain/money/bani';
import { companyCollection, found } from '../core/firestore';
import type { Change } from '../core/once';
import { announce } from '../feed/announce';
import { moveOpen } from '../receipts/collection';

export function invoicesOf(companyId: string): CollectionReference<Invoice> {
  return companyCollection(companyId, 'invoices');
}

export async function readInvoice({ tx, company }: Change, invoiceId: string): Promise<Invoice> {
  return found(await tx.get(invoicesOf(company.id).doc(invoiceId)));
}

export function createInvoice(change: Change, invoice: Invoice): void {
  change.tx.create(invoicesOf(change.company.id).doc(invoice.id), invoice);
  moveOpen(change, invoice.dueDate, { amount: invoice.balance, count: Number(invoice.isOpen) });
}

export function updateInvoice(change: Change, before: Invoice, after: Invoice): void {
  change.tx.set(invoicesOf(change.company.id).doc(after.id), after);
  moveOpen(change, after.dueDate, {
    amount: after.balance - before.balance,
    count: Number(after.isOpen) - Number(before.isOpen),
  });
}

export function announceAbout(
  change: Change,
  invoice: Invoice,
  name: FeedEvent['name'],
  amount: Bani = invoice.grossTotal,
): void {
  announce(change, { ...mentionOf(invoice), name, amount });
}
