import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DateRangeInputs,
  FilterFrame,
  Section,
  Segments,
  SelectInput,
} from '../../../components';
import { type DocumentFilters, USUAL_FILTERS } from '../../../domain/documents/search';
import { typeOptions } from '../wording';

interface FilterSheetProps {
  filters: DocumentFilters;
  onApply(filters: DocumentFilters): void;
  onClose(): void;
}

export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(filters);
  const { category, type, archived, from, to } = draft;
  const set = (changes: Partial<DocumentFilters>): void => setDraft({ ...draft, ...changes });

  function apply(chosen: DocumentFilters): void {
    onApply(chosen);
    onClose();
  }

  return (
    <FilterFrame
      onClear={() => apply({ ...USUAL_FILTERS, category })}
      onApply={() => apply(draft)}
      onClose={onClose}
    >
      <Segments
        label={t('documents.filters.archive')}
        options={[
          { value: false, label: t('documents.filters.current') },
          { value: true, label: t('documents.filters.archived') },
          { value: null, label: t('common.all') },
        ]}
        value={archived}
        onChange={value => set({ archived: value })}
      />
      <Card>
        <SelectInput
          label={t('documents.type')}
          options={[
            { value: null, label: t('documents.filters.anyType') },
            ...typeOptions(t, category),
          ]}
          value={type}
          onChange={value => set({ type: value })}
        />
      </Card>
      <Section title={t('documents.filters.added')}>
        <Card>
          <DateRangeInputs from={from} to={to} onChange={set} />
        </Card>
      </Section>
    </FilterFrame>
  );
}
