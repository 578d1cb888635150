import {
  type Customer,
  customerSchema,
  listKeysOf,
  newCustomer,
} from '../../../src/domain/customers/customer';
import { AppError } from '../../../src/domain/errors/AppError';
import type { Handler } from '../core/context';
import { recordsOf } from '../core/firestore';
import { type Change, once, type Outcome } from '../core/once';
import { customersOf, readCustomer } from './records';

export const create: Handler<'customers', 'create'> = (input, context) =>
  once(input, context, async change => {
    const { id } = customersOf(input.companyId).doc();
    const customer = newCustomer(id, customerSchema.parse(input), change.now);
    return { ...(await save(change, customer)), reply: customer };
  });

export const update: Handler<'customers', 'update'> = (input, context) =>
  once(input, context, async change => {
    const details = customerSchema.parse(input);
    const before = await readCustomer(change, input.customerId);
    return save(change, { ...before, ...details, ...listKeysOf(details) });
  });

async function save(change: Change, customer: Customer): Promise<Outcome<void>> {
  await refuseTwin(change, customer);
  change.tx.set(customersOf(change.company.id).doc(customer.id), customer);
  return { subject: { type: 'customer', id: customer.id }, label: customer.name };
}

/** Two records of one company would split its statement. Private persons may share a name. */
async function refuseTwin({ tx, company }: Change, { id, fiscalCode }: Customer): Promise<void> {
  if (fiscalCode === null) {
    return;
  }
  const sameCode = customersOf(company.id).where('fiscalCode', '==', fiscalCode).limit(1);
  const [twin] = recordsOf(await tx.get(sameCode));
  if (twin && twin.id !== id) {
    const code = twin.archived ? 'customers.alreadyArchived' : 'customers.alreadyAdded';
    throw new AppError(code, { name: twin.name });
  }
}
