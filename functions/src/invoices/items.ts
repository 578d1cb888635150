import { createHash } from 'node:crypto';
import type { Invoice } from '../../../src/domain/invoices/invoice';
import type { Item } from '../../../src/domain/invoices/item';
import { fold } from '../../../src/domain/text/fold';
import { searchKeysOf } from '../../../src/domain/text/searchKeys';
import { companyCollection } from '../core/firestore';
import type { Change } from '../core/once';

export function rememberItems(
  { tx, company, now }: Change,
  { lines, supplyDate, issueDate }: Invoice,
): void {
  for (const { description, unit, unitPrice, vatRate, zeroVatReason } of lines) {
    const id = createHash('sha256').update(fold(description)).digest('hex');
    tx.set(companyCollection<Item>(company.id, 'items').doc(id), {
      id,
      description,
      unit,
      unitPrice,
      vatRate,
      zeroVatReason,
      suppliedOn: supplyDate ?? issueDate,
      usedAt: now,
      searchKeys: searchKeysOf(description),
    });
  }
}
