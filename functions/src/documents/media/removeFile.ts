import type { Instant } from '../../../../src/domain/dates/days';
import { AppError } from '../../../../src/domain/errors/AppError';
import { db, recordsOf } from '../../core/firestore';
import { pagesOf } from '../../core/pages';
import { chunksOf, type Copy, filesOf, looseCopies } from './files';

const LOOSE_FOR_MS = 24 * 3_600_000;

/** Whoever stored a file may take it back, until a record holds it. */
export async function removeFile(companyId: string, fileId: string, userId: string): Promise<void> {
  const file = (await filesOf(companyId).doc(fileId).get()).data();
  if (!file) {
    return;
  }
  if (file.storedBy !== userId) {
    throw new AppError('common.forbidden');
  }
  if (!(await removeIfLoose(file))) {
    throw new AppError('documents.fileInUse');
  }
}

export async function sweepLooseFiles(now: Instant): Promise<void> {
  for await (const page of pagesOf(looseCopies.where('storedAt', '<', now - LOOSE_FOR_MS), 20)) {
    await Promise.all(recordsOf(page).map(removeIfLoose));
  }
}

async function removeIfLoose(copy: Copy): Promise<boolean> {
  const note = looseCopies.doc(copy.copyId);
  const record = filesOf(copy.companyId).doc(copy.fileId);
  const isLoose = await db.runTransaction(async tx => {
    const [noted, file] = await Promise.all([tx.get(note), tx.get(record)]);
    if (noted.exists && file.data()?.copyId === copy.copyId) {
      tx.delete(record);
    }
    return noted.exists;
  });
  if (isLoose) {
    await Promise.all(chunksOf(copy).map(chunk => chunk.delete()));
    await note.delete();
  }
  return isLoose;
}
