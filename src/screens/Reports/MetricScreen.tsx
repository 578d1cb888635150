import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { entriesSource } from '../../api/reports';
import {
  HeaderButton,
  Loaded,
  PagedList,
  Screen,
  Section,
  Segments,
  Toolbar,
} from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { monthOf } from '../../domain/dates/months';
import { lastDaySoFar, type Period, periodAround } from '../../domain/reports/periods';
import { type MetricReport, reportOn } from '../../domain/reports/report';
import { useLiveList } from '../../hooks/useLiveList';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';
import { AddToBooksButton } from '../Books/AddToBooksButton';
import { EntryCard } from './EntryCard';
import { MetricCard } from './MetricCard';
import { periodOptions } from './periodOptions';
import { PeriodStepper } from './PeriodStepper';
import { useReportPdf } from './useReportPdf';
import { useTotals } from './useTotals';

export function MetricScreen({ navigation, route }: ScreenProps<'Metric'>): ReactElement {
  const { t } = useTranslation();
  const { metric, period } = route.params;
  return (
    <Loaded live={useTotals()} screenTitle={t(`reports.figures.${metric}`)}>
      {totals => (
        <MetricDetail
          report={reportOn(metric, totals, period)}
          onPeriod={chosen => navigation.setParams({ period: chosen })}
        />
      )}
    </Loaded>
  );
}

interface MetricDetailProps {
  report: MetricReport;
  onPeriod(period: Period): void;
}

function MetricDetail({ report, onPeriod }: MetricDetailProps): ReactElement {
  const { t } = useTranslation();
  const company = useCompany();
  const pdf = useReportPdf();
  const { metric, figure, period } = report;
  const entries = useLiveList(entriesSource(company.id, metric, period));
  const latestMonth = monthOf(lastDaySoFar(period, useToday()));

  return (
    <Screen
      title={t(`reports.figures.${figure}`)}
      subtitle={company.name}
      scroll={false}
      actions={
        <HeaderButton
          icon="file-pdf-box"
          label={t('reports.exportPdf')}
          disabled={pdf.busy}
          onPress={() => pdf.run({ reports: [report], compare: true })}
        />
      }
    >
      <Toolbar>
        <Segments
          label={t('reports.period')}
          options={periodOptions(t)}
          value={period.kind}
          onChange={kind => onPeriod(periodAround(latestMonth, kind))}
        />
        <PeriodStepper period={period} onChange={onPeriod} />
      </Toolbar>
      <PagedList
        list={entries}
        header={
          <>
            <MetricCard report={report} compare />
            <Section title={t('reports.entries')} />
          </>
        }
        renderItem={entry => <EntryCard entry={entry} figure={figure} />}
        empty={{ icon: 'book-open-outline', message: t('reports.noEntries') }}
      />
      <AddToBooksButton />
    </Screen>
  );
}
