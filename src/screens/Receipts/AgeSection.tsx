import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Card, DetailRow, Divider, Section } from '../../components';
import {
  allOpen,
  allOverdue,
  type CollectionTotals,
  openByAge,
} from '../../domain/receipts/collection';
import { dotted } from '../../domain/text/dotted';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ShareBar } from './ShareBar';

export function AgeSection({ totals }: { totals: CollectionTotals }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const open = allOpen(totals).amount;
  const overdue = allOverdue(totals, today).amount;
  const showOverdue = {
    label: t('receipts.report.showOverdue'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Invoicing', params: { show: 'overdue' } }),
  };

  return (
    <Section title={t('receipts.report.toCollect')} action={overdue > 0 ? showOverdue : undefined}>
      <Card>
        <DetailRow label={t('common.total')} value={<Amount size="small" value={open} />} />
        <DetailRow
          strong
          label={t('receipts.overdue')}
          value={
            <Amount size="large" value={overdue} tone={overdue > 0 ? 'negative' : undefined} />
          }
        />
        <Divider />
        {openByAge(totals, today).map(({ age, amount, count }) => (
          <ShareBar
            key={age}
            label={dotted(
              t(`receipts.report.ages.${age}`),
              count > 0 && t('receipts.report.invoices', { count }),
            )}
            amount={amount}
            whole={open}
            tone={age === 'notDue' ? 'info' : 'negative'}
          />
        ))}
      </Card>
    </Section>
  );
}
