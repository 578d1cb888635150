import type { CollectionReference } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors/AppError';
import type { Invoice } from '../../../src/domain/invoices/invoice';
import { companyCollection } from '../core/firestore';
import type { Change } from '../core/once';

function issuedDraftsOf(companyId: string): CollectionReference<Pick<Invoice, 'fullNumber'>> {
  return companyCollection(companyId, 'issuedDrafts');
}

export async function refuseIssuedDraft({ tx, company }: Change, draftId: string): Promise<void> {
  const issued = (await tx.get(issuedDraftsOf(company.id).doc(draftId))).data();
  if (issued) {
    throw new AppError('invoices.draftIssued', { number: issued.fullNumber });
  }
}

/** Leaves a mark in its place, since a copy of the draft may still wait in some phone's outbox. */
export function retireDraft(
  { tx, company }: Change,
  draftId: string,
  { fullNumber }: Invoice,
): void {
  tx.delete(companyCollection(company.id, 'drafts').doc(draftId));
  tx.create(issuedDraftsOf(company.id).doc(draftId), { fullNumber });
}
