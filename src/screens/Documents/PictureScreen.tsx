import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton, Screen } from '../../components';
import { useDevice } from '../../context/ServicesContext';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/types';
import { ZoomablePicture } from './viewer/ZoomablePicture';

export function PictureScreen({ route }: ScreenProps<'Picture'>): ReactElement {
  const { title, file } = route.params;
  const { t } = useTranslation();
  const { shareFile } = useDevice();
  const task = useTask();
  return (
    <Screen
      title={title}
      scroll={false}
      actions={
        <HeaderButton
          icon="share-variant"
          label={t('common.share')}
          onPress={() => task.run(() => shareFile(file))}
        />
      }
    >
      <ZoomablePicture uri={file.uri} label={title} />
    </Screen>
  );
}
