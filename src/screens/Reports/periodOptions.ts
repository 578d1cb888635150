import type { TFunction } from 'i18next';
import type { Option } from '../../components';
import { PERIOD_KINDS, type PeriodKind } from '../../domain/reports/periods';

export function periodOptions(t: TFunction): Option<PeriodKind>[] {
  return PERIOD_KINDS.map(value => ({ value, label: t(`reports.periods.${value}`) }));
}
