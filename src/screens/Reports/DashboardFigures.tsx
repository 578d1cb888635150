import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Amount,
  Column,
  Divider,
  HeroCard,
  Icon,
  Row,
  Stat,
  type StatProps,
  StatTile,
  Text,
  Touchable,
} from '../../components';
import type { MonthlyTotals } from '../../domain/ledger/totals';
import { figureFor, type Metric, valueOf } from '../../domain/reports/metrics';
import { formatPeriod, type Period } from '../../domain/reports/periods';
import { dotted } from '../../domain/text/dotted';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { radii, TOUCH_TARGET } from '../../theme';
import { METRIC_LOOKS, toneOf } from './looks';

const UNDER_PROFIT: Metric[] = ['income', 'expenses'];
const TILE_ROWS: Metric[][] = [
  ['receivables', 'funds'],
  ['cash', 'bank'],
  ['vat', 'stock'],
];

export interface FiguresProps {
  totals: MonthlyTotals;
  period: Period;
}

export function DashboardFigures({ totals, period }: FiguresProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const profit = valueOf('profit', totals, period);
  const open = (metric: Metric): void => navigation.navigate('Metric', { metric, period });

  function statOf(metric: Metric): StatProps {
    const figure = figureFor(metric, totals, period);
    return {
      ...METRIC_LOOKS[metric],
      label: t(`reports.figures.${figure}`),
      amount: valueOf(figure, totals, period),
    };
  }

  return (
    <>
      <HeroCard>
        <Touchable onPress={() => open('profit')}>
          <Row justify="between">
            <Text variant="label" muted>
              {dotted(t('reports.figures.profit'), formatPeriod(period, language))}
            </Text>
            <Icon name="chevron-right" size={22} />
          </Row>
          <Amount value={profit} size="hero" fitTo={12} tone={toneOf('profit', profit)} />
        </Touchable>
        <Divider />
        <Row>
          {UNDER_PROFIT.map(metric => (
            <Touchable key={metric} onPress={() => open(metric)} style={styles.flow}>
              <Stat {...statOf(metric)} />
            </Touchable>
          ))}
        </Row>
      </HeroCard>
      <Column>
        {TILE_ROWS.map(row => (
          <Row key={row[0]}>
            {row.map(metric => (
              <StatTile key={metric} {...statOf(metric)} onPress={() => open(metric)} />
            ))}
          </Row>
        ))}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  flow: { flex: 1, flexDirection: 'row', minHeight: TOUCH_TARGET, borderRadius: radii.sm },
});
