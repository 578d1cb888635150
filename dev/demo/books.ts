import { totalsDocumentOf } from '../../functions/src/ledger/post';
import { vatRatesOn, vatWithin } from '../../src/domain/books/amounts';
import { EVENT_SHAPES, type EventDetails, type EventKind } from '../../src/domain/books/event';
import { addDays, type Day } from '../../src/domain/dates/days';
import { formatDay, formatMonth } from '../../src/domain/dates/format';
import {
  addMonths,
  daysOf,
  firstDayOf,
  lastDayOf,
  type Month,
  monthOf,
} from '../../src/domain/dates/months';
import { type Bani, shareOf, sumOf } from '../../src/domain/money/bani';
import { type Figure, valueOf } from '../../src/domain/reports/metrics';
import {
  formatPeriod,
  lastDaySoFar,
  type Period,
  periodAround,
} from '../../src/domain/reports/periods';
import type { Client, Demo, Trade } from './cast';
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
  today: Day;
  dice: Dice;
}

export async function addBooks(demo: Demo): Promise<void> {
  const { firstDay, today } = demo;
  await Promise.all(
    (['workshop', 'shop', 'studio'] as const).map(async (trade, index) => {
      const books = { ...demo[trade], trade, today, dice: seededDice(index + 40) };
      for (const account of ['bank', 'cash', 'stock'] as const) {
        await record(books, 'openingBalance', firstDay, OPENING_LEI[trade][account] * 100, {
          account,
        });
      }
      for (let month = monthOf(firstDay); month <= monthOf(today); month = addMonths(month, 1)) {
        await tradeThrough(books, month);
        await settleUp(books, month);
      }
    }),
  );
}

/** Skips what is still to come, and what comes to nothing. */
async function record(
  { accountant, today }: Books,
  kind: EventKind,
  date: Day,
  amount: Bani,
  details: Partial<EventDetails> = {},
): Promise<void> {
  if (date <= today && amount > 0) {
    const event = { kind, date, amount, account: EVENT_SHAPES[kind].accounts[0], ...details };
    await accountant.on(date).call('books', 'recordEvent', { event });
  }
}

async function read({ owner }: Books, figure: Figure, period: Period): Promise<Bani> {
  const totals = await totalsDocumentOf(owner.companyId).get();
  return valueOf(figure, totals.get('months'), period);
}

async function tradeThrough(books: Books, month: Month): Promise<void> {
  const { trade, owner, today } = books;
  const period = periodAround(month, 'month');
  if (trade === 'shop') {
    await ringUp(books, month);
  }
  if (trade === 'workshop') {
    await record(books, 'cashWithdrawn', firstDayOf(month), 500_00);
  }
  const sales = await read(books, 'income', period);
  for (const supplier of SUPPLIERS[trade]) {
    await buyFrom(supplier, owner, { month, sales, today });
  }
  await record(
    books,
    'stockUsed',
    lastDaySoFar(period, today),
    shareOf(sales, COST_OF_SALES[trade], 100),
  );
}

/** This month has a Z report a day. Earlier ones are summed by the half, to load quickly. */
async function ringUp(books: Books, month: Month): Promise<void> {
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
    await record(books, 'tillSales', date, gross, {
      vat: vatWithin(gross, foodRate),
      byCard,
      note,
    });
    const inNotes = Math.floor((gross - byCard) / 100_00) * 100_00;
    if (date < today) {
      await record(books, 'cashDeposited', date, inNotes);
    }
  }
}

async function settleUp(books: Books, month: Month): Promise<void> {
  const monthEnd = lastDayOf(month);
  const taxDay = addDays(monthEnd, 25);
  const vatOwed = await read(books, 'vatOwed', periodAround(month, 'month'));
  await record(books, 'feePaid', monthEnd, books.dice.between(45_00, 190_00), {
    note: 'Comisioane bancare',
  });
  await record(books, 'vatPaid', taxDay, vatOwed, { note: `Decont ${formatMonth(month, 'ro')}` });

  const quarter = periodAround(month, 'quarter');
  if (month !== quarter.last) {
    return;
  }
  const note = `Impozit pe venit ${formatPeriod(quarter, 'ro')}`;
  await record(books, 'taxPaid', taxDay, shareOf(await read(books, 'income', quarter), 1, 100), {
    note,
  });
  if (books.trade === 'studio') {
    await record(books, 'fundingOut', monthEnd, 6000_00, { note: 'Dividende' });
  }
}
