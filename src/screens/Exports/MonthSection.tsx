import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Button, Card, DetailRow, Notice, Section, Text } from '../../components';
import { type Month, monthOf } from '../../domain/dates/months';
import type { MonthExport } from '../../domain/exports/calls';
import { dayRangeOf, periodAround } from '../../domain/reports/periods';
import { useCall } from '../../hooks/useCall';
import { useLastMonth } from '../../hooks/useLastMonth';
import { useStoredFile } from '../../hooks/useStoredFile';
import { PeriodStepper } from '../Reports/PeriodStepper';

export function MonthSection(): ReactElement {
  const { t } = useTranslation();
  const lastMonth = useLastMonth();
  const [period, setPeriod] = useState(periodAround(lastMonth, 'month'));
  const [prepared, setPrepared] = useState<Partial<Record<Month, MonthExport>>>({});
  const prepare = useCall('exports', 'month');
  const month = monthOf(dayRangeOf(period).from);
  const ready = prepared[month];

  return (
    <Section title={t('exports.month.title')}>
      <Card gap="md">
        <Text variant="detail" muted>
          {t('exports.month.contents')}
        </Text>
        <PeriodStepper period={period} onChange={setPeriod} />
        {ready ? (
          <ReadyMonth ready={ready} />
        ) : (
          <Button
            icon="folder-zip-outline"
            label={t('exports.month.prepare')}
            busy={prepare.busy}
            onPress={() => prepare.run({ month }, reply => setPrepared({ [month]: reply }))}
          />
        )}
      </Card>
    </Section>
  );
}

function ReadyMonth({ ready }: { ready: MonthExport }): ReactElement {
  const { t } = useTranslation();
  const stored = useStoredFile();
  const { file, sales, purchases, byHandCount } = ready;
  const figures = [
    ['sales', sales.netTotal],
    ['salesVat', sales.vatTotal],
    ['purchases', purchases.netTotal],
    ['purchasesVat', purchases.vatTotal],
  ] as const;
  return (
    <>
      {figures.map(([name, amount]) => (
        <DetailRow
          key={name}
          label={t(`exports.month.${name}`)}
          value={<Amount value={amount} />}
        />
      ))}
      {byHandCount > 0 && (
        <Notice tone="warning" message={t('exports.month.byHand', { count: byHandCount })} />
      )}
      <Button
        icon="share-variant"
        label={t('exports.share')}
        busy={stored.busy}
        onPress={() => stored.share(file)}
      />
    </>
  );
}
