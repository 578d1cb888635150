import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionRow,
  Button,
  Card,
  Notice,
  Section,
  Segments,
  Sheet,
  Text,
} from '../../../components';
import { formatSize } from '../../../domain/documents/files';
import type { DocumentCategory } from '../../../domain/documents/suggestion/types';
import { useTask } from '../../../hooks/useTask';
import { describeProblem } from '../../../i18n/describeProblem';
import type { PickedFile } from '../../../services/uploads';
import { FileThumbnail } from '../Thumbnail';
import { categoryOptions } from '../wording';
import { useUploads } from './useUploads';

interface UploadSheetProps {
  files: PickedFile[];
  firstCategory: DocumentCategory | null;
  onClose(): void;
}

export function UploadSheet({ files, firstCategory, onClose }: UploadSheetProps): ReactElement {
  const { t } = useTranslation();
  const uploads = useUploads();
  const task = useTask();
  const [category, setCategory] = useState(firstCategory);
  const accepted = files.filter(file => !file.problem);

  async function queueAll(): Promise<void> {
    for (const file of accepted) {
      await uploads.queue(file, { category, isAttachment: false });
    }
  }

  return (
    <Sheet
      visible
      title={t('documents.upload.title')}
      dirty={accepted.length > 0}
      onClose={onClose}
      footer={
        accepted.length > 0 && (
          <Button
            icon="tray-arrow-up"
            label={t('documents.upload.start', { count: accepted.length })}
            busy={task.busy}
            onPress={() => task.run(queueAll, onClose)}
          />
        )
      }
    >
      {files.map(
        ({ uri, name, problem }) =>
          problem && (
            <Notice key={uri} tone="negative" title={name} message={describeProblem(t, problem)} />
          ),
      )}
      {accepted.length > 0 && (
        <>
          <Card divided>
            {accepted.map(file => (
              <ActionRow
                key={file.uri}
                leading={<FileThumbnail file={file} />}
                title={file.name}
                subtitle={formatSize(file.sizeBytes)}
              />
            ))}
          </Card>
          <Section title={t('documents.category')}>
            <Segments
              label={t('documents.category')}
              options={[
                { value: null, label: t('documents.upload.automatic') },
                ...categoryOptions(t),
              ]}
              value={category}
              onChange={setCategory}
            />
            <Text variant="caption" muted>
              {t('documents.upload.hint')}
            </Text>
          </Section>
        </>
      )}
    </Sheet>
  );
}
