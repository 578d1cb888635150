import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Card, Section } from '../../components';
import { valueOf } from '../../domain/reports/metrics';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePurchasesAttention } from '../Books/usePurchasesAttention';
import { useDocumentsToConfirm } from '../Documents/useDocumentsToConfirm';
import { useEfacturaAttention } from '../Efactura/useEfacturaAttention';
import { useAttendanceAttention } from '../Hr/useAttendanceAttention';
import { useInvoicesAttention } from '../Invoices/useInvoicesAttention';
import { usePayrollAttention } from '../Payroll/usePayrollAttention';
import { useStatementsAttention } from '../Statements/useStatementsAttention';
import type { AttentionItem } from './AttentionItem';
import type { FiguresProps } from './DashboardFigures';
import { METRIC_LOOKS } from './metricLook';

const NEVER_NEGATIVE = ['cash', 'stock'] as const;

function useBalancesAttention({ totals, period }: FiguresProps): AttentionItem[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return NEVER_NEGATIVE.filter(metric => valueOf(metric, totals, period) < 0).map(metric => ({
    id: metric,
    icon: METRIC_LOOKS[metric].icon,
    tone: 'warning',
    title: t(`reports.belowZero.${metric}`),
    subtitle: t('reports.belowZero.hint'),
    onPress: () => navigation.navigate('Metric', { metric, period }),
  }));
}

export function NeedsAttention(figures: FiguresProps): ReactElement | null {
  const { t } = useTranslation();
  const items = [
    ...useInvoicesAttention(),
    ...useEfacturaAttention(),
    ...usePurchasesAttention(),
    ...useDocumentsToConfirm(),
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
