import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import type { ListName } from '../../domain/imports/list';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ImportButton({ list }: { list: ListName }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="file-import-outline"
      label={t(`imports.${list}.title`)}
      onPress={() => navigation.navigate('Import', { list })}
    />
  );
}
