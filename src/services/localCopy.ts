import type { LocalFile, MediaStore } from '../device/Device';
import { fileKey, fileNameOf, type StoredFile } from '../domain/documents/files';

/** Fetches one of a company's files, unless the phone has it. */
export async function localCopyOf(
  media: MediaStore,
  companyId: string,
  file: StoredFile,
): Promise<LocalFile> {
  const name = fileNameOf(file);
  const uri = await media.getUrl(fileKey(companyId, file.fileId), name);
  return { uri, name, mime: file.mime, sizeBytes: file.sizeBytes };
}
