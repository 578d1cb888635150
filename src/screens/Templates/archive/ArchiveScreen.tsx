import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, HeaderButton, Screen, Toolbar } from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import { type ArchiveFilter, WHOLE_ARCHIVE } from '../../../domain/templates/archive';
import { DOC_TYPES } from '../../../domain/templates/docTypes';
import type { ScreenProps } from '../../../navigation/types';
import { FilterSheet } from './FilterSheet';
import { PaperList } from './PaperList';

export function ArchiveScreen({ route }: ScreenProps<'Archive'>): ReactElement {
  const { t } = useTranslation();
  const company = useCompany();
  const [filter, setFilter] = useState<ArchiveFilter>({ ...WHOLE_ARCHIVE, ...route.params });
  const [isFiltering, setFiltering] = useState(false);
  const filtersInSheet = [filter.employee, filter.from ?? filter.to].filter(Boolean).length;
  // The type that the screen opened on comes first, so that its chip is in sight.
  const docTypes = [...new Set([route.params?.docType ?? DOC_TYPES[0], ...DOC_TYPES])];

  return (
    <Screen
      title={t('templates.archive.title')}
      subtitle={filter.employee?.name ?? company.name}
      actions={
        <HeaderButton
          icon="tune-variant"
          label={t('common.filters')}
          count={filtersInSheet}
          onPress={() => setFiltering(true)}
        />
      }
      scroll={false}
    >
      <Toolbar>
        <Chips
          options={[
            { value: null, label: t('common.all') },
            ...docTypes.map(value => ({ value, label: t(`templates.docTypes.${value}`) })),
          ]}
          value={filter.docType}
          onChange={docType => setFilter({ ...filter, docType })}
        />
      </Toolbar>
      <PaperList
        filter={filter}
        empty={
          filter.docType || filtersInSheet > 0
            ? {
                icon: 'magnify',
                message: t('templates.archive.noMatch'),
                action: {
                  label: t('common.clearFilters'),
                  onPress: () => setFilter(WHOLE_ARCHIVE),
                },
              }
            : { icon: 'archive-outline', message: t('templates.archive.empty') }
        }
      />
      {isFiltering && (
        <FilterSheet filter={filter} onChange={setFilter} onClose={() => setFiltering(false)} />
      )}
    </Screen>
  );
}
