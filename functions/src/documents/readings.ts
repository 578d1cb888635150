import type { Transaction } from 'firebase-admin/firestore';
import type { Instant } from '../../../src/domain/dates/days';
import type { CompanyDocument } from '../../../src/domain/documents/document';
import type { Problem } from '../../../src/domain/errors/AppError';
import { collection, db, recordsOf } from '../core/firestore';
import type { Change } from '../core/once';
import { pagesOf } from '../core/pages';
import { documentsOf, saveDocument } from './records';

/** Long enough for a wait in the queue, and then for the slowest reading. */
const OVERDUE_AFTER_MS = 20 * 60_000;

/** A request to read a document. Creating it starts the work, and it goes when the work ends. */
export interface Reading {
  id: string;
  companyId: string;
  documentId: string;
  requestedAt: Instant;
}

export const readings = collection<Reading>('readings');

export function requestReading({ tx, company, now }: Change, documentId: string): void {
  const reading = readings.doc();
  tx.create(reading, { id: reading.id, companyId: company.id, documentId, requestedAt: now });
}

/** Ends a reading. A document that another reading made ready meanwhile stays as it is. */
export function endReading(
  { id, companyId, documentId }: Reading,
  save: (tx: Transaction, document: CompanyDocument) => void,
): Promise<void> {
  return db.runTransaction(async tx => {
    const document = (await tx.get(documentsOf(companyId).doc(documentId))).data();
    if (document && document.status !== 'ready') {
      save(tx, document);
    }
    tx.delete(readings.doc(id));
  });
}

export function failReading(reading: Reading, problem: Problem, now: Instant): Promise<void> {
  return endReading(reading, (tx, document) =>
    saveDocument(tx, reading.companyId, { ...document, status: 'failed', problem, updatedAt: now }),
  );
}

/** A reading that ran out of time or memory could not say so itself. */
export async function failOverdueReadings(now: Instant): Promise<void> {
  for await (const page of pagesOf(readings.where('requestedAt', '<', now - OVERDUE_AFTER_MS))) {
    for (const reading of recordsOf(page)) {
      await failReading(reading, { code: 'documents.readingTimedOut' }, now);
    }
  }
}
