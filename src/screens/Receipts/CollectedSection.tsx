import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Card, DetailRow, Divider, Section } from '../../components';
import { monthOf } from '../../domain/dates/months';
import { collectedIn, type CollectionTotals } from '../../domain/receipts/collection';
import { METHODS } from '../../domain/receipts/receipt';
import { addPeriods, formatPeriod, periodAround } from '../../domain/reports/periods';
import { useLanguage } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useToday';
import { PeriodPicker } from '../Reports/PeriodPicker';
import { ShareBar } from './ShareBar';

const PERIODS_BACK = [0, 1, 2, 3];

export function CollectedSection({ totals }: { totals: CollectionTotals }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const language = useLanguage();
  const [period, setPeriod] = useState(periodAround(monthOf(today), 'month'));
  const collected = collectedIn(totals, period);
  const bars = PERIODS_BACK.map(count => addPeriods(period, -count)).map(earlier => ({
    label: formatPeriod(earlier, language),
    amount: collectedIn(totals, earlier).total,
  }));
  const highest = Math.max(...bars.map(({ amount }) => amount));

  return (
    <Section title={t('invoices.paid')}>
      <PeriodPicker period={period} onChange={setPeriod} />
      <Card>
        {METHODS.map(method => (
          <DetailRow
            key={method}
            label={t(`receipts.methods.${method}`)}
            value={<Amount size="small" value={collected[method]} />}
          />
        ))}
        <DetailRow
          strong
          label={t('common.total')}
          value={<Amount size="large" value={collected.total} />}
        />
        <Divider />
        {bars.map(bar => (
          <ShareBar key={bar.label} {...bar} whole={highest} />
        ))}
      </Card>
    </Section>
  );
}
