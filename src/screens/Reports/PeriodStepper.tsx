import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stepper } from '../../components';
import { addPeriods, formatPeriod, isOver, type Period } from '../../domain/reports/periods';
import { useLanguage } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useToday';

export interface PeriodStepperProps {
  period: Period;
  onChange(period: Period): void;
}

export function PeriodStepper({ period, onChange }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  const isPast = isOver(period, useToday());
  return (
    <Stepper
      title={formatPeriod(period, useLanguage())}
      subtitle={isPast ? undefined : t('reports.running')}
      hasNext={isPast}
      onPrevious={() => onChange(addPeriods(period, -1))}
      onNext={() => onChange(addPeriods(period, 1))}
    />
  );
}
