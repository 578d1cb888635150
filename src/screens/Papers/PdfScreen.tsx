import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FailedState, Screen } from '../../components';
import { useDevice } from '../../context/ServicesContext';
import { useShareFile } from '../../hooks/useShareFile';
import type { ScreenProps } from '../../navigation/types';

export function PdfScreen({ route }: ScreenProps<'Pdf'>): ReactElement {
  const { title, file } = route.params;
  const { t } = useTranslation();
  const { PdfView } = useDevice();
  const share = useShareFile();
  const [hasFailed, setFailed] = useState(false);

  return (
    <Screen
      title={title}
      scroll={false}
      footer={
        <Button
          icon="share-variant"
          label={t('common.share')}
          busy={share.busy}
          onPress={() => share.run(file)}
        />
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
