import { AppError } from '../../../src/domain/errors/AppError';
import type { SentFile } from '../../../src/domain/imports/sentFile';

export function bytesOf({ base64 }: SentFile): Buffer {
  return Buffer.from(base64, 'base64');
}

/** Reads UTF-8, with or without its byte order mark. */
export function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new AppError('imports.notUtf8');
  }
}
