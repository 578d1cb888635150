import { found } from '../../core/firestore';
import { chunksOf, filesOf } from './files';

export async function readFile(
  companyId: string,
  fileId: string,
): Promise<{ bytes: Buffer; mime: string }> {
  const file = found(await filesOf(companyId).doc(fileId).get());
  const chunks = await Promise.all(chunksOf(file).map(chunk => chunk.get()));
  return { bytes: Buffer.concat(chunks.map(chunk => found(chunk).bytes)), mime: file.mime };
}
