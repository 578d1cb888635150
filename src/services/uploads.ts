import type { Files, LocalFile } from '../device/Device';
import { checkFile, checkSize } from '../domain/documents/checkFile';
import { MAX_NAME_LENGTH } from '../domain/documents/document';
import { type Problem, problemOf } from '../domain/errors/AppError';

export interface PickedFile extends LocalFile {
  /** Why it cannot be uploaded. */
  problem: Problem | null;
}

/** The camera and the gallery name their files with a UUID. */
const MACHINE_NAME = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i;

/** Gives a picked file its document's name and its true type, or the reason to refuse it. */
export async function examine(
  files: Files,
  file: LocalFile,
  plainName: string,
): Promise<PickedFile> {
  const stem = file.name.replace(/\.(pdf|jpe?g|png)$/i, '').trim();
  const name = stem && !MACHINE_NAME.test(stem) ? stem.slice(0, MAX_NAME_LENGTH) : plainName;
  try {
    checkSize(file.sizeBytes);
    return { ...file, name, mime: checkFile(atob(await files.readBase64(file))), problem: null };
  } catch (error) {
    return { ...file, problem: problemOf(error) };
  }
}
