import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, DetailRow, ProgressBar, Section } from '../../../components';
import { formatDay } from '../../../domain/dates/format';
import { EMPLOYEE_STATUSES } from '../../../domain/hr/employee';
import type { HrReport } from '../../../domain/hr/report';
import { sumOf } from '../../../domain/money/bani';
import { STATUS_LOOKS } from '../looks';

export function StatusBreakdown({ report }: { report: HrReport }): ReactElement {
  const { t } = useTranslation();
  const { breakdown, asOf } = report;
  const everyone = sumOf(EMPLOYEE_STATUSES, status => breakdown[status]);
  return (
    <Section title={t('hr.report.breakdown')} note={t('hr.report.asOf', { date: formatDay(asOf) })}>
      <Card gap="md">
        {EMPLOYEE_STATUSES.map(status => (
          <Column key={status} gap="xs">
            <DetailRow label={t(`hr.status.${status}`)} value={breakdown[status]} />
            <ProgressBar
              label={t(`hr.status.${status}`)}
              tone={STATUS_LOOKS[status].tone}
              fraction={breakdown[status] / everyone}
            />
          </Column>
        ))}
      </Card>
    </Section>
  );
}
