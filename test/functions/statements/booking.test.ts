import { csvStatement, mt940Statement, sent } from '../../support/bankFiles';
import {
  aBookEvent,
  aPurchase,
  figuresOf,
  reverseEvent,
  storedPurchase,
} from '../../support/books';
import { anInvoice, pay, reread } from '../../support/invoices';
import { anOwner } from '../../support/people';
import { aStatement, bookRow, bookSure, storedStatement } from '../../support/statements';

const DAY = '2026-03-10';
const FEE = [DAY, -15, 'Comision'];
const LATER_FEE = ['2026-03-20', -4, 'Comision'];

let owner;

beforeEach(async () => {
  owner = await anOwner();
});

const imported = (...rows) => aStatement(owner, csvStatement(rows));
const booked = async (...rows) => bookSure(owner, await imported(...rows));
const bank = async () => (await figuresOf(owner)).bank;

test('sure matches settle invoices and purchases, but only once they are confirmed', async () => {
  const invoices = [await anInvoice(owner.on(DAY)), await anInvoice(owner.on(DAY))];
  const purchase = await aPurchase(owner.on(DAY));
  const statement = await imported(
    [DAY, 476, 'GOR 1 si GOR 2'],
    [DAY, -59.5, 'CHERESTEA BARSA'],
    [DAY, 9, 'Altceva'],
  );
  expect(await bank()).toBe(0);

  const { counts } = await bookSure(owner, statement);

  expect(counts).toMatchObject({ done: 2, unsure: 1 });
  expect((await reread(owner, invoices[1])).status).toBe('paid');
  expect((await storedPurchase(owner, purchase)).status).toBe('paid');
  expect(await bank()).toBe(416_50);
});

test('two identical rows are both booked, and a second import adds none', async () => {
  const { id } = await booked(FEE, FEE);

  const again = await owner.call('statements', 'add', { file: sent(csvStatement([FEE, FEE])) });

  expect(again).toEqual({ id, isNew: false });
  expect(await bank()).toBe(-30_00);
});

test.each([
  ['the same format', csvStatement([FEE, FEE, LATER_FEE])],
  [
    'another format and wording',
    mt940Statement([[DAY, -15, 'Comision OP 1'], [DAY, -15, 'Comision OP 2'], LATER_FEE]),
  ],
])('an overlapping statement in %s books only its new rows', async (_, bytes) => {
  await booked(FEE);

  const second = await bookSure(owner, await aStatement(owner, bytes));

  expect(second.repeatedCount).toBe(1);
  expect(await bank()).toBe(-34_00);
});

test.each([
  ['no account', '', { state: 'unsure', mayRepeat: true }],
  ['another account', 'RO22CCCC0000000000005678', { state: 'sure', mayRepeat: false }],
])('a booked amount met again in a file with %s is told apart by that', async (_, account, row) => {
  await booked(FEE);

  const { rows } = await aStatement(
    owner,
    csvStatement([[DAY, -15, 'Comision lunar']], { account }),
  );

  expect(rows).toMatchObject([row]);
});

test('a long statement is booked in steps, each row once', async () => {
  const { counts } = await booked(...Array(60).fill(FEE));

  expect(counts.done).toBe(60);
  expect(await bank()).toBe(-900_00);
});

test('receipts and wages entered by hand are recognised, not booked again', async () => {
  await pay(owner.on(DAY), await anInvoice(owner.on(DAY)), { amount: 100_00 });
  await aBookEvent(owner.on(DAY), 'wagesPaid', 50_00, { wageMonth: '2026-02' });

  const { counts } = await booked(
    [DAY, 100, 'GOR 1'],
    [DAY, -30, 'Salariu februarie'],
    [DAY, -20, 'Salariu februarie'],
  );

  expect(counts.done).toBe(3);
  expect(await bank()).toBe(50_00);
});

test('a fee entered by hand after the import stops the old proposal from being booked', async () => {
  const statement = await imported(FEE);
  await aBookEvent(owner, 'feePaid', 15_00, { date: DAY });

  await expect(bookSure(owner, statement)).rejects.toThrow('proposalsChanged');
  await bookSure(owner, await storedStatement(owner, statement));

  expect(await bank()).toBe(-15_00);
});

test('an overpayment settles its invoice, and the rest is owed until it is returned', async () => {
  const invoice = await anInvoice(owner.on(DAY));
  const statement = await imported([DAY, 250, 'GOR 1']);

  await bookRow(owner, statement, statement.rows[0].match);
  expect(await reread(owner, invoice)).toMatchObject({ status: 'paid', paidTotal: 238_00 });
  expect(await figuresOf(owner)).toMatchObject({ bank: 250_00, payable: 12_00 });

  const returned = { kind: 'event', event: 'overpaymentReturned', wageMonth: null };
  await bookRow(owner, await imported([DAY, -12, 'Restituire']), returned);
  expect(await figuresOf(owner)).toMatchObject({ bank: 238_00, payable: 0 });
});

test('a reopened overpayment is found in the books, not booked again', async () => {
  await anInvoice(owner.on(DAY));
  const statement = await imported([DAY, 250, 'GOR 1']);
  await bookRow(owner, statement, statement.rows[0].match);

  await owner.call('statements', 'reopenRow', { statementId: statement.id, rowIndex: 0 });

  expect((await storedStatement(owner, statement)).rows[0].match.kind).toBe('recorded');
});

test('a row can be confirmed as something else, and only once', async () => {
  const statement = await imported(FEE);
  const withdrawal = { kind: 'event', event: 'cashWithdrawn', wageMonth: null };

  await bookRow(owner, statement, withdrawal);

  await expect(bookRow(owner, statement, withdrawal)).rejects.toThrow('alreadyDone');
  expect(await figuresOf(owner)).toMatchObject({ bank: -15_00, cash: 15_00 });
});

test.each([
  { kind: 'event', event: 'cashDeposited', wageMonth: null },
  { kind: 'purchases', parts: [{ id: 'any', amount: 14_00, label: '' }] },
  { kind: 'purchases', parts: [{ id: 'any', amount: 14_00, label: '' }], isOverpaid: true },
])('a choice of the wrong direction or amount is refused: %j', async match => {
  await expect(bookRow(owner, await imported(FEE), match)).rejects.toThrow('doesNotFit');
});

test.each([
  [false, 'recorded'],
  [true, 'event'],
])('a reopened row whose record is reversed (%s) is proposed as %s', async (isReversed, kind) => {
  const statement = await booked(FEE);
  if (isReversed) {
    await reverseEvent(owner, statement.rows[0].claims[0].source);
  }

  await owner.call('statements', 'reopenRow', { statementId: statement.id, rowIndex: 0 });

  expect((await storedStatement(owner, statement)).rows).toMatchObject([{ match: { kind } }]);
});

test('rows of a locked day wait until the books are unlocked', async () => {
  await owner.call('books', 'lock', { through: DAY });
  const statement = await booked(FEE, LATER_FEE);
  await expect(bookRow(owner, statement, statement.rows[0].match)).rejects.toThrow('booksLocked');

  await owner.call('books', 'lock', { through: null });
  const { bookBalance } = await owner.call('statements', 'review', { statementId: statement.id });

  expect(bookBalance).toBe(-4_00);
  expect((await storedStatement(owner, statement)).counts).toMatchObject({ sure: 1, done: 1 });
});

test('a statement can be deleted and imported again, until a row is confirmed', async () => {
  const remove = ({ id }) => owner.call('statements', 'remove', { statementId: id });
  await remove(await imported(FEE));

  await expect(remove(await booked(FEE))).rejects.toThrow('hasDoneRows');
});
