import type { Query } from 'firebase-admin/firestore';
import { canOpen } from '../../../src/domain/companies/access';
import type { Company } from '../../../src/domain/companies/company';
import type { Draft } from '../../../src/domain/invoices/draft';
import {
  acrossCompanies,
  companies,
  companyCollection,
  companyIdOf,
  firms,
  found,
  users,
} from '../core/firestore';
import { pagesOf } from '../core/pages';

export function draftsBy(userId: string): Query<Draft> {
  return acrossCompanies<Draft>('drafts').where('ownerId', '==', userId);
}

export function draftsIn(companyId: string): Query<Draft> {
  return companyCollection<Draft>(companyId, 'drafts');
}

async function keeperOf({ ownerUserId, firmId }: Company): Promise<string | null> {
  return ownerUserId ?? (firmId && found(await firms.doc(firmId).get()).adminUserIds[0]);
}

/**
 * Only its author can edit or discard a draft. Those whose author has lost access go to the
 * company's owner, or else to an admin of its firm.
 */
export async function handOverStranded(drafts: Query<Draft>): Promise<void> {
  for await (const page of pagesOf(drafts)) {
    for (const draft of page.docs) {
      const company = found(await companies.doc(companyIdOf(draft.ref)).get());
      const author = (await users.doc(draft.data().ownerId).get()).data();
      const ownerId = author && !canOpen(author, company) && (await keeperOf(company));
      if (ownerId) {
        await draft.ref.update({ ownerId });
      }
    }
  }
}
