import { figuresOf } from '../../support/books';
import { aCustomer } from '../../support/customers';
import { pay, reread } from '../../support/invoices';
import { anOwner } from '../../support/people';

describe('an invoice from before the app', () => {
  let owner;
  let add;
  beforeEach(async () => {
    owner = await anOwner();
    const { id: customerId } = await aCustomer(owner);
    const opening = {
      customerId,
      series: 'vechi',
      number: 90,
      issueDate: '2025-11-03',
      dueDate: '2025-12-03',
      amount: 500_00,
    };
    add = details => owner.call('invoices', 'addOpening', { ...opening, ...details });
  });

  test('is a receivable and no income', async () => {
    await add();
    expect(await figuresOf(owner, '2025-11')).toMatchObject({
      receivables: 500_00,
      income: 0,
      vat: 0,
    });
  });

  test('is collected like any other', async () => {
    await pay(owner, await reread(owner, await add()));
    expect(await figuresOf(owner)).toMatchObject({ receivables: 0, bank: 500_00 });
  });

  test('can be entered again only once it is cancelled', async () => {
    const { id } = await add();
    await expect(add()).rejects.toThrow('invoices.duplicateNumber');
    await owner.call('invoices', 'cancel', { invoiceId: id });
    await add({ amount: 50_00 });
    expect((await figuresOf(owner)).receivables).toBe(50_00);
  });

  test('cannot take a number that its series has still to give', async () => {
    await expect(add({ series: 'GOR' })).rejects.toThrow('invoices.numberAhead');
  });
});
