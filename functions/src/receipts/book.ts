import { currentSeries } from '../../../src/domain/companies/series';
import { addDays, type Day, type Instant } from '../../../src/domain/dates/days';
import { type Invoice, mentionOf } from '../../../src/domain/invoices/invoice';
import { isLocked } from '../../../src/domain/ledger/lock';
import {
  type CashReceipt,
  isStanding,
  type Payment,
  type Receipt,
} from '../../../src/domain/receipts/receipt';
import { seriesOf, takeNumber } from '../companies/series';
import { acrossCompanies, companies, companyIdOf, db, found, recordsOf } from '../core/firestore';
import { auditOf, type Change } from '../core/once';
import { pagesOf } from '../core/pages';
import { announceAbout, readInvoice } from '../invoices/records';
import { notifyOfReceipt } from '../notifications/notify';
import { receiptsOf } from './records';
import { bookMoney } from './settle';

/** The chitanță of a backdated payment takes its series' last date, as dates never run backwards. */
async function issueCashReceipt(change: Change, paidOn: Day): Promise<CashReceipt | null> {
  const query = seriesOf(change.company.id).where('kind', '==', 'cashReceipt');
  const series = currentSeries(recordsOf(await change.tx.get(query)));
  if (!series) {
    return null;
  }
  const date = series.lastDate !== null && series.lastDate > paidOn ? series.lastDate : paidOn;
  return { series: series.id, number: takeNumber(change, series, date), date };
}

/** Puts a user's payment into the books, the feed and the audit trail. */
export async function bookPayment(
  change: Change,
  invoice: Invoice,
  payment: Receipt & Payment,
): Promise<void> {
  const { tx, company, userId, now } = change;
  // The books may have been locked since the payment was accepted, and it must not be lost.
  const date = isLocked(company, payment.date) ? addDays(company.lockedThrough, 1) : payment.date;
  const cashReceipt = payment.method === 'cash' ? await issueCashReceipt(change, date) : null;
  bookMoney(change, invoice, { ...payment, date, cashReceipt });

  announceAbout(change, invoice, 'receiptRecorded', payment.amount);
  const line = auditOf(company.id).doc();
  tx.create(line, {
    ...mentionOf(invoice),
    id: line.id,
    userId,
    action: 'receipts.record',
    at: now,
  });
}

/** Books a slot that a phone filled. A second run does nothing. */
export async function bookSlot(companyId: string, receiptId: string, now: Instant): Promise<void> {
  const booked = await db.runTransaction(async tx => {
    const receipt = found(await tx.get(receiptsOf(companyId).doc(receiptId)));
    if (receipt.bookedAt === null && isStanding(receipt)) {
      const company = found(await tx.get(companies.doc(companyId)));
      const change = { tx, company, userId: receipt.authorId, now };
      await bookPayment(change, await readInvoice(change, receipt.invoiceId), receipt);
    }
    return receipt;
  });
  await notifyOfReceipt(companyId, booked, now);
}

/** Books the payments that the trigger missed. One that fails does not hold up the rest. */
export async function sweepPayments(now: Instant): Promise<void> {
  const failures: unknown[] = [];
  const unbooked = acrossCompanies<Receipt>('receipts').where('bookedAt', '==', null);
  for await (const page of pagesOf(unbooked)) {
    for (const { ref } of page.docs) {
      const companyId = companyIdOf(ref);
      await bookSlot(companyId, ref.id, now).catch(error => failures.push(error));
    }
  }
  if (failures.length > 0) {
    throw new AggregateError(failures, 'Some payments could not be booked');
  }
}
