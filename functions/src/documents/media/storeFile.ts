import { createHash } from 'node:crypto';
import type { Instant } from '../../../../src/domain/dates/days';
import { AppError } from '../../../../src/domain/errors/AppError';
import { db } from '../../core/firestore';
import { chunksOf, type Copy, type FileRecord, filesOf, looseCopies } from './files';

/** Firestore takes 1 MiB a document. */
const CHUNK_BYTES = 1_000_000;

interface Destination {
  companyId: string;
  fileId: string;
  userId: string;
  now: Instant;
}

/** Storing the same bytes again changes nothing; other bytes under the same id are refused. */
export async function storeFile(
  { companyId, fileId, userId, now }: Destination,
  bytes: Buffer,
  mime: string,
): Promise<FileRecord> {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  let file = (await filesOf(companyId).doc(fileId).get()).data();
  if (!file) {
    const chunkCount = Math.ceil(bytes.length / CHUNK_BYTES);
    const copy = { companyId, fileId, copyId: looseCopies.doc().id, chunkCount, storedAt: now };
    await writeChunks(copy, bytes);
    file = await recordFile({ ...copy, mime, sizeBytes: bytes.length, sha256, storedBy: userId });
  }
  if (file.sha256 !== sha256) {
    throw new AppError('documents.fileInUse');
  }
  return file;
}

async function writeChunks(copy: Copy, bytes: Buffer): Promise<void> {
  // Noted first, so that the sweep also finds the chunks of an attempt that broke off.
  await looseCopies.doc(copy.copyId).create(copy);
  await Promise.all(
    chunksOf(copy).map((chunk, n) =>
      chunk.set({ bytes: bytes.subarray(n * CHUNK_BYTES, (n + 1) * CHUNK_BYTES) }),
    ),
  );
}

/** Of two attempts at once, the first to finish stays. */
function recordFile(file: FileRecord): Promise<FileRecord> {
  const record = filesOf(file.companyId).doc(file.fileId);
  return db.runTransaction(async tx => {
    const earlier = (await tx.get(record)).data();
    if (!earlier) {
      tx.create(record, file);
    }
    return earlier ?? file;
  });
}
