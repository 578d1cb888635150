import { useTranslation } from 'react-i18next';
import { valueOf } from '../../domain/reports/metrics';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { AttentionItem } from './AttentionItem';
import type { FiguresProps } from './DashboardFigures';
import { METRIC_LOOKS } from './looks';

const NEVER_NEGATIVE = ['cash', 'stock'] as const;

export function useBalancesAttention({ totals, period }: FiguresProps): AttentionItem[] {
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
