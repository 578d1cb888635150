import { call } from '../../api/call';
import type { LocalFile } from '../../device/Device';
import { fileKey } from '../../domain/documents/files';
import type { DocumentCategory } from '../../domain/documents/suggestion/types';
import { AppError, problemOf } from '../../domain/errors/AppError';
import type { Sender } from './Sender';

export interface Upload {
  /** Names the stored file, the request and the document that it becomes. */
  id: string;
  file: LocalFile;
  name: string;
  category: DocumentCategory | null;
  /** A post may well attach a file that the company has, so that is no reason to tell the user. */
  isAttachment: boolean;
}

const upload: Sender<Upload> = async (
  { id, file, name, category, isAttachment },
  { firebase, device, companyId, onProgress },
) => {
  const key = fileKey(companyId, id);
  await device.media.put(key, file, onProgress).catch(error => {
    // The phone's copy is gone after an attempt that went through, which the server will know.
    if (problemOf(error).code !== 'common.notFound') {
      throw error;
    }
  });
  const request = { companyId, requestId: id, fileId: id, name, category };
  const added = await call(firebase, 'documents', 'add', request);
  if (added.documentId !== id) {
    await device.media.remove(key);
    if (!isAttachment) {
      throw new AppError('documents.duplicate', added);
    }
  }
  await device.files.discard(file);
};

export const documentsSenders = { upload };
