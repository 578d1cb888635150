import { companyCollection } from '../../functions/src/core/firestore';
import type { Customer } from '../../src/domain/customers/customer';
import { addDays, type Day, daysBetween } from '../../src/domain/dates/days';
import type { Issued } from '../../src/domain/invoices/calls';
import { compose, type Unnumbered } from '../../src/domain/invoices/compose';
import type { InvoiceContent } from '../../src/domain/invoices/content';
import { type Draft, draftOf } from '../../src/domain/invoices/draft';
import { blankInvoice } from '../../src/domain/invoices/typedInvoice';
import { lineAsTyped } from '../../src/domain/invoices/typedLine';
import { companyOf } from '../changes';
import { type Demo, type Trade, TRADES } from './cast';
import { DEMO_SERIES, demoCustomersOf } from './customers';
import { seededDice } from './invented';
import { addOldSales } from './oldSales';
import { linesWorth } from './wares';

/** The days of each month on which a company invoices, and for about how many lei before VAT. */
const RHYTHMS: Record<Trade, { dates: number[]; lei: number }> = {
  workshop: { dates: [1, 5, 10, 15, 21, 27], lei: 16_000 },
  shop: { dates: [1, 16], lei: 1800 },
  studio: { dates: [1, 11, 22], lei: 4800 },
};

/** What is not an ordinary sale, by how many days ago it happened. */
const DAYS_AGO = { storno: 45, converted: 19, proforma: 4 };

/** Older sales are loaded in bulk, with nothing in the feed or the audit trail. */
const RECENT_DAYS = 75;

const ONE_HOUR = 3_600_000;

async function sell(demo: Demo, trade: Trade): Promise<void> {
  const { firstDay, today } = demo;
  const { owner } = demo[trade];
  const { dates, lei } = RHYTHMS[trade];
  const series = DEMO_SERIES[trade];
  const dice = seededDice(lei);
  const company = await companyOf(owner);
  const customers = await demoCustomersOf(owner);
  let sales = 0;
  const nextCustomer = (): Customer => customers[sales++ % customers.length];
  const isSaleDay = (day: Day): boolean => dates.includes(Number(day.slice(-2)));

  function saleOn(
    day: Day,
    percentOfUsual: number,
    { id, name } = nextCustomer(),
  ): InvoiceContent & { customerName: string } {
    const lines = linesWorth((lei * percentOfUsual) / 100, trade, dice);
    return { ...blankInvoice(company, day, id), customerName: name, series, lines };
  }

  const issue = (content: InvoiceContent): Promise<Issued> =>
    owner.on(content.issueDate).call('invoices', 'issue', { ...content, draftId: null });
  const offer = (day: Day): Promise<Issued> =>
    issue({ ...saleOn(day, 40), type: 'proforma', series: 'PRO' });

  const firstRecentDay = addDays(today, -RECENT_DAYS);
  const oldSales: Unnumbered[] = [];
  for (let day = firstDay; day < firstRecentDay; day = addDays(day, 1)) {
    if (isSaleDay(day)) {
      const customer = nextCustomer();
      oldSales.push(compose(saleOn(day, dice.between(70, 130), customer), company, customer));
    }
  }
  await addOldSales(owner, oldSales);

  for (let day = firstRecentDay; day <= today; day = addDays(day, 1)) {
    const daysAgo = daysBetween(day, today);
    if (isSaleDay(day)) {
      await issue(saleOn(day, dice.between(70, 130)));
    }
    if (daysAgo === DAYS_AGO.storno) {
      const { id } = await issue(saleOn(day, 40));
      await owner.at(owner.on(day).now() + ONE_HOUR).call('invoices', 'storno', {
        invoiceId: id,
        quantities: ['1'],
        notes: 'Comandă modificată de client.',
      });
    }
    if (daysAgo === DAYS_AGO.converted) {
      const { id } = await offer(addDays(day, -2));
      await owner.on(day).call('invoices', 'convert', { invoiceId: id, series });
    }
  }
  await offer(addDays(today, -DAYS_AGO.proforma));

  const unfinished = saleOn(today, 60);
  const mark = { id: 'demo', ownerId: owner.userId, savedAt: Date.now() };
  const draft = draftOf(
    { ...unfinished, lines: unfinished.lines.map(lineAsTyped) },
    company.vatPayer,
    mark,
  );
  await companyCollection<Draft>(company.id, 'drafts').doc(draft.id).set(draft);
}

export async function addInvoices(demo: Demo): Promise<void> {
  await Promise.all(TRADES.map(trade => sell(demo, trade)));
}
