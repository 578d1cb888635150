import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Card, Section } from '../../components';
import { usePurchasesAttention } from '../Books/usePurchasesAttention';
import { useDocumentsAttention } from '../Documents/useDocumentsAttention';
import { useEfacturaAttention } from '../Efactura/useEfacturaAttention';
import { useAttendanceAttention } from '../Hr/useAttendanceAttention';
import { useInvoicesAttention } from '../Invoices/useInvoicesAttention';
import { usePayrollAttention } from '../Payroll/usePayrollAttention';
import { useStatementsAttention } from '../Statements/useStatementsAttention';
import type { FiguresProps } from './DashboardFigures';
import { useBalancesAttention } from './useBalancesAttention';

export function NeedsAttention(figures: FiguresProps): ReactElement | null {
  const { t } = useTranslation();
  const items = [
    ...useInvoicesAttention(),
    ...useEfacturaAttention(),
    ...usePurchasesAttention(),
    ...useDocumentsAttention(),
    ...useStatementsAttention(),
    ...useAttendanceAttention(),
    ...usePayrollAttention(),
    ...useBalancesAttention(figures),
  ];
  if (items.length === 0) {
    return null;
  }
  return (
    <Section title={t('reports.attention')}>
      <Card divided>
        {items.map(({ id, ...row }) => (
          <ActionRow key={id} {...row} />
        ))}
      </Card>
    </Section>
  );
}
