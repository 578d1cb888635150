import type { Query } from 'firebase-admin/firestore';
import { type BookEvent, isOverpayment } from '../../../src/domain/books/event';
import type { Purchase } from '../../../src/domain/books/purchase';
import type { Day } from '../../../src/domain/dates/days';
import { firstDayOf, lastDayOf, type Month, monthOf } from '../../../src/domain/dates/months';
import { AppError } from '../../../src/domain/errors/AppError';
import type { Bought } from '../../../src/domain/exports/purchases';
import type { Collected, Overpaid } from '../../../src/domain/exports/sales';
import type { Invoice } from '../../../src/domain/invoices/invoice';
import { groupBy } from '../../../src/domain/lists/groups';
import { eventsOf } from '../books/events';
import { purchasesOf } from '../books/purchases';
import { recordsOf } from '../core/firestore';
import { recordsNamed } from '../core/readAll';
import { customersOf } from '../customers/records';
import { statementLinesOf } from '../customers/statement';
import { documentsOf } from '../documents/records';
import { invoicesOf } from '../invoices/records';
import { ledgerOf } from '../ledger/post';
import { receiptsOf } from '../receipts/records';
import { MAX_MEGABYTES } from './archive';

const MAX_OF_A_KIND = 5000;

export function monthTooLarge(): AppError {
  return new AppError('exports.monthTooLarge', { max: MAX_OF_A_KIND, megabytes: MAX_MEGABYTES });
}

async function datedIn<T>(month: Month, query: Query<T>, field: string): Promise<T[]> {
  const snapshot = await query
    .where(field, '>=', firstDayOf(month))
    .where(field, '<=', lastDayOf(month))
    .limit(MAX_OF_A_KIND + 1)
    .get();
  if (snapshot.size > MAX_OF_A_KIND) {
    throw monthTooLarge();
  }
  return recordsOf(snapshot);
}

/** Those of the month, and those of locked months that were reversed in it. */
async function bookedOrReversedIn<T extends { date: Day }>(
  month: Month,
  records: Query<T>,
): Promise<T[]> {
  const [booked, reversed] = await Promise.all([
    datedIn(month, records, 'date'),
    datedIn(month, records, 'reversal.date'),
  ]);
  return [...booked, ...reversed.filter(record => monthOf(record.date) !== month)];
}

async function issuedIn(month: Month, companyId: string): Promise<Invoice[]> {
  const invoices = await datedIn(month, invoicesOf(companyId), 'issueDate');
  return invoices.sort((a, b) => a.series.localeCompare(b.series) || a.number - b.number);
}

async function collectedIn(month: Month, companyId: string): Promise<Collected[]> {
  const receipts = await datedIn(month, receiptsOf(companyId), 'date');
  receipts.sort((a, b) => a.slot - b.slot);
  const byInvoice = groupBy(receipts, receipt => receipt.invoiceId);
  return (await recordsNamed(invoicesOf(companyId), [...byInvoice.keys()])).map(invoice => ({
    invoice,
    receipts: byInvoice.get(invoice.id) ?? [],
  }));
}

/** Only its line on a statement tells whose an overpayment is. */
async function overpaidAmong(events: BookEvent[], companyId: string): Promise<Overpaid[]> {
  const overpayments = events.filter(({ kind }) => isOverpayment(kind));
  const ids = overpayments.map(({ id }) => id);
  const lines = await recordsNamed(statementLinesOf(companyId), ids);
  const customerIds = new Map(lines.map(line => [line.id, line.customerId]));
  const customers = await recordsNamed(customersOf(companyId), [...customerIds.values()]);
  return overpayments.map(event => ({
    event,
    customer: customers.find(({ id }) => id === customerIds.get(event.id)),
  }));
}

async function boughtIn(month: Month, companyId: string): Promise<Bought[]> {
  const purchases = await bookedOrReversedIn(month, purchasesOf(companyId));
  const documentIds = purchases.flatMap(purchase => purchase.documentId ?? []);
  const documents = await recordsNamed(documentsOf(companyId), documentIds);
  const received = documents.filter(document => document.suggestion?.efactura);
  return purchases.map(purchase => ({
    purchase,
    efactura: received.find(({ id }) => id === purchase.documentId),
  }));
}

/** Payments sit inside their purchases, so the ledger says which had any in the month. */
async function paidIn(month: Month, companyId: string): Promise<Purchase[]> {
  const payments = ledgerOf(companyId)
    .where('kind', '==', 'purchasePayment')
    .where('account', '==', 'payable');
  const purchaseIds = (await datedIn(month, payments, 'date')).map(entry => entry.source.id);
  return recordsNamed(purchasesOf(companyId), purchaseIds);
}

interface MonthRecords {
  issued: Invoice[];
  collected: Collected[];
  events: BookEvent[];
  overpaid: Overpaid[];
  bought: Bought[];
  paid: Purchase[];
}

export async function readMonth(month: Month, companyId: string): Promise<MonthRecords> {
  const [issued, collected, events, bought, paid] = await Promise.all([
    issuedIn(month, companyId),
    collectedIn(month, companyId),
    bookedOrReversedIn(month, eventsOf(companyId)),
    boughtIn(month, companyId),
    paidIn(month, companyId),
  ]);
  const overpaid = await overpaidAmong(events, companyId);
  return { issued, collected, events, overpaid, bought, paid };
}
