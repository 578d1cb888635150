import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { layoutSource } from '../../api/reports';
import { Button, Loaded, Page, Row, Screen, Toolbar } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { monthOf } from '../../domain/dates/months';
import type { MonthlyTotals } from '../../domain/ledger/totals';
import { DEFAULT_LAYOUT, type ReportLayout } from '../../domain/reports/layout';
import { lastDaySoFar, periodAround } from '../../domain/reports/periods';
import { reportOn } from '../../domain/reports/report';
import { onceReady } from '../../hooks/liveState';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { LayoutSheet } from './LayoutSheet';
import { MetricCard } from './MetricCard';
import { PeriodStepper } from './PeriodStepper';
import { useReportPdf } from './useReportPdf';
import { useTotals } from './useTotals';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const liveTotals = useTotals();
  const saved = useLiveRecord(layoutSource(useCompany().id));
  const liveLayout = onceReady(saved, saved.value ?? DEFAULT_LAYOUT);
  return (
    <Loaded live={liveTotals} screenTitle={t('reports.title')}>
      {totals => (
        <Loaded live={liveLayout} screenTitle={t('reports.title')}>
          {layout => <Report totals={totals} layout={layout} />}
        </Loaded>
      )}
    </Loaded>
  );
}

function Report({ totals, layout }: { totals: MonthlyTotals; layout: ReportLayout }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const pdf = useReportPdf();
  const [month, setMonth] = useState(monthOf(today));
  const [isCustomising, setCustomising] = useState(false);
  const { metrics, compare } = layout;
  const period = periodAround(month, layout.period);
  const reports = metrics.map(metric => reportOn(metric, totals, period));

  return (
    <Screen
      title={t('reports.title')}
      subtitle={useCompany().name}
      scroll={false}
      footer={
        <Row weights={[1, 1]}>
          <Button
            variant="tonal"
            label={t('reports.customise')}
            onPress={() => setCustomising(true)}
          />
          <Button
            label={t('reports.exportPdf')}
            busy={pdf.busy}
            onPress={() => pdf.run({ reports, compare })}
          />
        </Row>
      }
    >
      <Toolbar>
        <PeriodStepper
          period={period}
          onChange={chosen => setMonth(monthOf(lastDaySoFar(chosen, today)))}
        />
      </Toolbar>
      <Page>
        {reports.map(report => (
          <MetricCard
            key={report.metric}
            report={report}
            compare={compare}
            onPress={() => navigation.navigate('Metric', { metric: report.metric, period })}
          />
        ))}
      </Page>
      {isCustomising && <LayoutSheet layout={layout} onClose={() => setCustomising(false)} />}
    </Screen>
  );
}
