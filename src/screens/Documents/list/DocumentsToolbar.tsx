import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, SearchBox, Toolbar } from '../../../components';
import type { DocumentFilters } from '../../../domain/documents/search';
import { categoryOptions } from '../wording';
import { FilterSheet } from './FilterSheet';
import { countSheetFilters, inCategory } from './filters';

interface DocumentsToolbarProps {
  typed: string;
  filters: DocumentFilters;
  onType(typed: string): void;
  onFilter(filters: DocumentFilters): void;
}

export function DocumentsToolbar({
  typed,
  filters,
  onType,
  onFilter,
}: DocumentsToolbarProps): ReactElement {
  const { t } = useTranslation();
  const [isFiltering, setFiltering] = useState(false);
  return (
    <Toolbar>
      <SearchBox
        value={typed}
        placeholder={t('documents.search')}
        activeFilters={countSheetFilters(filters)}
        onChange={onType}
        onFilter={() => setFiltering(true)}
      />
      <Chips
        options={[{ value: null, label: t('common.all') }, ...categoryOptions(t)]}
        value={filters.category}
        onChange={category => onFilter(inCategory(filters, category))}
      />
      {isFiltering && (
        <FilterSheet filters={filters} onApply={onFilter} onClose={() => setFiltering(false)} />
      )}
    </Toolbar>
  );
}
