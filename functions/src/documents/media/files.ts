import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import type { Instant } from '../../../../src/domain/dates/days';
import { AppError } from '../../../../src/domain/errors/AppError';
import { collection, companyCollection } from '../../core/firestore';
import type { Change } from '../../core/once';

/** One attempt to store a file. It has chunks of its own, so that two attempts never mix. */
export interface Copy {
  companyId: string;
  fileId: string;
  copyId: string;
  chunkCount: number;
  storedAt: Instant;
}

export interface FileRecord extends Copy {
  mime: string;
  sizeBytes: number;
  sha256: string;
  storedBy: string;
}

/** The copies that no record holds yet. Only these can be removed. */
export const looseCopies = collection<Copy>('looseCopies');

export function filesOf(companyId: string): CollectionReference<FileRecord> {
  return companyCollection(companyId, 'files');
}

export function chunksOf(copy: Copy): DocumentReference<{ bytes: Buffer }>[] {
  const chunks = companyCollection<{ bytes: Buffer }>(copy.companyId, 'fileChunks');
  return Array.from({ length: copy.chunkCount }, (_, n) => chunks.doc(`${copy.copyId}-${n}`));
}

export async function findFile({ tx, company }: Change, fileId: string): Promise<FileRecord> {
  const file = (await tx.get(filesOf(company.id).doc(fileId))).data();
  if (!file) {
    throw new AppError('documents.fileMissing');
  }
  return file;
}

/** Call it in the change that makes a record hold the file, or the file will be swept away. */
export function keepFile({ tx }: Change, file: FileRecord): void {
  tx.delete(looseCopies.doc(file.copyId));
}
