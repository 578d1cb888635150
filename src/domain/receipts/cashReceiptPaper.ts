import { formatNumber } from '../companies/series';
import { formatDay } from '../dates/format';
import type { Invoice } from '../invoices/invoice';
import { partyBlock } from '../invoices/partyBlock';
import { formatLei } from '../money/bani';
import { html } from '../papers/html';
import { pageOf } from '../papers/page';
import { amountInWords } from './inWords';
import type { CashReceipt, Receipt } from './receipt';

const STYLE = `
  main { margin: 1pt; padding: 18pt; border: 1pt solid #6b7280; border-radius: 6pt; }
  header { display: flex; justify-content: space-between; gap: 24pt; }
  section { margin-top: 14pt; }
  .sum { padding: 8pt 10pt; background: #e0f2f1; font-size: 11pt; }
  .signature { width: 150pt; margin: 40pt 0 0 auto; border-top: 0.5pt solid #6b7280; text-align: center; }
  .void { color: #b91c1c; }
`;

/** The chitanță, with what form 14-4-1 of Order 2634/2015 asks for. */
export function cashReceiptPaper(
  invoice: Invoice,
  { amount, date: paidOn, isReversed }: Receipt,
  cashReceipt: CashReceipt,
): { title: string; html: string } {
  const number = formatNumber(cashReceipt);
  const share = amount < invoice.grossTotal ? 'o parte din contravaloarea' : 'contravaloarea';
  const purpose = `${share} facturii ${invoice.fullNumber} din ${formatDay(invoice.issueDate)}`;
  const body = html`<main>
    <header>
      <div>${partyBlock({ ...invoice.seller, bankAccounts: [] })}</div>
      <div class="figure">
        <h1>Chitanță ${isReversed && html`<span class="void">ANULATĂ</span>`}</h1>
        <p><b>${number}</b> din ${formatDay(cashReceipt.date)}</p>
      </div>
    </header>
    <section>
      <p class="muted">Am primit, la ${formatDay(paidOn)}, de la</p>
      ${partyBlock(invoice.buyer)}
    </section>
    <section class="sum">
      <p>suma de <b>${formatLei(amount)}</b>, adică ${amountInWords(amount)},</p>
      <p>reprezentând ${purpose}.</p>
    </section>
    <p class="signature muted">Casier</p>
  </main>`;
  const title = `Chitanță ${number}`;
  return { title, html: pageOf({ title, body, style: STYLE }) };
}
