import { useTranslation } from 'react-i18next';
import type { BadgeProps } from '../../components';
import type { PayrollRun } from '../../domain/payroll/run';
import { usePaymentStatus } from './usePaymentStatus';

const TONES = {
  calculating: 'warning',
  open: 'info',
  closed: 'neutral',
  toPay: 'warning',
  paid: 'positive',
} as const;

export function useRunBadge(run: PayrollRun): BadgeProps {
  const { t } = useTranslation();
  const status = usePaymentStatus(run) ?? run.status;
  return { label: t(`payroll.status.${status}`), tone: TONES[status] };
}
