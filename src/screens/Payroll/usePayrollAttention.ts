import { useTranslation } from 'react-i18next';
import { runSource } from '../../api/payroll';
import { useCompany } from '../../context/CompanyContext';
import { formatDay } from '../../domain/dates/format';
import { taxDayOf } from '../../domain/payroll/dues';
import { useLastMonth } from '../../hooks/useLastMonth';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { AttentionItem } from '../Reports/AttentionItem';
import { usePaymentStatus } from './usePaymentStatus';

/** The dashboard's row, for as long as last month's run is closed and not paid in full. */
export function usePayrollAttention(): AttentionItem[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const month = useLastMonth();
  const run = useLiveRecord(runSource(useCompany().id, month)).value;
  if (usePaymentStatus(run) !== 'toPay') {
    return [];
  }
  return [
    {
      id: `payroll-${month}`,
      icon: 'account-cash-outline',
      tone: 'warning',
      title: t('payroll.payments.reminder'),
      subtitle: t('payroll.payments.taxesDueBy', { date: formatDay(taxDayOf(month)) }),
      onPress: () => navigation.navigate('PayrollPayments', { month }),
    },
  ];
}
