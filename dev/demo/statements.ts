import Papa from 'papaparse';
import { purchasesOf } from '../../functions/src/books/purchases';
import { recordsOf } from '../../functions/src/core/firestore';
import { invoicesOf } from '../../functions/src/invoices/records';
import { receiptsOf } from '../../functions/src/receipts/records';
import { readBankBalance } from '../../functions/src/statements/openBooks';
import { leftToSettle } from '../../src/domain/books/purchase';
import { addDays, byDate, type Day } from '../../src/domain/dates/days';
import { type Bani, baniToLei, shareOf, sumOf } from '../../src/domain/money/bani';
import { companyOf } from '../changes';
import type { Demo } from './cast';

interface Line {
  date: Day;
  party: string;
  text: string;
  amount: Bani;
}

/** Two customers pay in full and name the invoice. A third pays a part, and names nothing. */
async function fromCustomers(companyId: string, date: Day): Promise<Line[]> {
  const open = recordsOf(await invoicesOf(companyId).where('isOpen', '==', true).limit(3).get());
  return open.map(({ buyer, fullNumber, balance }, index) => ({
    date,
    party: buyer.name,
    text: index < 2 ? `Incasare OP c/v factura ${fullNumber}` : 'Incasare OP plata partiala',
    amount: shareOf(balance, 1, index < 2 ? 1 : 4),
  }));
}

async function toSuppliers(companyId: string, date: Day): Promise<Line[]> {
  const open = recordsOf(await purchasesOf(companyId).where('status', '==', 'open').limit(2).get());
  return open.map(purchase => ({
    date,
    party: purchase.supplierName,
    text: `Plata OP c/v ${purchase.number}`,
    amount: -leftToSettle(purchase),
  }));
}

async function enteredByHand(companyId: string, since: Day): Promise<Line[]> {
  return recordsOf(await receiptsOf(companyId).where('date', '>=', since).get())
    .filter(({ method }) => method === 'bank')
    .map(({ date, amount, customerName, invoiceNumber }) => ({
      date,
      amount,
      party: customerName,
      text: `Incasare OP ${invoiceNumber}`,
    }));
}

/** The workshop's last few days at the bank, waiting to be confirmed. */
export async function addStatements({ workshop: { owner }, today }: Demo): Promise<void> {
  const { companyId } = owner;
  const since = addDays(today, -4);
  const unbooked = [
    { date: today, party: '', text: 'Comision administrare pachet', amount: -29_00 },
    { date: since, party: '', text: 'Dobanda cont curent', amount: 41_37 },
    ...(await fromCustomers(companyId, today)),
    ...(await toSuppliers(companyId, today)),
  ];
  const lines = [...(await enteredByHand(companyId, since)), ...unbooked].sort(byDate);
  const closing = (await readBankBalance(companyId, today)) + sumOf(unbooked, line => line.amount);
  const { bankAccounts } = await companyOf(owner);

  const csv = Papa.unparse([
    ['Cod IBAN', bankAccounts[0].iban],
    ['Sold final', baniToLei(closing)],
    ['Data', 'Partener', 'Descriere', 'Suma'],
    ...lines.map(({ date, party, text, amount }) => [date, party, text, baniToLei(amount)]),
  ]);
  const file = { name: `extras-${today}.csv`, base64: Buffer.from(csv).toString('base64') };
  await owner.call('statements', 'add', { file });
}
