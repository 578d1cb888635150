import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton, Screen } from '../../components';
import { useShareFile } from '../../hooks/useShareFile';
import type { ScreenProps } from '../../navigation/types';
import { ZoomablePicture } from './viewer/ZoomablePicture';

export function PictureScreen({ route }: ScreenProps<'Picture'>): ReactElement {
  const { title, file } = route.params;
  const { t } = useTranslation();
  const share = useShareFile();
  return (
    <Screen
      title={title}
      scroll={false}
      actions={
        <HeaderButton
          icon="share-variant"
          label={t('common.share')}
          onPress={() => share.run(file)}
        />
      }
    >
      <ZoomablePicture uri={file.uri} label={title} />
    </Screen>
  );
}
