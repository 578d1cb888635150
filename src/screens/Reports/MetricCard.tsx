import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Amount,
  Badge,
  Card,
  Column,
  Icon,
  IconTile,
  LineChart,
  Row,
  Text,
} from '../../components';
import { formatDay } from '../../domain/dates/format';
import { formatLei } from '../../domain/money/bani';
import { isFlow } from '../../domain/reports/metrics';
import { formatPeriod, lastDaySoFar } from '../../domain/reports/periods';
import { chartPointsOf, formatChange, type MetricReport } from '../../domain/reports/report';
import { dotted } from '../../domain/text/dotted';
import { useLanguage } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useToday';
import { METRIC_LOOKS, toneOf } from './looks';

interface MetricCardProps {
  report: MetricReport;
  compare: boolean;
  onPress?(): void;
}

export function MetricCard({ report, compare, onPress }: MetricCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { metric, figure, period, value } = report;
  const name = t(`reports.figures.${figure}`);
  const date = formatDay(lastDaySoFar(period, useToday()));
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile {...METRIC_LOOKS[metric]} size="medium" />
        <Column flex={1} gap="none">
          <Text variant="caption" muted>
            {dotted(name, !isFlow(figure) && t('reports.balanceOn', { date }))}
          </Text>
          <Amount value={value} size="large" tone={toneOf(metric, value)} />
        </Column>
        {onPress && <Icon name="chevron-right" size={22} />}
      </Row>
      {compare && <Comparison report={report} />}
      <LineChart label={name} points={chartPointsOf(report, language)} unit="money" />
    </Card>
  );
}

function Comparison({ report }: { report: MetricReport }): ReactElement {
  const { t } = useTranslation();
  const { change, previous } = report;
  const period = formatPeriod(previous.period, useLanguage());
  return (
    <Row wrap>
      {change === 0 ? (
        <Badge label={t('reports.unchanged')} />
      ) : (
        <Badge label={formatChange(report)} icon={change > 0 ? 'trending-up' : 'trending-down'} />
      )}
      <Text variant="caption" muted>
        {t('reports.against', { period, amount: formatLei(previous.value) })}
      </Text>
    </Row>
  );
}
