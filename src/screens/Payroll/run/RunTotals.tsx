import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Badge, Card, Column, Divider, Row, Stat, Text } from '../../../components';
import { totalDue } from '../../../domain/payroll/dues';
import { type PayrollRun, totalsOf } from '../../../domain/payroll/run';
import { useRunBadge } from '../useRunBadge';

export function RunTotals({ run }: { run: PayrollRun }): ReactElement {
  const { t } = useTranslation();
  const { cost, gross, net, mealTickets } = totalsOf(run);
  return (
    <Card>
      <Row justify="between" align="start">
        <Column gap="none" flex={1}>
          <Text variant="label" muted>
            {t('payroll.figures.cost')}
          </Text>
          <Amount value={cost} size="large" />
        </Column>
        <Badge {...useRunBadge(run)} />
      </Row>
      <Divider />
      <Row>
        <Stat label={t('payroll.figures.gross')} amount={gross} />
        <Stat label={t('payroll.run.netPay')} amount={net} />
      </Row>
      <Row>
        <Stat label={t('payroll.run.taxes')} amount={totalDue(run, 'wageTaxesPaid')} />
        {mealTickets > 0 && <Stat label={t('payroll.figures.mealTickets')} amount={mealTickets} />}
      </Row>
    </Card>
  );
}
