import * as logger from 'firebase-functions/logger';
import { AppError, type Problem, problemOf } from '../../../src/domain/errors/AppError';
import { companies, found } from '../core/firestore';
import { isTransient } from '../core/transient';
import { readFile } from './media/readFile';
import { readDocument } from './reading/readDocument';
import { endReading, failReading, type Reading, readings } from './readings';
import { documentsOf } from './records';
import { saveContents } from './saveContents';
import { storeText } from './texts';

/** Leaves the document ready or failed. A repeat finds the request gone, and does nothing. */
export async function runReading(readingId: string): Promise<void> {
  const reading = (await readings.doc(readingId).get()).data();
  if (reading) {
    await read(reading).catch(error => failReading(reading, reasonFor(error), Date.now()));
  }
}

async function read(reading: Reading): Promise<void> {
  const { companyId, documentId } = reading;
  const company = found(await companies.doc(companyId).get());
  const document = found(await documentsOf(companyId).doc(documentId).get());
  const { bytes } = await readFile(companyId, document.fileId);
  const contents = await readDocument(bytes, company);
  const parts = await storeText(companyId, document, contents.text);
  await endReading(reading, (tx, latest) =>
    saveContents(tx, companyId, { ...latest, ...parts, updatedAt: Date.now() }, contents),
  );
}

function reasonFor(error: unknown): Problem {
  if (error instanceof AppError) {
    return problemOf(error);
  }
  // No fault of the file's: the trigger is run again.
  if (isTransient(error)) {
    throw error;
  }
  logger.error(error);
  return { code: 'documents.readingFailed' };
}
