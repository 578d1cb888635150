import fc from 'fast-check';
import { eventSchema } from '../../../src/domain/books/event';
import { eventPostings } from '../../../src/domain/books/eventPostings';
import { paymentPosting, purchasePosting } from '../../../src/domain/books/purchase';
import { untouchedWageMonth } from '../../../src/domain/books/wages';
import { correctionDay } from '../../../src/domain/ledger/lock';
import { entriesOf, reversalOf } from '../../../src/domain/ledger/posting';
import { totalsOf } from '../../../src/domain/ledger/totals';
import { sumOf } from '../../../src/domain/money/bani';
import { valueOf } from '../../../src/domain/reports/metrics';
import { periodAround } from '../../../src/domain/reports/periods';
import { anyEvent, anyMoneyAccount, anyPurchase } from '../../support/anyBooks';

fc.configureGlobal({ seed: 2027, numRuns: 300 });

const OWNERS_MONEY = ['openingBalance', 'fundingIn', 'fundingOut'];

function postingsOf(event) {
  const wages = event.wageMonth && untouchedWageMonth(event.wageMonth);
  return eventPostings({ ...event, id: 'event', costDate: wages && event.date }, wages);
}

const anyPosting = fc.oneof(
  anyPurchase.map(purchasePosting),
  anyEvent.chain(event => fc.constantFrom(...postingsOf(event))),
);

const ledgerOf = postings => postings.flatMap(posting => entriesOf(posting, 0));

const moved = (postings, ...accounts) =>
  sumOf(ledgerOf(postings), entry => (accounts.includes(entry.account) ? entry.amount : 0));

test('the generated events are ones that the server accepts', () => {
  fc.assert(
    fc.property(anyEvent, event => {
      expect(eventSchema.parse(event)).toEqual(event);
    }),
  );
});

test('every entry is a whole number of bani, and never zero', () => {
  fc.assert(
    fc.property(anyPosting, posting =>
      ledgerOf([posting]).every(({ amount }) => Number.isSafeInteger(amount) && amount !== 0),
    ),
  );
});

test('apart from the owners’ money, what the company is worth moves by exactly its profit', () => {
  const anyTrading = anyPosting.filter(({ kind }) => !OWNERS_MONEY.includes(kind));
  fc.assert(
    fc.property(fc.array(anyTrading), postings => {
      const owned = moved(postings, 'cash', 'bank', 'stock', 'receivable', 'vat_in');
      const owed = moved(postings, 'payable', 'vat_out');
      expect(owned - owed).toBe(moved(postings, 'income') - moved(postings, 'expense'));
    }),
  );
});

test('a posting and its reversal leave every account as it was', () => {
  fc.assert(
    fc.property(anyPosting, posting => {
      const [month] = Object.values(
        totalsOf(ledgerOf([posting, reversalOf(posting, posting.date)])),
      );
      expect(Object.values(month).filter(amount => amount !== 0)).toEqual([]);
    }),
  );
});

test('settling a purchase or a credit note in full leaves nothing owed', () => {
  fc.assert(
    fc.property(anyPurchase, anyMoneyAccount, (purchase, account) => {
      const payment = { date: purchase.date, amount: Math.abs(purchase.gross), account };
      const postings = [purchasePosting(purchase), paymentPosting(purchase, payment)];
      expect([moved(postings, 'payable'), moved(postings, account)]).toEqual([0, -purchase.gross]);
    }),
  );
});

test('a quarter’s profit is the sum of its months’, and its funds are those of its last month', () => {
  const quarter = periodAround('2026-01', 'quarter');
  const months = ['2026-01', '2026-02', '2026-03'].map(month => periodAround(month, 'month'));
  fc.assert(
    fc.property(fc.array(anyPosting), postings => {
      const totals = totalsOf(ledgerOf(postings));
      expect(valueOf('profit', totals, quarter)).toBe(
        sumOf(months, month => valueOf('profit', totals, month)),
      );
      expect(valueOf('funds', totals, quarter)).toBe(moved(postings, 'cash', 'bank'));
    }),
  );
});

test.each([
  [null, '2026-01-31'],
  ['2026-01-30', '2026-01-31'],
  ['2026-01-31', '2026-03-10'],
])('with the books locked through %s, 31 January is corrected on %s', (lockedThrough, day) => {
  expect(correctionDay({ lockedThrough }, '2026-01-31', '2026-03-10')).toBe(day);
});
