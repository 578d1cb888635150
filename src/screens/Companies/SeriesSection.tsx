import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { seriesSource } from '../../api/companies';
import { ActionRow, Badge, Card, Loaded, Section } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { formatNextNumber, isUsed, type Series, SERIES_KINDS } from '../../domain/companies/series';
import { onceReady } from '../../hooks/liveState';
import { useLiveList } from '../../hooks/useLiveList';
import { SeriesSheet } from './SeriesSheet';

const LOOKS = {
  fiscal: { icon: 'receipt-text-outline', tone: 'info' },
  proforma: { icon: 'file-document-outline', tone: 'special' },
  cashReceipt: { icon: 'cash', tone: 'positive' },
} as const;

export function SeriesSection(): ReactElement {
  const { t } = useTranslation();
  const list = useLiveList(seriesSource(useCompany().id));
  const [sheet, setSheet] = useState<{ series: Series | null } | null>(null);
  const byKind = SERIES_KINDS.flatMap(kind => list.items.filter(series => series.kind === kind));
  return (
    <Section
      title={t('companies.series.title')}
      action={{ label: t('companies.series.add'), onPress: () => setSheet({ series: null }) }}
    >
      <Loaded live={onceReady(list, byKind)}>
        {all => (
          <Card divided>
            {all.map(series => (
              <SeriesRow key={series.id} series={series} onEdit={() => setSheet({ series })} />
            ))}
          </Card>
        )}
      </Loaded>
      {sheet && <SeriesSheet series={sheet.series} onClose={() => setSheet(null)} />}
    </Section>
  );
}

function SeriesRow({ series, onEdit }: { series: Series; onEdit(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionRow
      {...LOOKS[series.kind]}
      title={t(`companies.series.kinds.${series.kind}`)}
      subtitle={t('companies.series.next', { number: formatNextNumber(series) })}
      {...(isUsed(series)
        ? { trailing: <Badge icon="lock-outline" label={t('companies.series.inUse')} /> }
        : { onPress: onEdit })}
    />
  );
}
