import Big from 'big.js';
import type { BookEvent } from '../books/event';
import { formatNumber } from '../companies/series';
import { byDate } from '../dates/days';
import type { Month } from '../dates/months';
import type { Invoice } from '../invoices/invoice';
import type { InvoiceLine } from '../invoices/lines';
import { UNIT_SYMBOLS } from '../invoices/units';
import { BLANK_PARTY, type Party } from '../parties/party';
import type { Payment, Receipt } from '../receipts/receipt';
import {
  appearancesIn,
  type JournalLine,
  type JournalRow,
  linesOf,
  type MoneyRow,
} from './journal';
import { vatSharesOf } from './vatShares';

const WALK_IN_CUSTOMERS: Party = { ...BLANK_PARTY, name: 'Clienți diverși', fiscalCode: null };

function lineOf(line: InvoiceLine): JournalLine {
  const { description, qty, unitPrice, discountPercent, vatRate, zeroVatReason, net, vat } = line;
  const price = new Big(100).minus(discountPercent).times(unitPrice).div(100).round(4).toFixed();
  return {
    description,
    measure: { unit: UNIT_SYMBOLS[line.unit], qty, price },
    heading: vatRate > 0 ? vatRate : (zeroVatReason ?? 'none'),
    net,
    vat,
  };
}

function invoicePaper({ id, fullNumber, buyer }: Invoice): MoneyRow['paper'] {
  return { id, number: fullNumber, partner: buyer };
}

function invoiceRow(invoice: Invoice): JournalRow {
  const { issueDate, dueDate, stornoOf, status } = invoice;
  const row: JournalRow = {
    ...invoicePaper(invoice),
    kind: stornoOf ? 'storno' : 'invoice',
    date: issueDate,
    dueDate,
    lines: invoice.lines.map(lineOf),
    remark: stornoOf ? `Stornează ${stornoOf.fullNumber}` : '',
  };
  return status === 'cancelled' ? { ...row, lines: [], remark: 'Anulată' } : row;
}

/** The books do not keep a Z report's own number, so its date stands in. */
function eventPaper({ id, kind, date }: BookEvent): MoneyRow['paper'] {
  const number = kind === 'tillSales' ? `Z${date.replace(/-/g, '')}` : '';
  return { id, number, partner: WALK_IN_CUSTOMERS };
}

function incomeRows(month: Month, event: BookEvent): JournalRow[] {
  const { kind, amount, note } = event;
  if (kind !== 'tillSales' && kind !== 'otherIncome') {
    return [];
  }
  return appearancesIn(month, event).map(seen => ({
    ...eventPaper(event),
    id: seen.id,
    kind,
    date: seen.date,
    dueDate: null,
    lines: linesOf(vatSharesOf({ ...event, gross: amount }), note || 'Vânzări', seen),
    remark: seen.remark || note,
  }));
}

/** All that moved income or collected VAT in the month. `invoices` are those issued in it. */
export function salesJournal(month: Month, invoices: Invoice[], events: BookEvent[]): JournalRow[] {
  const sold = invoices.filter(({ type, isOpening }) => type === 'fiscal' && !isOpening);
  return [...sold.map(invoiceRow), ...events.flatMap(event => incomeRows(month, event))].sort(
    byDate,
  );
}

/** An invoice with its receipts of one month, in the order of their slots. */
export interface Collected {
  invoice: Invoice;
  receipts: Receipt[];
}

function movesMoney(receipt: Receipt): receipt is Receipt & Payment {
  return receipt.method !== null && receipt.bookedAt !== null;
}

/** A mistake that was reversed within the month is left out, and so is its reversal. */
function withoutMistakes<Slot extends Receipt>(receipts: Slot[]): Slot[] {
  return receipts.reduce<Slot[]>((kept, receipt) => {
    const mistake = kept.find(
      ({ isReversed, amount, method }) =>
        receipt.kind === 'reversal' &&
        isReversed &&
        amount === -receipt.amount &&
        method === receipt.method,
    );
    return mistake ? kept.filter(other => other !== mistake) : [...kept, receipt];
  }, []);
}

function receiptRows({ invoice, receipts }: Collected): MoneyRow[] {
  return withoutMistakes(receipts.filter(movesMoney)).map(receipt => ({
    date: receipt.date,
    number: receipt.cashReceipt ? formatNumber(receipt.cashReceipt) : invoice.fullNumber,
    amount: receipt.amount,
    account: receipt.method,
    paper: invoicePaper(invoice),
  }));
}

function takingsRows(month: Month, event: BookEvent): MoneyRow[] {
  const paper = eventPaper(event);
  return appearancesIn(month, event).flatMap(({ date, signed }): MoneyRow[] => {
    const row = { date, number: paper.number, paper };
    return [
      { ...row, account: 'cash', amount: signed(event.amount - event.byCard) },
      { ...row, account: 'bank', amount: signed(event.byCard) },
    ];
  });
}

/** An overpayment or its return, with its customer if the books know them. */
export interface Overpaid {
  event: BookEvent;
  customer?: Party;
}

function overpaymentRows(month: Month, { event, customer }: Overpaid): MoneyRow[] {
  const partner = customer ?? { ...WALK_IN_CUSTOMERS, name: event.note || WALK_IN_CUSTOMERS.name };
  return appearancesIn(month, event).map(({ date, signed }) => ({
    date,
    number: `AV${event.date.replace(/-/g, '')}`,
    amount: signed(event.kind === 'overpaymentReturned' ? -event.amount : event.amount),
    account: event.account === 'cash' ? 'cash' : 'bank',
    paper: { id: '', number: '', partner },
  }));
}

/** What customers paid in the month: for invoices, beyond them and at the till. */
export function moneyIn(
  month: Month,
  collected: Collected[],
  events: BookEvent[],
  overpaid: Overpaid[],
): MoneyRow[] {
  const takings = events
    .filter(event => event.kind === 'tillSales')
    .flatMap(event => takingsRows(month, event));
  const surpluses = overpaid.flatMap(each => overpaymentRows(month, each));
  return [...collected.flatMap(receiptRows), ...surpluses, ...takings]
    .filter(row => row.amount !== 0)
    .sort(byDate);
}
