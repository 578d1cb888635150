import { AppError } from '../../../src/domain/errors/AppError';
import type { Handler } from '../core/context';
import { type Change, once, type Outcome } from '../core/once';
import { invoicesOf } from '../invoices/records';
import { customersOf, readCustomer } from './records';

export const archive: Handler<'customers', 'archive'> = (input, context) =>
  once(input, context, change => setArchived(change, input.customerId, true));

export const restore: Handler<'customers', 'restore'> = (input, context) =>
  once(input, context, change => setArchived(change, input.customerId, false));

export const remove: Handler<'customers', 'remove'> = (input, context) =>
  once(input, context, async change => {
    const { id, name } = await readCustomer(change, input.customerId);
    const invoices = invoicesOf(input.companyId).where('customerId', '==', id);
    if (!(await change.tx.get(invoices.limit(1))).empty) {
      throw new AppError('customers.hasInvoices');
    }
    change.tx.delete(customersOf(input.companyId).doc(id));
    return { subject: null, label: name };
  });

async function setArchived(change: Change, id: string, archived: boolean): Promise<Outcome<void>> {
  const { name } = await readCustomer(change, id);
  change.tx.update(customersOf(change.company.id).doc(id), { archived });
  return { subject: { type: 'customer', id }, label: name };
}
