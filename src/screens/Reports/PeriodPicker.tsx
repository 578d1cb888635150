import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '../../components';
import { monthOf } from '../../domain/dates/months';
import { lastDaySoFar, periodAround } from '../../domain/reports/periods';
import { useToday } from '../../hooks/useToday';
import { periodOptions } from './periodOptions';
import { PeriodStepper, type PeriodStepperProps } from './PeriodStepper';

/** Chooses a period's length as well as its place. A new length keeps the latest month in view. */
export function PeriodPicker({ period, onChange }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  const latestMonth = monthOf(lastDaySoFar(period, useToday()));
  return (
    <>
      <Segments
        label={t('reports.period')}
        options={periodOptions(t)}
        value={period.kind}
        onChange={kind => onChange(periodAround(latestMonth, kind))}
      />
      <PeriodStepper period={period} onChange={onChange} />
    </>
  );
}
