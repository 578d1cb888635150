import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Card, Row, Stat } from '../../components';
import { monthOf } from '../../domain/dates/months';
import { allOverdue, collectedIn } from '../../domain/receipts/collection';
import { periodAround } from '../../domain/reports/periods';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCollectionTotals } from './useCollectionTotals';

export function ReceiptsSummary(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const totals = useCollectionTotals().value;
  return (
    <Card divided>
      {totals && (
        <Row padding="md">
          <Stat
            icon="cash-check"
            tone="positive"
            label={t('receipts.thisMonth')}
            amount={collectedIn(totals, periodAround(monthOf(today), 'month')).total}
          />
          <Stat
            icon="clock-alert-outline"
            tone="negative"
            label={t('receipts.overdue')}
            amount={allOverdue(totals, today).amount}
          />
        </Row>
      )}
      <ActionRow
        icon="chart-bar"
        title={t('receipts.report.title')}
        subtitle={t('receipts.report.hint')}
        onPress={() => navigation.navigate('ReceiptsReport')}
      />
      <ActionRow
        icon="bank-outline"
        title={t('statements.title')}
        subtitle={t('statements.about')}
        onPress={() => navigation.navigate('Statements')}
      />
    </Card>
  );
}
