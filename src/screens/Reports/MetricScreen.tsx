import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { entriesSource } from '../../api/reports';
import { HeaderButton, Loaded, PagedList, Screen, Section, Toolbar } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import type { Period } from '../../domain/reports/periods';
import { type MetricReport, reportOn } from '../../domain/reports/report';
import { useLiveList } from '../../hooks/useLiveList';
import type { ScreenProps } from '../../navigation/types';
import { AddToBooksButton } from '../Books/AddToBooksButton';
import { EntryCard } from './EntryCard';
import { MetricCard } from './MetricCard';
import { PeriodPicker } from './PeriodPicker';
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
        <PeriodPicker period={period} onChange={onPeriod} />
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
