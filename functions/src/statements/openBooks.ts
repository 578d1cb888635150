import type { Query } from 'firebase-admin/firestore';
import type { WageMonth } from '../../../src/domain/books/wages';
import { dayInBucharest } from '../../../src/domain/dates/bucharest';
import { addDays, type Day } from '../../../src/domain/dates/days';
import { addMonths, firstDayOf, monthOf } from '../../../src/domain/dates/months';
import type { LedgerEntry } from '../../../src/domain/ledger/posting';
import { type Bani, sumOf } from '../../../src/domain/money/bani';
import { valueOf } from '../../../src/domain/reports/metrics';
import { periodAround } from '../../../src/domain/reports/periods';
import { MAX_DAYS_OFF } from '../../../src/domain/statements/matching/entryRules';
import { openEntriesOf, type OpenEntry } from '../../../src/domain/statements/matching/openEntries';
import {
  INVOICE_FIELDS,
  type OpenPaper,
  paperOfInvoice,
  paperOfPurchase,
} from '../../../src/domain/statements/matching/openPaper';
import type { OpenBooks } from '../../../src/domain/statements/matching/propose';
import type { Movement } from '../../../src/domain/statements/movement';
import { purchasesOf } from '../books/purchases';
import { readWageMonth } from '../books/wages';
import { db, recordsOf } from '../core/firestore';
import type { Change } from '../core/once';
import { customersOf } from '../customers/records';
import { invoicesOf } from '../invoices/records';
import { ledgerOf, totalsDocumentOf } from '../ledger/post';
import { claimsOf } from './records';

/** Wages that are paid later than this are never a sure match. */
const MONTHS_LATE = [0, 1, 2, 3];

function bankEntriesOf(companyId: string): Query<LedgerEntry> {
  return ledgerOf(companyId).where('account', '==', 'bank');
}

async function readBetween<T>(query: Query<T>, from: Day, to: Day): Promise<T[]> {
  return recordsOf(await query.where('date', '>=', from).where('date', '<=', to).get());
}

async function readInvoices(companyId: string): Promise<OpenPaper[]> {
  const open = await invoicesOf(companyId)
    .where('isOpen', '==', true)
    .select(...INVOICE_FIELDS)
    .get();
  const invoices = open.docs.map(
    invoice => ({ ...invoice.data(), id: invoice.id }) as Parameters<typeof paperOfInvoice>[0],
  );
  const owing = [...new Set(invoices.map(({ customerId }) => customerId))].map(id =>
    customersOf(companyId).doc(id),
  );
  const customers = owing.length > 0 ? await db.getAll(...owing, { fieldMask: ['iban'] }) : [];
  const ibans = new Map(customers.map(customer => [customer.id, customer.get('iban')]));
  return invoices.map(invoice => paperOfInvoice(invoice, ibans.get(invoice.customerId) ?? null));
}

async function readEntries(companyId: string, rows: Movement[], today: Day): Promise<OpenEntry[]> {
  const from = addDays(rows[0].date, -MAX_DAYS_OFF);
  const to = addDays(rows[rows.length - 1].date, MAX_DAYS_OFF);
  const reversals = bankEntriesOf(companyId).where('isReversal', '==', true);
  const [entries, reversedLater, claims] = await Promise.all([
    readBetween(bankEntriesOf(companyId), from, to),
    to < today ? readBetween(reversals, addDays(to, 1), today) : [],
    readBetween(claimsOf(companyId), from, to),
  ]);
  const reversedMeanwhile = entries.filter(({ isReversal }) => isReversal);
  return openEntriesOf(entries, [...reversedMeanwhile, ...reversedLater], claims);
}

function readWageMonths(change: Change, rows: Movement[]): Promise<WageMonth[]> {
  const paidIn = new Set(rows.map(({ date }) => monthOf(date)));
  const earnedIn = new Set(
    [...paidIn].flatMap(month => MONTHS_LATE.map(late => addMonths(month, -late))),
  );
  return Promise.all([...earnedIn].map(month => readWageMonth(change, month)));
}

/**
 * For one or more rows in order of date. Papers and entries are read outside the transaction, so
 * that matching holds nobody up: booking checks each of them again.
 */
export async function readOpenBooks(change: Change, rows: Movement[]): Promise<OpenBooks> {
  const { id, bankAccounts, lockedThrough } = change.company;
  const today = dayInBucharest(change.now);
  const [invoices, purchases, entries, wageMonths] = await Promise.all([
    readInvoices(id),
    purchasesOf(id).where('status', '==', 'open').get(),
    readEntries(id, rows, today),
    readWageMonths(change, rows),
  ]);
  return {
    invoices,
    purchases: recordsOf(purchases).map(paperOfPurchase),
    entries,
    wageMonths,
    ownIbans: bankAccounts.map(({ iban }) => iban),
    lockedThrough,
    today,
  };
}

/** What the books have in the bank at the end of that day. */
export async function readBankBalance(companyId: string, day: Day): Promise<Bani> {
  const month = monthOf(day);
  const [totals, entries] = await Promise.all([
    totalsDocumentOf(companyId).get(),
    readBetween(bankEntriesOf(companyId), firstDayOf(month), day),
  ]);
  const monthBefore = periodAround(addMonths(month, -1), 'month');
  return (
    valueOf('bank', totals.data()?.months ?? {}, monthBefore) +
    sumOf(entries, entry => entry.amount)
  );
}
