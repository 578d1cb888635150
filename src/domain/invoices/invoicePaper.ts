import { formatDay } from '../dates/format';
import { formatAmount, formatLei } from '../money/bani';
import { formatDecimal } from '../money/decimals';
import { type Html, html } from '../papers/html';
import { pageOf } from '../papers/page';
import type { Invoice } from './invoice';
import type { InvoiceLine } from './lines';
import { partyBlock } from './partyBlock';
import { type VatGroup, vatGroupsOf } from './totals';
import { UNIT_SYMBOLS } from './units';

// An invoice is a Romanian legal paper, whatever the language of the app.

const ZERO_VAT_WORDS = { exempt: 'scutit de TVA', reverse_charge: 'taxare inversă' };

const STYLE = `
  header, .columns { display: flex; justify-content: space-between; gap: 24pt; }
  header { align-items: flex-end; padding-bottom: 8pt; border-bottom: 2pt solid #00695c; }
  .columns { margin: 14pt 0; font-size: 9.5pt; }
  .columns > div { flex: 1; min-width: 0; }
  .number { font-size: 13pt; font-weight: bold; }
  .role { margin-bottom: 2pt; font-size: 8pt; font-weight: bold; letter-spacing: 1pt; color: #00695c; }
  .lines { font-size: 9pt; }
  .lines th { white-space: normal; vertical-align: bottom; }
  .wide { width: 42%; overflow-wrap: anywhere; }
  .mention { margin: 4pt 0; white-space: pre-line; }
  .due td { border: none; background: #e0f2f1; font-size: 12pt; font-weight: bold; }
  .void { color: #b91c1c; }
`;

interface Column {
  heading: string;
  style?: string;
  cell(line: InvoiceLine, index: number): string;
}

function nameOf({ type, stornoOf }: Invoice): string {
  if (type === 'proforma') {
    return 'Factură proformă';
  }
  return stornoOf ? 'Factură storno' : 'Factură';
}

function columnsOf({ seller: { vatPayer }, lines }: Invoice): Column[] {
  const columns: (Column | false)[] = [
    { heading: 'Nr.', style: 'muted', cell: (_, index) => `${index + 1}` },
    { heading: 'Produs sau serviciu', style: 'wide', cell: line => line.description },
    { heading: 'U.M.', style: '', cell: line => UNIT_SYMBOLS[line.unit] },
    { heading: 'Cant.', cell: line => formatDecimal(line.qty) },
    {
      heading: vatPayer ? 'Preț fără TVA (lei)' : 'Preț unitar (lei)',
      cell: line => formatDecimal(line.unitPrice, 2),
    },
    lines.some(line => Number(line.discountPercent) > 0) && {
      heading: 'Reducere',
      cell: line =>
        Number(line.discountPercent) > 0 ? `${formatDecimal(line.discountPercent)}%` : '',
    },
    { heading: 'Valoare (lei)', cell: line => formatAmount(line.net) },
    vatPayer && { heading: 'Cotă TVA', cell: line => `${line.vatRate}%` },
    vatPayer && { heading: 'TVA (lei)', cell: line => formatAmount(line.vat) },
  ];
  return columns.filter(column => column !== false);
}

function linesTable(invoice: Invoice): Html {
  const columns = columnsOf(invoice);
  const headings = columns.map(
    ({ heading, style = 'figure' }) => html`<th class="${style}">${heading}</th>`,
  );
  const rows = invoice.lines.map((line, index) => {
    const cells = columns.map(
      ({ cell, style = 'figure' }) => html`<td class="${style}">${cell(line, index)}</td>`,
    );
    return html`<tr>
      ${cells}
    </tr>`;
  });
  return html`<table class="lines">
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

function sumRow(label: string, amount: number, style = ''): Html {
  return html`<tr class="${style}">
    <td>${label}</td>
    <td class="figure">${formatLei(amount)}</td>
  </tr>`;
}

function vatRow({ vatRate, zeroVatReason, net, vat }: VatGroup): Html {
  const reason = zeroVatReason ? ` (${ZERO_VAT_WORDS[zeroVatReason]})` : '';
  return sumRow(`TVA ${vatRate}% din ${formatAmount(net)}${reason}`, vat);
}

function totalsTable({ seller, lines, netTotal, grossTotal, stornoOf }: Invoice): Html {
  const rows = [
    seller.vatPayer && [sumRow('Total fără TVA', netTotal), vatGroupsOf(lines).map(vatRow)],
    sumRow(stornoOf ? 'Total stornat' : 'Total de plată', grossTotal, 'due'),
  ];
  return html`<table>
    ${rows}
  </table>`;
}

function mentionsOf({ type, stornoOf, seller, lines, exemptionGround, notes }: Invoice): Html[] {
  return [
    stornoOf && `Stornează factura ${stornoOf.fullNumber} din ${formatDay(stornoOf.issueDate)}.`,
    type === 'proforma' && 'Proforma nu este document fiscal.',
    !seller.vatPayer && 'Neplătitor de TVA. Scutit conform art. 310 Cod fiscal.',
    lines.some(line => line.zeroVatReason === 'reverse_charge') && 'Taxare inversă.',
    exemptionGround && `Temeiul scutirii de TVA: ${exemptionGround}`,
    notes,
  ].flatMap(mention => (mention ? html`<p class="mention">${mention}</p>` : []));
}

function letterhead(invoice: Invoice): Html {
  const { fullNumber, status, issueDate, supplyDate, dueDate, stornoOf } = invoice;
  const dates = [
    ['Data emiterii', issueDate],
    ['Data livrării', supplyDate],
    ['Scadență', stornoOf ? null : dueDate],
  ].map(
    ([label, day]) => day && html`<p><span class="muted">${label}:</span> ${formatDay(day)}</p>`,
  );
  return html`<header>
    <div>
      <h1>
        ${nameOf(invoice)} ${status === 'cancelled' && html`<span class="void">ANULATĂ</span>`}
      </h1>
      <p class="number">${fullNumber}</p>
    </div>
    <div class="figure">${dates}</div>
  </header>`;
}

export function invoicePaper(invoice: Invoice): { title: string; html: string } {
  const title = `${nameOf(invoice)} ${invoice.fullNumber}`;
  const body = html`${letterhead(invoice)}
    <div class="columns">
      <div>
        <p class="role">FURNIZOR</p>
        ${partyBlock(invoice.seller)}
      </div>
      <div>
        <p class="role">CLIENT</p>
        ${partyBlock(invoice.buyer)}
      </div>
    </div>
    ${linesTable(invoice)}
    <div class="columns whole">
      <div>${mentionsOf(invoice)}</div>
      <div>${totalsTable(invoice)}</div>
    </div>`;
  return { title, html: pageOf({ title, body, style: STYLE }) };
}
