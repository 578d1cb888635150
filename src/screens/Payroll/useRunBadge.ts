import { useTranslation } from 'react-i18next';
import { wagePaymentsSource } from '../../api/payroll';
import type { BadgeProps } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { isPaid } from '../../domain/payroll/dues';
import type { PayrollRun } from '../../domain/payroll/run';
import { useLiveList } from '../../hooks/useLiveList';

const TONES = {
  calculating: 'warning',
  open: 'info',
  closed: 'neutral',
  toPay: 'warning',
  paid: 'positive',
} as const;

/** Null until the run is closed and its payments are known. */
export function usePaymentStatus(run: PayrollRun | null): 'paid' | 'toPay' | null {
  const { id } = useCompany();
  const closed = run?.status === 'closed' ? run : null;
  const payments = useLiveList(closed && wagePaymentsSource(id, closed.month));
  if (!closed || payments.status !== 'ready') {
    return null;
  }
  return isPaid(closed, payments.items) ? 'paid' : 'toPay';
}

export function useRunBadge(run: PayrollRun): BadgeProps {
  const { t } = useTranslation();
  const status = usePaymentStatus(run) ?? run.status;
  return { label: t(`payroll.status.${status}`), tone: TONES[status] };
}
