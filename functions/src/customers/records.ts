import type { CollectionReference } from 'firebase-admin/firestore';
import type { Customer } from '../../../src/domain/customers/customer';
import { companyCollection, found } from '../core/firestore';
import type { Change } from '../core/once';

export function customersOf(companyId: string): CollectionReference<Customer> {
  return companyCollection(companyId, 'customers');
}

export async function readCustomer({ tx, company }: Change, id: string): Promise<Customer> {
  return found(await tx.get(customersOf(company.id).doc(id)));
}
