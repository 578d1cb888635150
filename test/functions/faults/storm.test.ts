import { companyCollection, recordsOf } from '../../../functions/src/core/firestore';
import { collectionTotalsOf } from '../../../functions/src/receipts/collection';
import { totalsOf } from '../../../src/domain/ledger/totals';
import { sumOf } from '../../../src/domain/money/bani';
import { aPurchase, figuresOf, storedTotalsOf } from '../../support/books';
import { ROUNDS } from '../../support/damage';
import { postAs } from '../../support/feed';
import { aFunctionsProcess } from '../../support/functionsProcess';
import { anInvoice, aProforma } from '../../support/invoices';
import { moveToOwnProject } from '../../support/ownProject';
import { aMemberOf, anOwner } from '../../support/people';
import { runStorm } from './runStorm';

const projectId = moveToOwnProject();

/** What a phone may be told when another got to the record first, or when midnight passed. */
const LOST_RACES = [
  'books.overpaid',
  'companies.dateBeforeLast',
  'invoices.notCreditable',
  'receipts.nothingOpen',
  'receipts.notReversible',
  'receipts.overpayment',
];

let owner;
let postId;
let turns;
let counts;

beforeAll(
  async () => {
    owner = await anOwner();
    const users = [owner];
    while (users.length < 8) {
      users.push(await aMemberOf(owner));
    }
    const { id: invoiceId, customerId } = await anInvoice(owner);
    const { id: proformaId } = await aProforma(owner);
    const { id: purchaseId } = await aPurchase(owner);
    postId = await postAs(owner, 'Bună dimineața');

    const latest = { customerId, invoiceId, proformaId, purchaseId, postId };
    const functions = await aFunctionsProcess(projectId);
    ({ turns, counts } = await runStorm({ users, projectId, functions, latest }));
    if (ROUNDS > 1) {
      const refused = turns.filter(turn => turn.refusal).length;
      console.log({ turns: turns.length, refused, ...counts });
    }
  },
  ROUNDS * 10 * 60_000,
);

const stored = async name => recordsOf(await companyCollection(owner.companyId, name).get());
const valuesOf = (records, field) => records.map(record => record[field]);
const acknowledged = move => turns.filter(turn => turn.move === move && !turn.refusal);
const inSeries = series => invoice => invoice.series === series && invoice.number;

test('every kind of fault struck, and most requests still went through', () => {
  expect(Object.values(counts)).not.toContain(0);
  expect(turns.filter(turn => turn.refusal).length).toBeLessThan(turns.length / 2);
});

test('a request is refused only because another got there first', () => {
  expect(turns.filter(({ refusal }) => refusal && !LOST_RACES.includes(refusal.code))).toEqual([]);
});

test.each([
  ['invoices', 'invoices', inSeries('GOR')],
  ['proformas', 'invoices', inSeries('PRO')],
  ['cash receipts', 'receipts', receipt => receipt.cashReceipt?.number],
  ['archived papers', 'generatedDocuments', paper => paper.number],
])('the numbers of %s have no gaps or repeats', async (_, collection, numberOf) => {
  const numbers = (await stored(collection)).map(numberOf).filter(Boolean);
  expect(numbers.sort((a, b) => a - b)).toEqual([...numbers.keys()].map(index => index + 1));
});

test.each([
  ['issue', 'invoices', 'notes'],
  ['storno', 'invoices', 'notes'],
  ['draft', 'drafts', 'id'],
  ['collectCash', 'receipts', 'requestId'],
  ['collectByBank', 'receipts', 'requestId'],
  ['reverseReceipt', 'receipts', 'requestId'],
  ['purchase', 'purchases', 'description'],
  ['event', 'bookEvents', 'note'],
  ['customer', 'customers', 'name'],
  ['post', 'posts', 'text'],
  ['upload', 'documents', 'name'],
  ['paper', 'generatedDocuments', 'title'],
])('each acknowledged %s is stored once, and no refused one', async (move, collection, field) => {
  const ids = valuesOf(await stored(collection), field).filter(id => id?.startsWith(`${move}-`));
  expect(ids.sort()).toEqual(valuesOf(acknowledged(move), 'id').sort());
});

test('a proforma becomes one invoice, however many convert it', async () => {
  const sources = valuesOf(await stored('invoices'), 'convertedFromId').filter(Boolean);
  const converted = new Set(valuesOf(acknowledged('convert'), 'proformaId'));
  expect(sources.sort()).toEqual([...converted].sort());
});

test('each acknowledged payment to a supplier is stored once', async () => {
  const payments = valuesOf(await stored('purchases'), 'payments').flat();
  expect(payments).toHaveLength(acknowledged('payPurchase').length);
});

test('a post counts each acknowledged comment once', async () => {
  const { commentCount } = (await stored('posts')).find(({ id }) => id === postId);
  expect(commentCount).toBe(acknowledged('comment').length);
});

test('every upload is read', async () => {
  expect(new Set(valuesOf(await stored('documents'), 'status'))).toEqual(new Set(['ready']));
});

test('no payment takes an invoice past its total', async () => {
  const [invoices, receipts] = await Promise.all([stored('invoices'), stored('receipts')]);
  const isOverpayment = ({ kind, invoiceId, slot }) => {
    const soFar = receipts.filter(other => other.invoiceId === invoiceId && other.slot <= slot);
    const { grossTotal } = invoices.find(({ id }) => id === invoiceId);
    return kind === 'payment' && sumOf(soFar, ({ amount }) => amount) > grossTotal;
  };
  expect(receipts.filter(isOverpayment)).toEqual([]);
});

test('each invoice has been paid what its receipts say', async () => {
  const [invoices, receipts] = await Promise.all([stored('invoices'), stored('receipts')]);
  const received = ({ id }) =>
    sumOf(receipts, ({ invoiceId, method, amount }) => (invoiceId === id && method ? amount : 0));
  expect(valuesOf(invoices, 'paidTotal')).toEqual(invoices.map(received));
});

test('the totals equal the ledger', async () => {
  expect(await storedTotalsOf(owner)).toEqual(totalsOf(await stored('ledger')));
});

test('the dashboard, the customers and the ageing report owe what the invoices do', async () => {
  const owed = sumOf(await stored('invoices'), ({ balance }) => balance);
  const toRefund = sumOf(await stored('invoices'), ({ refundDue }) => refundDue);
  const { openByDueDate } = (await collectionTotalsOf(owner.companyId).get()).data();
  expect({
    dashboard: (await figuresOf(owner)).receivables,
    customers: sumOf(await stored('customers'), ({ balance }) => balance),
    ageing: sumOf(Object.values(openByDueDate), ({ amount }) => amount),
  }).toEqual({ dashboard: owed, customers: owed - toRefund, ageing: owed });
});
