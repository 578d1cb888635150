import { zipSync } from 'fflate';
import { fileNameOf, MEGABYTE, type StoredFile } from '../../../src/domain/documents/files';
import { newId } from '../../../src/domain/identifiers/ids';
import { wordsOf } from '../../../src/domain/text/fold';
import type { CompanyContext } from '../core/context';
import { storeFile } from '../documents/media/storeFile';

/** A stored file is served in one response, which has to stay under 32 MB. */
export const MAX_MEGABYTES = 25;
export const MAX_BYTES = MAX_MEGABYTES * MEGABYTE;

/** Files by their paths. */
export type Folder = Record<string, Buffer>;

/** A name that any file system takes: `atelier-gorun-srl`. */
function plainName(text: string): string {
  return wordsOf(text).join('-').slice(0, 60);
}

/** It ends in the id by which records point at the file. */
export function nameInArchive({ name, fileId, mime }: Omit<StoredFile, 'sizeBytes'>): string {
  return fileNameOf({ name: `${plainName(name)}-${fileId}`, mime });
}

export function zip(folder: Folder): Buffer {
  return Buffer.from(zipSync(folder));
}

/** No record holds the file, so the daily sweep removes it once it is a day old. */
export async function storeArchive(
  { company, userId, now }: CompanyContext,
  title: string,
  bytes: Buffer,
): Promise<StoredFile> {
  const destination = { companyId: company.id, fileId: newId(), userId, now };
  const { fileId, mime, sizeBytes } = await storeFile(destination, bytes, 'application/zip');
  return { fileId, mime, sizeBytes, name: `${plainName(company.name)}-${title}.zip` };
}
