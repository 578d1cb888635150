import type { Day } from '../dates/days';
import { addMonths, monthOf } from '../dates/months';
import { amountAsTyped, type Bani } from '../money/bani';
import { EVENT_SHAPES, type EventKind, hasVat, type TypedEvent } from './event';
import type { PurchaseDetails, TypedPurchase } from './purchaseSchemas';
import type { RatePart, TypedRatePart } from './rates';

/** What is known of a purchase before its form opens. A doubtful field is null. */
export type PurchasePrefill = { [Field in keyof PurchaseDetails]?: PurchaseDetails[Field] | null };

function typedOrBlank(amount: Bani | null = null): string {
  return amount === null ? '' : amountAsTyped(amount);
}

function ratesAsTyped(parts: RatePart[]): TypedRatePart[] {
  return parts.map(({ rate, gross, vat }) => ({
    rate,
    gross: amountAsTyped(gross),
    vat: amountAsTyped(vat),
  }));
}

/** What is not known stays empty, so that nobody books a guess. */
export function purchaseAsTyped(known: PurchasePrefill, vatPayer: boolean): TypedPurchase {
  return {
    kind: known.kind ?? 'expense',
    supplierName: known.supplierName ?? '',
    fiscalCode: known.fiscalCode ?? '',
    isTillReceipt: known.isTillReceipt ?? false,
    number: known.number ?? '',
    description: known.description ?? '',
    date: known.date ?? '',
    dueDate: known.dueDate ?? null,
    gross: typedOrBlank(known.gross),
    vat: typedOrBlank(vatPayer ? known.vat : 0),
    rates: vatPayer ? ratesAsTyped(known.rates ?? []) : [],
    deductiblePercent: known.deductiblePercent ?? 100,
    paidFrom: known.paidFrom ?? null,
  };
}

export function blankEvent(kind: EventKind, today: Day, vatPayer: boolean): TypedEvent {
  const { accounts, extras } = EVENT_SHAPES[kind];
  return {
    kind,
    date: today,
    amount: '',
    account: accounts[0],
    vat: hasVat(kind, vatPayer) ? '' : '0',
    rates: [],
    byCard: '0',
    wageMonth: extras.includes('wageMonth') ? addMonths(monthOf(today), -1) : null,
    note: '',
  };
}
