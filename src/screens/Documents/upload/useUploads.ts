import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components';
import { useDevice } from '../../../context/ServicesContext';
import type { LocalFile } from '../../../device/Device';
import { fileNameOf } from '../../../domain/documents/files';
import { newId } from '../../../domain/identifiers/ids';
import { useOutbox } from '../../../hooks/useOutbox';
import type { Upload } from '../../../services/outbox/documentsSenders';
import type { OutboxItem } from '../../../services/outbox/items';

export type WaitingUpload = OutboxItem<Upload>;

interface Uploads {
  waiting: WaitingUpload[];
  /** Resolves to the upload's id once the file is safe on the phone, online or not. */
  queue(file: LocalFile, choices: Pick<Upload, 'category' | 'isAttachment'>): Promise<string>;
  retry(upload: WaitingUpload): Promise<void>;
  discard(upload: WaitingUpload): Promise<void>;
}

/** The id of the document that a refused upload turned out to be a copy of. */
export function twinOf({ problem }: WaitingUpload): string | null {
  return problem?.code === 'documents.duplicate' ? String(problem.params?.documentId) : null;
}

export function useUploads(): Uploads {
  const { t } = useTranslation();
  const { files } = useDevice();
  const outbox = useOutbox('upload');
  const confirm = useConfirm();

  const confirmLoss = (): Promise<boolean> =>
    confirm({
      title: t('documents.upload.discardTitle'),
      message: t('documents.upload.discardMessage'),
      confirmLabel: t('documents.upload.discardFile'),
      cancelLabel: t('documents.upload.keepFile'),
      destructive: true,
    });

  return {
    waiting: outbox.items,
    retry: outbox.retry,
    async queue(picked, choices) {
      const id = newId();
      const { uri, name, mime, sizeBytes } = picked;
      const file = await files.keep({ uri, name: fileNameOf(picked), mime, sizeBytes });
      await outbox.add({ id, file, name, ...choices });
      return id;
    },
    async discard(upload) {
      if (twinOf(upload) || (await confirmLoss())) {
        await outbox.discard(upload);
        await files.discard(upload.payload.file);
      }
    },
  };
}
