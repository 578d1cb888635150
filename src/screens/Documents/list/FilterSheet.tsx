import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DateInput,
  Row,
  Section,
  Segments,
  SelectInput,
  Sheet,
} from '../../../components';
import { type DocumentFilters, USUAL_FILTERS } from '../../../domain/documents/search';
import { typeOptions } from '../labels';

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
    <Sheet
      visible
      title={t('common.filters')}
      onClose={onClose}
      footer={
        <Row weights={[1, 1]}>
          <Button
            variant="tonal"
            label={t('common.clearFilters')}
            onPress={() => apply({ ...USUAL_FILTERS, category })}
          />
          <Button label={t('common.apply')} onPress={() => apply(draft)} />
        </Row>
      }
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
          <DateInput
            label={t('common.from')}
            value={from}
            max={to ?? undefined}
            onChange={day => set({ from: day })}
            onClear={() => set({ from: null })}
          />
          <DateInput
            label={t('common.to')}
            value={to}
            min={from ?? undefined}
            onChange={day => set({ to: day })}
            onClear={() => set({ to: null })}
          />
        </Card>
      </Section>
    </Sheet>
  );
}
