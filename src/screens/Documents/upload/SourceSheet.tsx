import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, useToast } from '../../../components';
import { useDevice } from '../../../context/ServicesContext';
import type { LocalFile } from '../../../device/Device';
import { dayInBucharest, timeInBucharest } from '../../../domain/dates/bucharest';
import { formatDay } from '../../../domain/dates/format';
import { MAX_MEGABYTES, MAX_PAGES } from '../../../domain/documents/limits';
import { problemOf } from '../../../domain/errors/AppError';
import { useTask } from '../../../hooks/useTask';
import { examine, type PickedFile } from '../../../services/uploads';

interface SourceSheetProps {
  visible: boolean;
  title: string;
  multiple: boolean;
  /** Gets at least one file. */
  onPicked(files: PickedFile[]): void;
  onClose(): void;
}

/** Offers the camera, the gallery and the file picker. Keep it mounted while it is hidden. */
export function SourceSheet({ multiple, onPicked, ...sheet }: SourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { pickers, files } = useDevice();
  const toast = useToast();
  const task = useTask();
  const pickFiles = (): Promise<LocalFile[]> =>
    pickers.pickFiles({ accept: 'pdfOrImage', multiple });

  async function fallBackIfDenied(error: unknown): Promise<LocalFile[]> {
    if (problemOf(error).code !== 'common.accessDenied') {
      throw error;
    }
    // The picker covers the app at once, so the notice waits until it has closed.
    return pickFiles().finally(() => toast.info(t('documents.source.denied')));
  }

  async function examineAll(chosen: LocalFile[]): Promise<PickedFile[]> {
    const now = Date.now();
    const moment = { date: formatDay(dayInBucharest(now)), time: timeInBucharest(now) };
    const picked: PickedFile[] = [];
    // One at a time, since each is read into memory.
    for (const file of chosen) {
      picked.push(await examine(files, file, t('documents.source.plainName', moment)));
    }
    return picked;
  }

  function pickWith(pick: () => Promise<LocalFile[]>): Promise<void> {
    return task.run(
      () => pick().catch(fallBackIfDenied).then(examineAll),
      picked => picked.length > 0 && onPicked(picked),
    );
  }

  return (
    <ActionSheet
      {...sheet}
      actions={[
        {
          icon: 'camera-outline',
          label: t('documents.source.camera'),
          subtitle: t('documents.source.cameraHint'),
          onPress: () => pickWith(pickers.takePhoto),
        },
        {
          icon: 'image-multiple-outline',
          label: t('documents.source.gallery'),
          onPress: () => pickWith(pickers.pickPhotos),
        },
        {
          icon: 'folder-outline',
          label: t('documents.source.files'),
          subtitle: t('documents.source.limits', { megabytes: MAX_MEGABYTES, pages: MAX_PAGES }),
          onPress: () => pickWith(pickFiles),
        },
      ]}
    />
  );
}
