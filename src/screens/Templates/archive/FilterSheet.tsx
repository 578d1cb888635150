import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, DateRangeInputs, PressableInput, Sheet } from '../../../components';
import type { ArchiveFilter } from '../../../domain/templates/archive';
import { EmployeePicker } from '../../Hr/EmployeePicker';

interface FilterSheetProps {
  filter: ArchiveFilter;
  onChange(filter: ArchiveFilter): void;
  onClose(): void;
}

export function FilterSheet({ filter, onChange, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const set = (part: Partial<ArchiveFilter>): void => onChange({ ...filter, ...part });

  return (
    <Sheet
      visible
      title={t('common.filters')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Card>
        <PressableInput
          label={t('templates.archive.employee')}
          placeholder={t('templates.archive.anyone')}
          value={filter.employee?.name}
          onPress={() => setPicking(true)}
          onClear={() => set({ employee: null })}
        />
        <DateRangeInputs from={filter.from} to={filter.to} onChange={set} />
      </Card>
      <EmployeePicker
        visible={isPicking}
        onPick={({ id, name }) => set({ employee: { id, name } })}
        onClose={() => setPicking(false)}
      />
    </Sheet>
  );
}
