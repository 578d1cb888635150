import { recordsOf } from '../../../functions/src/core/firestore';
import { customersOf } from '../../../functions/src/customers/records';
import { statementLinesOf } from '../../../functions/src/customers/statement';
import { parseXml, textsAt } from '../../../functions/src/files/xml';
import { csvStatement, textFile } from '../../support/bankFiles';
import { aBookEvent, reverseEvent } from '../../support/books';
import { aCustomer } from '../../support/customers';
import { unpacked } from '../../support/exports';
import { anInvoice } from '../../support/invoices';
import { anOwner } from '../../support/people';
import { aStatement, bookRow } from '../../support/statements';

const DAY = '2026-03-10';

let owner, invoice;

beforeEach(async () => {
  owner = await anOwner();
  const customer = await aCustomer(owner, { name: 'Brutăria Olt SRL' });
  invoice = await anInvoice(owner.on(DAY), { customerId: customer.id });
  const statement = await aStatement(owner, csvStatement([[DAY, 250, 'GOR 1']]));
  await bookRow(owner, statement, statement.rows[0].match);
});

const balance = async () =>
  (await customersOf(owner.companyId).doc(invoice.customerId).get()).get('balance');

test('what a bank row overpays is on the customer’s statement until it is reversed', async () => {
  const lines = recordsOf(await statementLinesOf(owner.companyId).get());
  const line = lines.find(({ kind }) => kind === 'overpaymentReceived');
  expect(line).toMatchObject({ customerId: invoice.customerId, amount: -12_00 });
  expect(await balance()).toBe(-12_00);

  await reverseEvent(owner, line.source);
  expect(await balance()).toBe(0);
});

test.each([
  ['overpaymentReceived', 238, -250_00],
  ['overpaymentReturned', -5, -7_00],
])('a whole row booked as %s goes to the customer it names', async (event, amount, after) => {
  const file = textFile('Data,Partener,Suma', `${DAY},S.C. BRUTARIA OLT S.R.L.,${amount}`);
  await bookRow(owner, await aStatement(owner, file), { kind: 'event', event, wageMonth: null });
  expect(await balance()).toBe(after);
});

test.each([
  ['of just what is owed needs no name', 12_00, '', 0],
  ['to somebody else leaves the customer owed', 12_00, 'Alfa SRL', -12_00],
  ['of more than is owed does not put the customer in debt', 20_00, 'Brutăria Olt', -12_00],
])('a return %s', async (_, amount, note, after) => {
  await aBookEvent(owner, 'overpaymentReturned', amount, { note });
  expect(await balance()).toBe(after);
});

test('SAGA’s receipts have an overpayment and its return under the customer’s code', async () => {
  await aBookEvent(owner.on(DAY), 'overpaymentReturned', 5_00, { note: 'Brutăria Olt' });

  const { file } = await owner.call('exports', 'month', { month: '2026-03' });
  const receipts = parseXml((await unpacked(owner, file))['SAGA/I_31.03.2026.xml']);

  expect(textsAt(receipts, 'Linie/Suma')).toEqual(['238.00', '12.00', '-5.00']);
  expect(textsAt(receipts, 'Linie/CodFiscal')).toEqual(
    Array(3).fill(`RO${invoice.buyer.fiscalCode}`),
  );
  expect(textsAt(receipts, 'Linie/FacturaNumar')).toEqual(['GOR 0001']);
});
