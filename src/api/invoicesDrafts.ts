import { deleteDoc, doc, setDoc } from 'firebase/firestore';
import type { Draft, DraftChange } from '../domain/invoices/draft';
import { companyPath } from './companies';
import { rethrowAsAppError } from './errors';
import type { Firebase } from './firebase';
import { readRecord } from './read';
import type { ListSource } from './sources';

export function draftsSource(companyId: string): ListSource<Draft> {
  return { path: companyPath(companyId, 'drafts'), orderBy: [['savedAt', 'desc']], saved: true };
}

async function saveDraft(
  firebase: Firebase,
  companyId: string,
  { id, ...fields }: Draft,
): Promise<void> {
  try {
    await setDoc(doc(firebase.db, companyPath(companyId, 'drafts', id)), fields);
  } catch (error) {
    // The rules refuse a draft that was issued while this copy waited, which leaves nothing to do.
    const mark = { path: companyPath(companyId, 'issuedDrafts', id), saved: false };
    if (!(await readRecord(firebase, mark))) {
      rethrowAsAppError(error);
    }
  }
}

export function changeDraft(
  firebase: Firebase,
  companyId: string,
  { id, draft }: DraftChange,
): Promise<void> {
  return draft
    ? saveDraft(firebase, companyId, draft)
    : deleteDoc(doc(firebase.db, companyPath(companyId, 'drafts', id))).catch(rethrowAsAppError);
}
