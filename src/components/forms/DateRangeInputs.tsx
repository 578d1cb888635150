import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '../../domain/dates/days';
import { DateInput } from './DateInput';

interface DateRange {
  from: Day | null;
  to: Day | null;
}

interface DateRangeInputsProps extends DateRange {
  onChange(changed: Partial<DateRange>): void;
}

/** A filter's first and last day, either of which can be left open. */
export function DateRangeInputs({ from, to, onChange }: DateRangeInputsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <DateInput
        label={t('common.from')}
        value={from}
        max={to ?? undefined}
        onChange={day => onChange({ from: day })}
        onClear={() => onChange({ from: null })}
      />
      <DateInput
        label={t('common.to')}
        value={to}
        min={from ?? undefined}
        onChange={day => onChange({ to: day })}
        onClear={() => onChange({ to: null })}
      />
    </>
  );
}
