import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { runsSource } from '../../api/payroll';
import { ActionRow, Card, ListCard, PagedList } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { formatMonth } from '../../domain/dates/format';
import { type PayrollRun, totalsOf } from '../../domain/payroll/run';
import { dotted } from '../../domain/text/dotted';
import { useLanguage } from '../../hooks/useLanguage';
import { useLastMonth } from '../../hooks/useLastMonth';
import { useLiveList } from '../../hooks/useLiveList';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRunBadge } from './useRunBadge';

export function RunList(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const runs = useLiveList(runsSource(useCompany().id));
  const lastMonth = useLastMonth();
  const isDue = runs.status === 'ready' && runs.items.every(({ month }) => month < lastMonth);
  return (
    <PagedList
      list={runs}
      header={
        isDue && (
          <Card divided>
            <ActionRow
              icon="account-cash-outline"
              title={t('payroll.list.start')}
              subtitle={formatMonth(lastMonth, language)}
              onPress={() => navigation.navigate('Payroll', { id: lastMonth })}
            />
          </Card>
        )
      }
      renderItem={run => <RunCard run={run} />}
      empty={{
        icon: 'account-cash-outline',
        title: t('payroll.list.emptyTitle'),
        message: t('payroll.list.empty'),
      }}
    />
  );
}

function RunCard({ run }: { run: PayrollRun }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListCard
      title={formatMonth(run.month, useLanguage())}
      subtitle={dotted(
        t('payroll.employees', { count: run.tally.headcount }),
        t('payroll.list.fullCost'),
      )}
      amount={totalsOf(run).cost}
      badge={useRunBadge(run)}
      onPress={() => navigation.navigate('Payroll', { id: run.month })}
    />
  );
}
