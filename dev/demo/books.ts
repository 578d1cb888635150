import { bookEvent } from '../../functions/src/books/events';
import { totalsDocumentOf } from '../../functions/src/ledger/post';
import { vatRatesOn, vatWithin } from '../../src/domain/books/amounts';
import {
  EVENT_SHAPES,
  type EventDetails,
  type EventKind,
  eventSchema,
} from '../../src/domain/books/event';
import { addDays, type Day } from '../../src/domain/dates/days';
import { formatDay, formatMonth } from '../../src/domain/dates/format';
import {
  daysOf,
  firstDayOf,
  lastDayOf,
  type Month,
  monthOf,
  monthsBetween,
} from '../../src/domain/dates/months';
import type { MonthlyTotals } from '../../src/domain/ledger/totals';
import { type Bani, shareOf, sumOf } from '../../src/domain/money/bani';
import { valueOf } from '../../src/domain/reports/metrics';
import { formatPeriod, lastDaySoFar, periodAround } from '../../src/domain/reports/periods';
import { type ChangeBy, inBulk } from '../bulk';
import { type Client, type Demo, type Trade, TRADES } from './cast';
import { type Dice, seededDice } from './invented';
import { buyFrom } from './purchases';
import { SUPPLIERS } from './suppliers';

const OPENING_LEI = {
  workshop: { bank: 95_000, cash: 2400, stock: 18_600 },
  shop: { bank: 38_000, cash: 1500, stock: 44_000 },
  studio: { bank: 24_000, cash: 2000, stock: 0 },
};

/** What the merchandise sold had cost, as a percentage of sales. */
const COST_OF_SALES = { workshop: 5, shop: 66, studio: 0 };

interface Books extends Client {
  trade: Trade;
  months: Month[];
  today: Day;
  dice: Dice;
  /** As the stage before left them. */
  totals: MonthlyTotals;
  changeBy: ChangeBy;
}

/** Purchases follow from sales, and taxes from both. */
const STAGES = [openAndSell, buy, payTaxes];

export async function addBooks(demo: Demo): Promise<void> {
  const { firstDay, today } = demo;
  const months = monthsBetween(monthOf(firstDay), monthOf(today));
  await Promise.all(
    TRADES.map(async (trade, index) => {
      const { companyId } = demo[trade].owner;
      const books = { ...demo[trade], trade, months, today, dice: seededDice(index + 40) };
      for (const stage of STAGES) {
        const totals = (await totalsDocumentOf(companyId).get()).get('months');
        await inBulk(companyId, changeBy => stage({ ...books, totals, changeBy }));
      }
    }),
  );
}

/** Skips what is still to come, and what comes to nothing. */
function record(
  { accountant, today, changeBy }: Books,
  kind: EventKind,
  date: Day,
  amount: Bani,
  details: Partial<EventDetails> = {},
): void {
  if (date <= today && amount > 0) {
    const event = { kind, date, amount, account: EVENT_SHAPES[kind].accounts[0], ...details };
    bookEvent(changeBy(accountant.on(date)), eventSchema.parse(event), null);
  }
}

function openAndSell(books: Books): void {
  const { trade, months } = books;
  for (const account of ['bank', 'cash', 'stock'] as const) {
    const amount = OPENING_LEI[trade][account] * 100;
    record(books, 'openingBalance', firstDayOf(months[0]), amount, { account });
  }
  if (trade === 'shop') {
    months.forEach(month => ringUp(books, month));
  }
}

/** This month has a Z report a day. Earlier ones are summed by the half, to load quickly. */
function ringUp(books: Books, month: Month): void {
  const { today, dice } = books;
  const days = daysOf(month).filter(day => day <= today);
  const runs =
    month === monthOf(today) ? days.map(day => [day]) : [days.slice(0, 15), days.slice(15)];
  for (const run of runs) {
    const date = run[run.length - 1];
    const gross = sumOf(run, () => dice.between(2600_00, 4000_00));
    const byCard = shareOf(gross, dice.between(58, 70), 100);
    const [, foodRate] = vatRatesOn(date);
    const note = run.length > 1 ? `Rapoarte Z de la ${formatDay(run[0])}` : '';
    record(books, 'tillSales', date, gross, {
      vat: vatWithin(gross, foodRate),
      byCard,
      note,
    });
    const inNotes = Math.floor((gross - byCard) / 100_00) * 100_00;
    if (date < today) {
      record(books, 'cashDeposited', date, inNotes);
    }
  }
}

function buy(books: Books): void {
  const { trade, owner, months, today, totals, changeBy } = books;
  for (const month of months) {
    const period = periodAround(month, 'month');
    const sales = valueOf('income', totals, period);
    if (trade === 'workshop') {
      record(books, 'cashWithdrawn', firstDayOf(month), 500_00);
    }
    for (const supplier of SUPPLIERS[trade]) {
      buyFrom(supplier, day => changeBy(owner.on(day)), { month, sales, today });
    }
    const cost = shareOf(sales, COST_OF_SALES[trade], 100);
    record(books, 'stockUsed', lastDaySoFar(period, today), cost);
    const fees = books.dice.between(45_00, 190_00);
    record(books, 'feePaid', lastDayOf(month), fees, { note: 'Comisioane bancare' });
  }
}

function payTaxes(books: Books): void {
  const { trade, months, totals } = books;
  let vatPaid = 0;
  for (const month of months) {
    const taxDay = addDays(lastDayOf(month), 25);
    const vat = Math.max(valueOf('vatOwed', totals, periodAround(month, 'month')) - vatPaid, 0);
    record(books, 'vatPaid', taxDay, vat, { note: `Decont ${formatMonth(month, 'ro')}` });
    vatPaid += vat;

    const quarter = periodAround(month, 'quarter');
    if (month === quarter.last) {
      const tax = shareOf(valueOf('income', totals, quarter), 1, 100);
      const note = `Impozit pe venit ${formatPeriod(quarter, 'ro')}`;
      record(books, 'taxPaid', taxDay, tax, { note });
    }
    if (month === quarter.last && trade === 'studio') {
      record(books, 'fundingOut', lastDayOf(month), 6000_00, { note: 'Dividende' });
    }
  }
}
