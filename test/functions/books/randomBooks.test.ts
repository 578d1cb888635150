import fc from 'fast-check';
import { eventsOf } from '../../../functions/src/books/events';
import { purchasesOf } from '../../../functions/src/books/purchases';
import { recordsOf } from '../../../functions/src/core/firestore';
import { invoicesOf } from '../../../functions/src/invoices/records';
import { ledgerOf } from '../../../functions/src/ledger/post';
import { EVENT_KINDS } from '../../../src/domain/books/event';
import { leftToSettle, standingPayments } from '../../../src/domain/books/purchase';
import { AppError } from '../../../src/domain/errors/AppError';
import { awaitsConversion, canBeCredited } from '../../../src/domain/invoices/state';
import { totalsOf } from '../../../src/domain/ledger/totals';
import { sumOf } from '../../../src/domain/money/bani';
import { anyAmount, anyEventOf, anyMoneyAccount, anyPurchase } from '../../support/anyBooks';
import {
  aPurchase,
  figuresOf,
  payPurchase,
  reverseEvent,
  setPayrollCost,
  storedTotalsOf,
} from '../../support/books';
import { aCustomer } from '../../support/customers';
import { aLine } from '../../support/invoiceRecords';
import { anInvoice, aProforma, aStorno, pay, slotsOf } from '../../support/invoices';
import { anOwner } from '../../support/people';

const TODAY = '2026-03-10';
const ROUNDS = 4;

const madeAt = record => record.createdAt ?? record.issuedAt;

/** Oldest first, since ids differ from run to run. */
const all = async (collectionOf, owner) =>
  recordsOf(await collectionOf(owner.companyId).get()).sort((a, b) => madeAt(a) - madeAt(b));

const partOf = (total, { amount }) => (amount % 3 === 0 ? total : 1 + (amount % total));
const linesOf = ({ amount }) => [aLine({ qty: '3', unitPrice: String((amount + 100) / 100) })];

/** A move on one of the records that suit it. With none, it is refused. */
const onOne = (collectionOf, suits, move) => async (owner, luck) => {
  const records = (await all(collectionOf, owner)).filter(suits);
  if (records.length === 0) {
    throw new AppError('common.notFound');
  }
  return move(owner, records[luck.amount % records.length], luck);
};

const MOVES = {
  ...Object.fromEntries(
    EVENT_KINDS.map(kind => [
      kind,
      (owner, { event }) => owner.call('books', 'recordEvent', { event }),
    ]),
  ),
  reverseEvent: onOne(eventsOf, event => !event.reversal, reverseEvent),
  closePayroll: (owner, { amount }) => setPayrollCost(owner, '2026-01', amount),
  reopenPayroll: owner => setPayrollCost(owner, '2026-01', null),

  purchase: (owner, { purchase }) => aPurchase(owner, purchase),
  purchaseOnCredit: (owner, { purchase }) => aPurchase(owner, { ...purchase, paidFrom: null }),
  payPurchase: onOne(purchasesOf, leftToSettle, (owner, purchase, luck) =>
    payPurchase(owner, purchase, partOf(leftToSettle(purchase), luck), { account: luck.method }),
  ),
  reversePayment: onOne(
    purchasesOf,
    purchase => standingPayments(purchase).length > 0,
    (owner, purchase) =>
      owner.call('books', 'reversePayment', {
        purchaseId: purchase.id,
        paymentNumber: standingPayments(purchase)[0].number,
        reason: '',
      }),
  ),
  reversePurchase: onOne(
    purchasesOf,
    purchase => !purchase.reversal,
    (owner, { id }) => owner.call('books', 'reversePurchase', { purchaseId: id, reason: '' }),
  ),

  invoice: (owner, luck) => anInvoice(owner, { lines: linesOf(luck) }),
  paidInvoice: async (owner, luck) => pay(owner, await anInvoice(owner, { lines: linesOf(luck) })),
  proforma: (owner, luck) => aProforma(owner, { lines: linesOf(luck) }),
  openingInvoice: (owner, { amount, customerId }) =>
    owner.call('invoices', 'addOpening', {
      customerId,
      series: 'OLD',
      number: 1 + (amount % 99_999),
      issueDate: '2025-10-01',
      dueDate: '2025-10-31',
      amount,
    }),
  convert: onOne(invoicesOf, awaitsConversion, (owner, { id }) =>
    owner.call('invoices', 'convert', { invoiceId: id, series: 'GOR' }),
  ),
  cancel: onOne(
    invoicesOf,
    invoice => invoice.paidTotal === 0,
    (owner, { id }) => owner.call('invoices', 'cancel', { invoiceId: id }),
  ),
  storno: onOne(invoicesOf, canBeCredited, (owner, invoice, { amount }) =>
    aStorno(owner, invoice, [String(1 + (amount % 3))]),
  ),
  stornoOfPaid: onOne(
    invoicesOf,
    invoice => invoice.paidTotal > 0,
    (owner, invoice) => aStorno(owner, invoice, ['1']),
  ),
  receipt: onOne(
    invoicesOf,
    invoice => invoice.balance > 0,
    (owner, invoice, luck) =>
      pay(owner, invoice, { amount: partOf(invoice.balance, luck), method: luck.method }),
  ),
  reverseReceipt: onOne(
    invoicesOf,
    invoice => invoice.paidTotal > 0,
    async (owner, invoice, { amount }) => {
      const slots = await slotsOf(owner, invoice);
      return owner.call('receipts', 'reverse', {
        invoiceId: invoice.id,
        slot: 1 + (amount % slots.length),
      });
    },
  ),
  refund: onOne(
    invoicesOf,
    invoice => invoice.refundDue > 0,
    (owner, invoice, luck) =>
      owner.call('receipts', 'refund', {
        invoiceId: invoice.id,
        amount: partOf(invoice.refundDue, luck),
        date: TODAY,
        method: luck.method,
      }),
  ),
};

function anyStep(name) {
  const event = EVENT_KINDS.includes(name) ? anyEventOf(name) : fc.constant(null);
  return fc.record({
    name: fc.constant(name),
    event,
    purchase: anyPurchase,
    amount: anyAmount,
    method: anyMoneyAccount,
  });
}

const everyMove = Object.keys(MOVES).flatMap(name => Array(ROUNDS).fill(name));
const anySequence = fc
  .shuffledSubarray(everyMove, { minLength: everyMove.length })
  .chain(names => fc.tuple(...names.map(anyStep)));

/** Gives the names of the moves that went through. One that is refused gets a second turn. */
async function play(owner, steps) {
  const { id: customerId } = await aCustomer(owner);
  const played = new Set();
  const turns = [...steps];
  for (const [index, step] of turns.entries()) {
    try {
      await MOVES[step.name](owner.at(owner.now() + index), { ...step, customerId });
      played.add(step.name);
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw error;
      }
      if (index < steps.length) {
        turns.push(step);
      }
    }
  }
  return played;
}

test.each([1, 2])(
  'after every kind of event in the order of seed %i, the totals match the ledger and the invoices',
  async seed => {
    const owner = (await anOwner()).on(TODAY);
    const [steps] = fc.sample(fc.noBias(anySequence), { seed, numRuns: 1 });
    expect(await play(owner, steps)).toEqual(new Set(Object.keys(MOVES)));

    const openBalances = sumOf(await all(invoicesOf, owner), invoice => invoice.balance);
    expect(await storedTotalsOf(owner)).toEqual(totalsOf(await all(ledgerOf, owner)));
    expect(await figuresOf(owner)).toMatchObject({ receivables: openBalances });
  },
);
