import { formatDay } from '../../../src/domain/dates/format';
import { lastDayOf, type Month } from '../../../src/domain/dates/months';
import {
  isEnteredByHand,
  type JournalLine,
  type JournalRow,
  type MoneyRow,
} from '../../../src/domain/exports/journal';
import { baniToLei, LEI } from '../../../src/domain/money/bani';
import { townOf } from '../../../src/domain/parties/address';
import { type Party, printedCodeOf } from '../../../src/domain/parties/party';
import { writeXml, type XmlTree } from '../files/writeXml';
import type { Folder } from './archive';

/** In the Romanian chart of accounts. */
const ACCOUNTS = { cash: '5311', bank: '5121', merchandise: '371' };

const LIMITED_DEDUCTIONS: Partial<Record<number, string>> = { 50: 'N50', 0: 'I' };

function partyAs(role: 'Furnizor' | 'Client', party: Party): XmlTree {
  const { street, city, county } = party.address;
  return {
    [`${role}Nume`]: party.name,
    [`${role}CIF`]: printedCodeOf(party),
    [`${role}NrRegCom`]: party.regNumber,
    [`${role}Tara`]: (party.fiscalCode ?? county) && 'RO',
    [`${role}Judet`]: county,
    [`${role}Localitate`]: townOf(party.address),
    [`${role}Adresa`]: county === 'B' ? `${street}, ${city}` : street,
  };
}

function isReverseCharge({ lines }: JournalRow): boolean {
  return lines.some(line => line.heading === 'reverse_charge');
}

/** Blank for an invoice. A till receipt's VAT is deducted only if it bears the buyer's code (C). */
function typeOf(row: JournalRow): string {
  if (row.kind === 'tillReceipt' || row.kind === 'tillSales') {
    return row.purchase?.deductiblePercent ? 'C' : 'B';
  }
  return isReverseCharge(row) ? 'T' : '';
}

function lineOf(line: JournalLine, position: number, { purchase }: JournalRow): XmlTree {
  const { description, heading, net, vat } = line;
  const asOnePiece = { unit: 'buc.', qty: net < 0 ? -1 : 1, price: baniToLei(Math.abs(net)) };
  const { unit, qty, price } = line.measure ?? asOnePiece;
  return {
    LinieNrCrt: position,
    Descriere: description,
    UM: unit,
    Cantitate: qty,
    Pret: price,
    Valoare: baniToLei(net),
    ProcTVA: typeof heading === 'number' ? heading : 0,
    TVA: baniToLei(vat),
    Cont: purchase?.isMerchandise && ACCOUNTS.merchandise,
    TipDeducere: purchase && vat !== 0 && LIMITED_DEDUCTIONS[purchase.deductiblePercent],
  };
}

function invoiceOf(row: JournalRow, company: Party): XmlTree {
  return {
    Antet: {
      ...partyAs('Furnizor', row.purchase ? row.partner : company),
      ...partyAs('Client', row.purchase ? company : row.partner),
      FacturaNumar: row.number,
      FacturaData: formatDay(row.date),
      FacturaScadenta: formatDay(row.dueDate ?? row.date),
      FacturaTaxareInversa: isReverseCharge(row) ? 'Da' : 'Nu',
      FacturaTVAIncasare: 'Nu',
      FacturaTip: typeOf(row),
      FacturaInformatiiSuplimentare: row.remark,
      FacturaMoneda: LEI,
    },
    Detalii: { Continut: { Linie: row.lines.map((line, index) => lineOf(line, index + 1, row)) } },
    FacturaID: row.id,
  };
}

function invoicesFile(journal: JournalRow[], company: Party): Buffer | null {
  const rows = journal.filter(row => row.lines.length > 0 && !isEnteredByHand(row));
  const invoices = rows.map(row => invoiceOf(row, company));
  return invoices.length > 0 ? writeXml('Facturi', { Factura: invoices }) : null;
}

function moneyFile(root: string, rows: MoneyRow[], partnerAccount: XmlTree): Buffer | null {
  const lines = rows.map(({ date, number, amount, account, paper }) => ({
    Data: formatDay(date),
    Numar: number,
    Suma: baniToLei(amount),
    Cont: ACCOUNTS[account],
    ...partnerAccount,
    Explicatie: paper.partner.name,
    FacturaID: paper.id,
    FacturaNumar: paper.number,
    CodFiscal: printedCodeOf(paper.partner),
    Moneda: LEI,
  }));
  return lines.length > 0 ? writeXml(root, { Linie: lines }) : null;
}

interface MonthRows {
  sales: JournalRow[];
  purchases: JournalRow[];
  receipts: MoneyRow[];
  payments: MoneyRow[];
}

/** SAGA tells its files apart by their names. One that would be empty is left out. */
export function sagaFolder(company: Party, month: Month, rows: MonthRows): Folder {
  const files = {
    [`F_${company.fiscalCode}_1`]: invoicesFile(rows.sales, company),
    [`F_${company.fiscalCode}_2`]: invoicesFile(rows.purchases, company),
    I: moneyFile('Incasari', rows.receipts, { ContClient: '4111' }),
    P: moneyFile('Plati', rows.payments, { ContFurnizor: '401' }),
  };
  const date = formatDay(lastDayOf(month));
  return Object.fromEntries(
    Object.entries(files).flatMap(([name, bytes]) =>
      bytes ? [[`SAGA/${name}_${date}.xml`, bytes]] : [],
    ),
  );
}
