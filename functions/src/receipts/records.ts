import type { CollectionReference } from 'firebase-admin/firestore';
import type { Receipt } from '../../../src/domain/receipts/receipt';
import { type Settlement, walkSlots } from '../../../src/domain/receipts/slots';
import { companyCollection } from '../core/firestore';
import type { Change } from '../core/once';
import { readInvoice } from '../invoices/records';

export function receiptsOf(companyId: string): CollectionReference<Receipt> {
  return companyCollection(companyId, 'receipts');
}

export async function readSettlement(change: Change, invoiceId: string): Promise<Settlement> {
  const receipts = receiptsOf(change.company.id);
  const [invoice, slots] = await Promise.all([
    readInvoice(change, invoiceId),
    walkSlots(invoiceId, async id => (await change.tx.get(receipts.doc(id))).data()),
  ]);
  return { invoice, slots };
}
