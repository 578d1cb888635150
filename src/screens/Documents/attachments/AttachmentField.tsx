import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Button, Card, IconButton, useToast } from '../../../components';
import { formatSize } from '../../../domain/documents/files';
import type { PickedFile } from '../../../services/uploads';
import { FileThumbnail } from '../Thumbnail';
import { SourceSheet } from '../upload/SourceSheet';
import type { AttachmentDraft } from './useAttachment';

export function AttachmentField({ attachment }: { attachment: AttachmentDraft }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [isChoosing, setChoosing] = useState(false);
  const { file, setFile } = attachment;

  function attach([first, ...others]: PickedFile[]): void {
    if (first.problem) {
      return toast.failure(first.problem);
    }
    setFile(first);
    if (others.length > 0) {
      toast.info(t('documents.attachment.onlyOne'));
    }
  }

  return (
    <>
      {file ? (
        <Card divided>
          <ActionRow
            leading={<FileThumbnail file={file} />}
            title={file.name}
            subtitle={formatSize(file.sizeBytes)}
            trailing={
              <IconButton
                plain
                icon="close"
                label={t('documents.attachment.remove')}
                onPress={() => setFile(null)}
              />
            }
          />
        </Card>
      ) : (
        <Button
          variant="tonal"
          icon="paperclip"
          label={t('documents.attachment.add')}
          onPress={() => setChoosing(true)}
        />
      )}
      <SourceSheet
        visible={isChoosing}
        title={t('documents.attachment.add')}
        multiple={false}
        onPicked={attach}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
