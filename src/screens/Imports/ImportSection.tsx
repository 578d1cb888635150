import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Card, Section } from '../../components';
import { LISTS } from '../../domain/imports/list';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ImportSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('imports.title')}>
      <Card divided>
        {LISTS.map(list => (
          <ActionRow
            key={list}
            icon="file-import-outline"
            title={t(`imports.${list}.title`)}
            subtitle={t('imports.formats')}
            onPress={() => navigation.navigate('Import', { list })}
          />
        ))}
      </Card>
    </Section>
  );
}
