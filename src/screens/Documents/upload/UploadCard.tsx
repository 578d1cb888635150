import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionRow,
  Badge,
  Button,
  Card,
  Column,
  ProgressBar,
  Row,
  Text,
} from '../../../components';
import { formatSize } from '../../../domain/documents/files';
import { useOnline } from '../../../hooks/useOnline';
import { useOpenFile } from '../../../hooks/useOpenFile';
import { describeProblem } from '../../../i18n/describeProblem';
import { useOpenRecord } from '../../../navigation/useOpenRecord';
import { FileThumbnail } from '../Thumbnail';
import { twinOf, useUploads, type WaitingUpload } from './useUploads';

const TONES = {
  waiting: 'warning',
  sending: 'info',
  duplicate: 'neutral',
  refused: 'negative',
} as const;

function stageOf(upload: WaitingUpload, online: boolean): keyof typeof TONES {
  if (upload.problem) {
    return twinOf(upload) ? 'duplicate' : 'refused';
  }
  return online && upload.progress > 0 ? 'sending' : 'waiting';
}

/** A file that is still only on this phone. */
export function UploadCard({ upload }: { upload: WaitingUpload }): ReactElement {
  const { t } = useTranslation();
  const uploads = useUploads();
  const openFile = useOpenFile();
  const openRecord = useOpenRecord();
  const stage = stageOf(upload, useOnline());
  const { name, file } = upload.payload;
  const twinId = twinOf(upload);

  function showTwin(id: string): void {
    openRecord({ type: 'document', id });
    uploads.discard(upload);
  }

  return (
    <Card divided>
      <ActionRow
        leading={<FileThumbnail file={file} />}
        title={name}
        subtitle={formatSize(file.sizeBytes)}
        trailing={<Badge label={t(`documents.upload.${stage}`)} tone={TONES[stage]} />}
        onPress={() => openFile(name, file)}
      />
      {stage === 'sending' && (
        <Column padding="md">
          <ProgressBar
            fraction={upload.progress}
            label={t('documents.upload.progress', { name })}
          />
        </Column>
      )}
      {stage === 'waiting' && !upload.payload.isAttachment && (
        <Button variant="text" label={t('common.cancel')} onPress={() => uploads.discard(upload)} />
      )}
      {upload.problem && (
        <Column padding="md">
          <Text variant="detail" tone={TONES[stage]}>
            {describeProblem(t, upload.problem)}
          </Text>
          <Row align="center" weights={[1, 1]}>
            <Button
              variant="text"
              label={t('common.cancel')}
              onPress={() => uploads.discard(upload)}
            />
            {twinId ? (
              <Button
                variant="tonal"
                label={t('documents.upload.showTwin')}
                onPress={() => showTwin(twinId)}
              />
            ) : (
              <Button
                variant="tonal"
                label={t('common.retry')}
                onPress={() => uploads.retry(upload)}
              />
            )}
          </Row>
        </Column>
      )}
    </Card>
  );
}
