import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Section, Text } from '../../components';
import { type ListName, MAX_LIST_ROWS } from '../../domain/imports/list';
import { MAX_FILE_MEGABYTES } from '../../domain/imports/sentFile';

const COLUMN_GROUPS = ['needed', 'optional'] as const;

export function Instructions({ list }: { list: ListName }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="info" icon="file-table-outline" message={t('imports.intro')} />
      {COLUMN_GROUPS.map(group => (
        <Section key={group} title={t(`imports.${group}`)}>
          <Card>
            <Text>{t(`imports.${list}.${group}`)}</Text>
            <Text variant="caption" muted>
              {t(`imports.${list}.${group}Hint`)}
            </Text>
          </Card>
        </Section>
      ))}
      <Text variant="caption" muted>
        {t('imports.limits', { rows: MAX_LIST_ROWS, megabytes: MAX_FILE_MEGABYTES })}
      </Text>
    </>
  );
}
