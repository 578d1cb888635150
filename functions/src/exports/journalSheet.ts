import { isEnteredByHand, type JournalRow } from '../../../src/domain/exports/journal';
import type { VatHeading } from '../../../src/domain/exports/vatShares';
import { totalOf, type Totals } from '../../../src/domain/invoices/totals';
import { type Bani, shareOf } from '../../../src/domain/money/bani';
import { printedCodeOf } from '../../../src/domain/parties/party';
import { dotted } from '../../../src/domain/text/dotted';
import { type Column, spreadsheetOf } from '../files/writeSpreadsheet';

type JournalColumn = Column<JournalRow>;

const KINDS: Record<JournalRow['kind'], string> = {
  invoice: 'Factură',
  storno: 'Storno',
  tillReceipt: 'Bon fiscal',
  tillSales: 'Raport Z',
  otherIncome: 'Alt venit',
};

const UNTAXED = { reverse_charge: 'Taxare inversă', exempt: 'Scutit', none: 'Fără TVA' };

const PAPER: JournalColumn[] = [
  { title: 'Data', width: 12, day: row => row.date },
  { title: 'Document', width: 11, text: row => KINDS[row.kind] },
  { title: 'Număr', width: 16, text: row => row.number },
  { title: 'Partener', width: 36, text: row => row.partner.name },
  { title: 'Cod fiscal', width: 14, text: row => printedCodeOf(row.partner) ?? '' },
];

const REMARKS: JournalColumn = {
  title: 'Observații',
  width: 44,
  text: row => dotted(row.remark, isEnteredByHand(row) && 'De introdus manual în SAGA'),
};

function amountColumn(title: string, amount: (row: JournalRow) => Bani): JournalColumn {
  return { title, width: Math.max(14, title.length + 2), amount };
}

function columnsUnder(heading: VatHeading): JournalColumn[] {
  const under = ({ lines }: JournalRow): Totals =>
    totalOf(lines.filter(line => line.heading === heading));
  if (typeof heading === 'string' && heading !== 'mixed') {
    return [amountColumn(UNTAXED[heading], row => under(row).netTotal)];
  }
  const rate = heading === 'mixed' ? 'cote mixte' : `${heading}%`;
  return [
    amountColumn(`Bază ${rate}`, row => under(row).netTotal),
    amountColumn(`TVA ${rate}`, row => under(row).vatTotal),
  ];
}

/** The totals, then only the headings that the month has, highest rate first. */
function amountColumns(rows: JournalRow[]): JournalColumn[] {
  const used = [...new Set(rows.flatMap(row => row.lines.map(line => line.heading)))];
  const rates = used.filter(heading => typeof heading === 'number').sort((a, b) => b - a);
  const others = used.filter(heading => typeof heading === 'string').sort();
  return [
    amountColumn('Total', row => totalOf(row.lines).grossTotal),
    amountColumn('Total bază', row => totalOf(row.lines).netTotal),
    amountColumn('Total TVA', row => totalOf(row.lines).vatTotal),
    ...[...rates, ...others].flatMap(columnsUnder),
  ];
}

export function salesSheet(rows: JournalRow[]): Promise<Buffer> {
  const columns = [...PAPER, ...amountColumns(rows), REMARKS];
  return spreadsheetOf('Jurnal de vânzări', columns, rows, 'Total');
}

export function purchasesSheet(rows: JournalRow[]): Promise<Buffer> {
  const deductible = amountColumn('TVA deductibilă', ({ lines, purchase }) =>
    shareOf(totalOf(lines).vatTotal, purchase?.deductiblePercent ?? 0, 100),
  );
  const nature: JournalColumn = {
    title: 'Fel',
    width: 12,
    text: row => (row.purchase?.isMerchandise ? 'Marfă' : 'Cheltuială'),
  };
  const columns = [...PAPER, ...amountColumns(rows), deductible, nature, REMARKS];
  return spreadsheetOf('Jurnal de cumpărări', columns, rows, 'Total');
}
