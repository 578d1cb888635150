import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FloatingButton } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Gallery } from './gallery/Gallery';

export function TemplatesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const create = {
    label: t('templates.new'),
    onPress: () => navigation.navigate('TemplateEditor'),
  };
  return (
    <>
      <Gallery
        create={create}
        besideSearch={
          <Button
            variant="tonal"
            icon="archive-outline"
            label={t('templates.archive.title')}
            onPress={() => navigation.navigate('Archive')}
          />
        }
        onPick={template => navigation.navigate('Template', { template })}
      />
      <FloatingButton {...create} />
    </>
  );
}
