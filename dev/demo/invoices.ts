import { companies, companyCollection, found } from '../../functions/src/core/firestore';
import { addDays, type Day, daysBetween } from '../../src/domain/dates/days';
import type { Issued } from '../../src/domain/invoices/calls';
import type { InvoiceContent } from '../../src/domain/invoices/content';
import { type Draft, draftOf } from '../../src/domain/invoices/draft';
import { blankInvoice } from '../../src/domain/invoices/typedInvoice';
import { lineAsTyped } from '../../src/domain/invoices/typedLine';
import type { Demo, Trade } from './cast';
import { DEMO_SERIES, demoCustomersOf } from './customers';
import { seededDice } from './invented';
import { linesWorth } from './wares';

/** The days of each month on which a company invoices, and for about how many lei before VAT. */
const RHYTHMS: Record<Trade, { dates: number[]; lei: number }> = {
  workshop: { dates: [1, 7, 15, 24], lei: 24_000 },
  shop: { dates: [1, 16], lei: 1800 },
  studio: { dates: [1, 11, 22], lei: 4800 },
};

/** What is not an ordinary sale, by how many days ago it happened. */
const DAYS_AGO = { storno: 45, converted: 19, proforma: 4 };

const ONE_HOUR = 3_600_000;

async function sell(demo: Demo, trade: Trade): Promise<void> {
  const {
    firstDay,
    today,
    [trade]: { owner },
  } = demo;
  const { dates, lei } = RHYTHMS[trade];
  const series = DEMO_SERIES[trade];
  const dice = seededDice(lei);
  const company = found(await companies.doc(owner.companyId).get());
  const customers = await demoCustomersOf(owner);
  let sales = 0;

  function saleOn(day: Day, percentOfUsual: number): InvoiceContent & { customerName: string } {
    const { id, name } = customers[sales++ % customers.length];
    const lines = linesWorth((lei * percentOfUsual) / 100, trade, dice);
    return { ...blankInvoice(company, day, id), customerName: name, series, lines };
  }

  const issue = (content: InvoiceContent): Promise<Issued> =>
    owner.on(content.issueDate).call('invoices', 'issue', { ...content, draftId: null });
  const offer = (day: Day): Promise<Issued> =>
    issue({ ...saleOn(day, 40), type: 'proforma', series: 'PRO' });

  for (let day = firstDay; day <= today; day = addDays(day, 1)) {
    const daysAgo = daysBetween(day, today);
    if (dates.includes(Number(day.slice(-2)))) {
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
  await Promise.all((Object.keys(RHYTHMS) as Trade[]).map(trade => sell(demo, trade)));
}
