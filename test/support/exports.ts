import { readFile } from '../../functions/src/documents/media/readFile';
import { unzip } from '../../functions/src/files/zip';

/** The files of a stored export, by their paths. */
export async function unpacked({ companyId }, { fileId }) {
  const files = unzip((await readFile(companyId, fileId)).bytes);
  return Object.fromEntries(files.map(({ name, bytes }) => [name, bytes]));
}
