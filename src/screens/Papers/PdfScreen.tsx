import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FailedState, Screen } from '../../components';
import { useDevice } from '../../context/ServicesContext';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/types';

export function PdfScreen({ route }: ScreenProps<'Pdf'>): ReactElement {
  const { title, file } = route.params;
  const { t } = useTranslation();
  const { PdfView, shareFile } = useDevice();
  const task = useTask();
  const [hasFailed, setFailed] = useState(false);
  const share = (): Promise<void> => task.run(() => shareFile(file));

  return (
    <Screen
      title={title}
      scroll={false}
      footer={
        <Button icon="share-variant" label={t('common.share')} busy={task.busy} onPress={share} />
      }
    >
      {hasFailed ? (
        <FailedState problem={null} onRetry={() => setFailed(false)} />
      ) : (
        <PdfView uri={file.uri} onError={() => setFailed(true)} />
      )}
    </Screen>
  );
}
