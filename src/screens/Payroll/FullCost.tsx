import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Column, DetailRow, Text } from '../../components';
import { fullCostOf, type HrReport, periodMonthsOf } from '../../domain/hr/report';

/** The HR report's line for what the period's closed runs cost the employer. */
export function FullCost({ report }: { report: HrReport }): ReactElement {
  const { t } = useTranslation();
  const cost = fullCostOf(report);
  const months = periodMonthsOf(report).length;
  const closed = Object.keys(report.fullCosts).length;
  return (
    <Column gap="none">
      <DetailRow
        label={t('payroll.figures.cost')}
        value={cost === null ? null : <Amount value={cost} />}
      />
      <Text variant="caption" muted>
        {cost === null ? t('payroll.report.none') : t('payroll.report.note', { closed, months })}
      </Text>
    </Column>
  );
}
