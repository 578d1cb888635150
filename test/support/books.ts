import { changeAs } from '../../dev/changes';
import { inventedFiscalCode } from '../../dev/demo/invented';
import { eventsOf } from '../../functions/src/books/events';
import { purchasesOf } from '../../functions/src/books/purchases';
import { bookPayrollCost, readWageMonth } from '../../functions/src/books/wages';
import { totalsDocumentOf } from '../../functions/src/ledger/post';
import { EVENT_SHAPES } from '../../src/domain/books/event';
import { dayInBucharest } from '../../src/domain/dates/bucharest';
import { monthOf } from '../../src/domain/dates/months';
import { sumOf } from '../../src/domain/money/bani';
import { METRICS, valueOf } from '../../src/domain/reports/metrics';
import { periodAround } from '../../src/domain/reports/periods';

const todayOf = actor => dayInBucharest(actor.now());

export async function storedTotalsOf(actor) {
  return (await totalsDocumentOf(actor.companyId).get()).data()?.months ?? {};
}

/** The dashboard's nine figures and `payable`, in bani. `vat` is negative when VAT is owed. */
export async function figuresOf(actor, month = monthOf(todayOf(actor))) {
  const totals = await storedTotalsOf(actor);
  const period = periodAround(month, 'month');
  const monthsSoFar = Object.keys(totals).filter(each => each <= month);
  return {
    ...Object.fromEntries(METRICS.map(metric => [metric, valueOf(metric, totals, period)])),
    payable: sumOf(monthsSoFar, each => totals[each].payable ?? 0),
  };
}

/** An unpaid expense of 50.00 + 9.50 VAT. It has no number, so it can be booked many times. */
export function purchaseDetails(details) {
  return {
    kind: 'expense',
    supplierName: 'Cherestea Bârsa SRL',
    fiscalCode: inventedFiscalCode(300),
    isTillReceipt: false,
    number: '',
    description: '',
    dueDate: null,
    gross: 59_50,
    vat: 9_50,
    deductiblePercent: 100,
    paidFrom: null,
    ...details,
  };
}

export async function storedPurchase(actor, { id }) {
  return (await purchasesOf(actor.companyId).doc(id).get()).data();
}

export async function aPurchase(actor, { documentId = null, ...details } = {}) {
  const purchase = purchaseDetails({ date: todayOf(actor), ...details });
  return storedPurchase(
    actor,
    await actor.call('books', 'recordPurchase', { purchase, documentId }),
  );
}

export function payPurchase(actor, { id }, amount, details = {}) {
  const payment = { date: todayOf(actor), amount, account: 'bank', ...details };
  return actor.call('books', 'payPurchase', { purchaseId: id, payment });
}

export async function aBookEvent(actor, kind, amount, details = {}) {
  const [account] = EVENT_SHAPES[kind].accounts;
  const event = { kind, amount, account, date: todayOf(actor), ...details };
  const { id } = await actor.call('books', 'recordEvent', { event });
  return (await eventsOf(actor.companyId).doc(id).get()).data();
}

export function reverseEvent(actor, { id }) {
  return actor.call('books', 'reverseEvent', { eventId: id, reason: '' });
}

/** Does to the books what closing a month's payroll does or, given null, reopening it. */
export function setPayrollCost(actor, month, cost) {
  return changeAs(actor, async change => {
    bookPayrollCost(change, await readWageMonth(change, month), cost);
  });
}
