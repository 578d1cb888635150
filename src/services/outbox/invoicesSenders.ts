import { changeDraft } from '../../api/invoicesDrafts';
import type { DraftChange } from '../../domain/invoices/draft';
import type { Sender } from './Sender';

const draft: Sender<DraftChange> = (change, { firebase, companyId }) =>
  changeDraft(firebase, companyId, change);

export const invoicesSenders = { draft };
