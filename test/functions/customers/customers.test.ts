import { customersOf } from '../../../functions/src/customers/records';
import {
  customerSearchSource,
  customersSource,
  statementLinesSource,
} from '../../../src/api/customers';
import { readList } from '../../../src/api/read';
import { withRunningBalance } from '../../../src/domain/customers/statement';
import { aClientOf } from '../../support/clients';
import { aCustomer, PRIVATE_PERSON } from '../../support/customers';
import { anInvoice, aProforma, aStorno, pay } from '../../support/invoices';
import { anOwner } from '../../support/people';

let owner;
beforeEach(async () => {
  owner = await anOwner();
});

const stored = async id => (await customersOf(owner.companyId).doc(id).get()).data();
const read = async source => readList(await aClientOf(owner), source, 25);
const namesIn = async source => (await read(source)).map(({ name }) => name);
const edit = (customer, details) =>
  owner.call('customers', 'update', { ...customer, ...details, customerId: customer.id });

test('what was typed is stored in its one spelling', async () => {
  const { id } = await aCustomer(owner, {
    fiscalCode: 'ro 18 547 290',
    iban: 'ro49 aaaa 1b31 0075 9384 0000',
    email: ' Ana@Tampa.example ',
  });
  expect(await stored(id)).toMatchObject({
    fiscalCode: '18547290',
    iban: 'RO49AAAA1B31007593840000',
    email: 'ana@tampa.example',
  });
});

test('a fiscal code belongs to one customer, whether added or edited', async () => {
  await aCustomer(owner, { fiscalCode: '19' });
  const other = await aCustomer(owner);
  await expect(aCustomer(owner, { fiscalCode: 'RO19' })).rejects.toThrow('customers.alreadyAdded');
  await expect(edit(other, { fiscalCode: '19' })).rejects.toThrow('customers.alreadyAdded');
});

test('adding an archived customer again points to the archive', async () => {
  const { id, fiscalCode } = await aCustomer(owner);
  await owner.call('customers', 'archive', { customerId: id });
  await expect(aCustomer(owner, { fiscalCode })).rejects.toThrow('customers.alreadyArchived');
});

test('two private persons may share a name', async () => {
  await aCustomer(owner, PRIVATE_PERSON);
  await aCustomer(owner, PRIVATE_PERSON);
  expect(await namesIn(customersSource(owner.companyId, false))).toEqual(['Ion Rusu', 'Ion Rusu']);
});

test('a repeated request adds one private person', async () => {
  await aCustomer(owner, { ...PRIVATE_PERSON, requestId: 'same' });
  await aCustomer(owner, { ...PRIVATE_PERSON, requestId: 'same' });
  expect(await namesIn(customersSource(owner.companyId, false))).toEqual(['Ion Rusu']);
});

test('a VAT payer with no fiscal code is refused', async () => {
  await expect(aCustomer(owner, { fiscalCode: '' })).rejects.toThrow('customers.vatPayerNeedsCode');
});

test('another company’s customer cannot be reached by its id', async () => {
  await expect(edit(await aCustomer(await anOwner()), {})).rejects.toThrow('common.notFound');
});

test('the list is alphabetical whatever the case and diacritics', async () => {
  for (const name of ['Zorile SRL', 'Șura SRL', 'alun SRL']) {
    await aCustomer(owner, { name });
  }
  expect(await namesIn(customersSource(owner.companyId, false))).toEqual([
    'alun SRL',
    'Șura SRL',
    'Zorile SRL',
  ]);
});

test('the server’s search finds a customer by their new name', async () => {
  await aCustomer(owner);
  await edit(await aCustomer(owner), { name: 'Țesătoria Șirnea SRL' });
  expect(await namesIn(customerSearchSource(owner.companyId, false, 'SIRN tes'))).toEqual([
    'Țesătoria Șirnea SRL',
  ]);
});

test('a customer with even a proforma cannot be deleted', async () => {
  const { customerId } = await aProforma(owner);
  await expect(owner.call('customers', 'remove', { customerId })).rejects.toThrow(
    'customers.hasInvoices',
  );
});

test('editing a customer keeps their balance', async () => {
  const customer = await aCustomer(owner);
  await anInvoice(owner);
  await edit(customer, { name: 'Alt Nume SRL', balance: 0 });
  expect((await stored(customer.id)).balance).toBe(23_800);
});

test('the statement follows receipts, stornos and cancellations, and ignores proformas', async () => {
  const invoice = await anInvoice(owner);
  await aProforma(owner);
  await aStorno(owner, await pay(owner, invoice, { amount: 10_000 }));
  await owner.call('invoices', 'cancel', { invoiceId: (await anInvoice(owner)).id });

  const lines = withRunningBalance(
    await read(statementLinesSource(owner.companyId, invoice.customerId)),
    (await stored(invoice.customerId)).balance,
  );
  expect(lines.reverse().map(line => [line.kind, line.amount, line.balanceAfter])).toEqual([
    ['invoice', 23_800, 23_800],
    ['receipt', -10_000, 13_800],
    ['storno', -23_800, -10_000],
    ['invoice', 23_800, 13_800],
    ['invoice', -23_800, -10_000],
  ]);
});
