import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Button, Card, Column, EmptyState, LineChart, Text } from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import { formatMonth } from '../../../domain/dates/format';
import { type HrReport, periodFiguresOf } from '../../../domain/hr/report';
import { formatPeriod } from '../../../domain/reports/periods';
import { dotted } from '../../../domain/text/dotted';
import { useLanguage } from '../../../hooks/useLanguage';
import { usePrint } from '../../../hooks/usePrint';
import { FullCost } from '../../Payroll/FullCost';
import { chartsOf } from './charts';
import { reportPaper } from './reportPaper';
import { StatusBreakdown } from './StatusBreakdown';

export function ReportFigures({ report }: { report: HrReport }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const company = useCompany();
  const print = usePrint();
  const totals = periodFiguresOf(report);
  // Someone who starts later this month has a cost, but no status yet.
  const hasStatuses = Object.values(report.breakdown).some(count => count > 0);

  if (!hasStatuses && totals.days === 0) {
    return <EmptyState icon="chart-line" message={t('hr.report.empty')} />;
  }
  return (
    <>
      {chartsOf(report, language).map(({ figure, ...chart }) => (
        <Card key={figure}>
          <Column gap="none">
            <Text variant="label" muted>
              {dotted(
                t(`hr.report.${figure}`),
                figure === 'headcount'
                  ? formatMonth(totals.month, language)
                  : formatPeriod(report.period, language),
              )}
            </Text>
            {figure === 'salaryCost' ? (
              <Amount value={totals.salaryCost} size="large" />
            ) : (
              <Text variant="headline">{totals[figure]}</Text>
            )}
          </Column>
          <LineChart label={t(`hr.report.${figure}`)} {...chart} />
          {figure !== 'headcount' && (
            <Text variant="caption" muted>
              {t('hr.report.costNote')}
            </Text>
          )}
          {figure === 'salaryCost' && !report.status && <FullCost report={report} />}
        </Card>
      ))}
      {hasStatuses && <StatusBreakdown report={report} />}
      <Button
        variant="tonal"
        icon="file-pdf-box"
        label={t('hr.report.export')}
        busy={print.busy}
        onPress={() => print.run(() => reportPaper(t, language, company, report))}
      />
    </>
  );
}
