import fc from 'fast-check';
import { MONEY_ACCOUNTS, vatWithin } from '../../src/domain/books/amounts';
import { EVENT_KINDS, EVENT_SHAPES } from '../../src/domain/books/event';
import { DEDUCTIBLE_PERCENTS, PURCHASE_KINDS } from '../../src/domain/books/purchase';
import { addDays } from '../../src/domain/dates/days';
import { addMonths, monthOf } from '../../src/domain/dates/months';
import { shareOf } from '../../src/domain/money/bani';

// Generators for property tests. Their days run from November 2025 to February 2026.

const anyDay = fc.nat(119).map(days => addDays('2025-11-01', days));
const anyRate = fc.constantFrom(0, 11, 21);

export const anyAmount = fc.integer({ min: 1, max: 1_000_000_00 });
export const anyMoneyAccount = fc.constantFrom(...MONEY_ACCOUNTS);

export function anyEventOf(kind) {
  const { accounts, extras } = EVENT_SHAPES[kind];
  return fc
    .tuple(anyDay, anyAmount, fc.constantFrom(...accounts), anyRate, fc.nat(100), fc.nat(1))
    .map(([date, amount, account, rate, cardPercent, monthsBack]) => ({
      kind,
      date,
      amount,
      account,
      vat: extras.includes('vat') ? vatWithin(amount, rate) : 0,
      rates: [],
      byCard: extras.includes('byCard') ? shareOf(amount, cardPercent, 100) : 0,
      wageMonth: extras.includes('wageMonth') ? addMonths(monthOf(date), -monthsBack) : null,
      note: '',
    }));
}

export const anyEvent = fc.constantFrom(...EVENT_KINDS).chain(anyEventOf);

export const anyPurchase = fc
  .record({
    kind: fc.constantFrom(...PURCHASE_KINDS),
    date: anyDay,
    gross: fc.oneof(
      anyAmount,
      anyAmount.map(amount => -amount),
    ),
    rate: anyRate,
    deductiblePercent: fc.constantFrom(...DEDUCTIBLE_PERCENTS),
    paidFrom: fc.option(anyMoneyAccount, { freq: 2 }),
  })
  .map(({ rate, ...purchase }) => ({ ...purchase, vat: vatWithin(purchase.gross, rate) }));
