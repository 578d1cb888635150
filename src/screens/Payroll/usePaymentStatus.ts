import { wagePaymentsSource } from '../../api/payroll';
import { useCompany } from '../../context/CompanyContext';
import { isPaid } from '../../domain/payroll/dues';
import type { PayrollRun } from '../../domain/payroll/run';
import { useLiveList } from '../../hooks/useLiveList';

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
