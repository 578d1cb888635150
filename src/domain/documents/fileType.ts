import { AppError } from '../errors/AppError';

export type FileType = 'application/pdf' | 'image/jpeg' | 'image/png';

/** Bytes as one character each, which both `atob` on a phone and Node's `latin1` give. */
export type ByteText = string;

/** PDF readers accept a header anywhere in the first kilobyte. */
export const HEAD_BYTES = 1024;

const HEIC_BRAND = /^ftyp(hei[cxms]|hev[cx]|m[is]f1)/;

/** A file's name proves nothing, so its first bytes decide. Any other type is refused. */
export function fileTypeOf(bytes: ByteText): FileType {
  const head = bytes.slice(0, HEAD_BYTES);
  if (head.startsWith('\xff\xd8\xff')) {
    return 'image/jpeg';
  }
  if (head.startsWith('\x89PNG\r\n')) {
    return 'image/png';
  }
  // A ZIP that stores a PDF uncompressed shows that header too.
  if (head.includes('%PDF-') && !head.startsWith('PK')) {
    return 'application/pdf';
  }
  throw new AppError(
    HEIC_BRAND.test(head.slice(4)) ? 'documents.heic' : 'documents.unsupportedType',
  );
}
