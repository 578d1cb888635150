import { companyCollection } from '../../../functions/src/core/firestore';
import { changeDraft } from '../../../src/api/invoicesDrafts';
import { figuresOf } from '../../support/books';
import { aClientOf } from '../../support/clients';
import { aCustomer } from '../../support/customers';
import { aDraftRecord } from '../../support/invoiceRecords';
import { anInvoice, aProforma, pay, reread } from '../../support/invoices';
import { anOwner } from '../../support/people';

async function anOwnerAfterNumber7() {
  const owner = await anOwner();
  await aCustomer(owner);
  await owner.call('companies', 'saveSeries', {
    name: 'GOR',
    kind: 'fiscal',
    nextNumber: 8,
    replaces: 'GOR',
  });
  return owner;
}

const convert = (user, { id }) =>
  user.call('invoices', 'convert', { invoiceId: id, series: 'GOR' });

test('ten invoices issued at once get consecutive numbers', async () => {
  const owner = await anOwnerAfterNumber7();
  const invoices = await Promise.all(Array.from({ length: 10 }, () => anInvoice(owner)));
  expect(invoices.map(({ number }) => number).sort((a, b) => a - b)).toEqual([
    8, 9, 10, 11, 12, 13, 14, 15, 16, 17,
  ]);
});

test('a failed issue uses no number', async () => {
  const owner = (await anOwnerAfterNumber7()).on('2026-03-10');
  await anInvoice(owner);
  await expect(anInvoice(owner, { issueDate: '2026-03-09' })).rejects.toThrow('dateBeforeLast');
  await expect(anInvoice(owner, { issueDate: '2026-03-11' })).rejects.toThrow('futureDate');
  expect((await anInvoice(owner)).number).toBe(9);
});

test('a repeated request issues one invoice', async () => {
  const owner = await anOwner();
  await anInvoice(owner, { requestId: 'tap' });
  await anInvoice(owner, { requestId: 'tap' });
  expect(await figuresOf(owner)).toMatchObject({
    income: 200_00,
    vat: -38_00,
    receivables: 238_00,
  });
});

test('another company’s customer cannot be invoiced', async () => {
  const [owner, { id }] = await Promise.all([anOwner(), anOwner().then(aCustomer)]);
  await expect(anInvoice(owner, { customerId: id })).rejects.toThrow('common.notFound');
});

test('an issued invoice keeps the address that the customer had', async () => {
  const owner = await anOwner();
  const customer = await aCustomer(owner);
  const invoice = await anInvoice(owner);
  const address = { street: 'Str. Ocnei nr. 1', city: 'Sibiu', county: 'SB' };
  await owner.call('customers', 'update', { ...customer, customerId: customer.id, address });
  expect((await pay(owner, invoice)).buyer.address.city).toBe('Arad');
});

test('a converted proforma is dated that day in Bucharest, and keeps its payment term', async () => {
  const owner = await anOwner();
  const proforma = await aProforma(owner.on('2026-01-12'));
  const invoice = await convert(owner.at(Date.parse('2026-02-09T22:30Z')), proforma);
  expect(await reread(owner, invoice)).toMatchObject({
    issueDate: '2026-02-10',
    dueDate: '2026-02-25',
    convertedFromId: proforma.id,
  });
});

test('two phones that convert one proforma are shown one invoice', async () => {
  const owner = await anOwner();
  const proforma = await aProforma(owner);
  const [first, second] = await Promise.all([convert(owner, proforma), convert(owner, proforma)]);
  expect(second).toEqual(first);
  expect((await figuresOf(owner)).receivables).toBe(238_00);
});

test('a draft takes no number and counts in no figure until it is issued', async () => {
  const owner = await anOwnerAfterNumber7();
  const phone = await aClientOf(owner);
  for (const id of ['discarded', 'kept', 'issued']) {
    await changeDraft(phone, owner.companyId, {
      id,
      draft: aDraftRecord({ id, ownerId: owner.userId }),
    });
  }
  await changeDraft(phone, owner.companyId, { id: 'discarded', draft: null });

  expect((await anInvoice(owner, { draftId: 'issued' })).number).toBe(8);
  expect((await figuresOf(owner)).receivables).toBe(238_00);
});

test('a draft is issued only once', async () => {
  const owner = await anOwner();
  await anInvoice(owner, { draftId: 'draft' });
  await expect(anInvoice(owner, { draftId: 'draft' })).rejects.toThrow('invoices.draftIssued');
});

test('a queued copy of a draft that arrives after its issue does not bring it back', async () => {
  const owner = await anOwner();
  const phone = await aClientOf(owner);
  const change = { id: 'draft', draft: aDraftRecord({ ownerId: owner.userId }) };
  await changeDraft(phone, owner.companyId, change);
  await anInvoice(owner, { draftId: 'draft' });

  await changeDraft(phone, owner.companyId, change);

  expect((await companyCollection(owner.companyId, 'drafts').get()).size).toBe(0);
});
