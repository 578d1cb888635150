import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Action, Notice } from '../../../components';
import { useIsAccountant } from '../../../context/CompanyContext';
import type { Month } from '../../../domain/dates/months';
import type { Obstacle } from '../../../domain/payroll/run';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useOpenRecord } from '../../../navigation/useOpenRecord';
import type { Calculation } from './useRun';

interface ObstacleNoticeProps {
  month: Month;
  obstacle: Obstacle;
  calculation: Calculation;
}

export function ObstacleNotice({
  month,
  obstacle,
  calculation,
}: ObstacleNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openRecord = useOpenRecord();
  const isAccountant = useIsAccountant();
  if (calculation.busy) {
    return <Notice message={t('payroll.run.calculating')} />;
  }
  const review = {
    label: t('payroll.law.review'),
    onPress: () => navigation.navigate('PayrollLaw', { month }),
  };
  const remedies: Partial<Record<Obstacle, Action>> = {
    attendanceOpen: {
      label: t('payroll.run.toAttendance'),
      onPress: () => openRecord({ type: 'attendance', id: month }),
    },
    lawUnconfirmed: isAccountant ? review : undefined,
    unfinished: { label: t('payroll.run.recalculate'), onPress: calculation.start },
  };
  return (
    <Notice tone="warning" message={t(`errors.payroll.${obstacle}`)} action={remedies[obstacle]} />
  );
}
