import { invoicesOf } from '../../../functions/src/invoices/records';
import { anInvoice, reread } from '../../support/invoices';
import { anOwner } from '../../support/people';
import { fakeTheRegister } from '../../support/register';

test.each([
  [
    'an active customer',
    'active',
    {},
    { customer: 'active', totals: 'right', number: 'unique' },
    true,
  ],
  ['a customer of unknown status', null, {}, { customer: 'unknown' }, true],
  ['an inactive customer', 'inactive', {}, { customer: 'inactive' }, false],
  [
    'a wrong check digit',
    'active',
    { 'buyer.fiscalCode': '18547291' },
    { customer: 'invalidCode' },
    false,
  ],
  ['a wrong total', 'active', { grossTotal: 238_01 }, { totals: 'wrong' }, false],
  ['a repeated number', 'active', { number: 1 }, { number: 'duplicate' }, false],
])('Verify reports %s', async (_, status, damage, findings, passes) => {
  const owner = await anOwner();
  await anInvoice(owner);
  const invoice = await anInvoice(owner);
  await invoicesOf(owner.companyId)
    .doc(invoice.id)
    .update({ verifiedAt: null, ...damage });
  fakeTheRegister([{ fiscalCode: invoice.buyer.fiscalCode, status }]);

  expect(await owner.call('invoices', 'verify', { invoiceId: invoice.id })).toMatchObject(findings);
  expect((await reread(owner, invoice)).verifiedAt !== null).toBe(passes);
});
