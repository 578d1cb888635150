import { Unzip, UnzipInflate } from 'fflate';
import { MEGABYTE } from '../../../src/domain/documents/files';
import { AppError } from '../../../src/domain/errors/AppError';

const MAX_UNPACKED_MEGABYTES = 40;
const MAX_FILES = 1000;

/** A slice unpacks to at most a thousand times its size, so the limit is never passed by much. */
const SLICE_BYTES = 8 * 1024;

interface ZippedFile {
  name: string;
  bytes: Buffer;
}

export function isZip(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}

/** Counts what really comes out, since the sizes that an archive states prove nothing. */
export function unzip(archive: Buffer): ZippedFile[] {
  const files: { name: string; chunks: Uint8Array[] }[] = [];
  let unpackedBytes = 0;

  const reader = new Unzip(file => {
    const chunks: Uint8Array[] = [];
    files.push({ name: file.name, chunks });
    file.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      chunks.push(chunk);
      unpackedBytes += chunk.length;
    };
    file.start();
  });
  reader.register(UnzipInflate);

  for (let start = 0; start < archive.length; start += SLICE_BYTES) {
    const end = start + SLICE_BYTES;
    try {
      reader.push(archive.subarray(start, end), end >= archive.length);
    } catch {
      throw new AppError('imports.brokenZip');
    }
    if (unpackedBytes > MAX_UNPACKED_MEGABYTES * MEGABYTE || files.length > MAX_FILES) {
      throw new AppError('imports.unpacksTooLarge', {
        max: MAX_UNPACKED_MEGABYTES,
        files: MAX_FILES,
      });
    }
  }
  return files.map(({ name, chunks }) => ({ name, bytes: Buffer.concat(chunks) }));
}
