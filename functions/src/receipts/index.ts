import { onDocumentCreated } from 'firebase-functions/firestore';
import { callable } from '../core/callable';
import { daily } from '../core/daily';

export const receipts = callable('receipts');

export const bookReceipt = onDocumentCreated(
  { document: 'companies/{companyId}/receipts/{receiptId}', retry: true },
  async ({ data, params }) => {
    if (data?.get('bookedAt') === null) {
      const { bookSlot } = await import('./book');
      await bookSlot(params.companyId, params.receiptId, Date.now());
    }
  },
);

export const sweepReceipts = daily('04:00', async now =>
  (await import('./book')).sweepPayments(now),
);

export const pruneDueDates = daily('04:30', async () =>
  (await import('./prune')).pruneSettledDueDates(),
);
