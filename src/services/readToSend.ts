import type { Files, LocalFile } from '../device/Device';
import { MEGABYTE } from '../domain/documents/files';
import { AppError } from '../domain/errors/AppError';
import { MAX_FILE_MEGABYTES, type SentFile } from '../domain/imports/sentFile';

/** Reads a picked file for sending in a call, and discards the picker's copy. */
export async function readToSend(files: Files, file: LocalFile): Promise<SentFile> {
  try {
    if (file.sizeBytes > MAX_FILE_MEGABYTES * MEGABYTE) {
      throw new AppError('imports.fileTooLarge', { max: MAX_FILE_MEGABYTES });
    }
    return { name: file.name, base64: await files.readBase64(file) };
  } finally {
    await files.discard(file);
  }
}
