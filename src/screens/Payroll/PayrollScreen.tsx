import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '../../components';
import { formatMonth } from '../../domain/dates/format';
import { useLanguage } from '../../hooks/useLanguage';
import type { ScreenProps } from '../../navigation/types';
import { ObstacleNotice } from './run/ObstacleNotice';
import { PayslipList } from './run/PayslipList';
import { RunActions } from './run/RunActions';
import { RunChanges } from './run/RunChanges';
import { RunTotals } from './run/RunTotals';
import { useRun } from './run/useRun';

export function PayrollScreen({ route }: ScreenProps<'Payroll'>): ReactElement {
  const month = route.params.id;
  const { t } = useTranslation();
  const { live, obstacle, calculation } = useRun(month);
  const notice = obstacle && (
    <ObstacleNotice month={month} obstacle={obstacle} calculation={calculation} />
  );

  return (
    <Screen
      title={t('payroll.title')}
      subtitle={formatMonth(month, useLanguage())}
      scroll={!live.value}
      footer={live.value && !obstacle && <RunActions run={live.value} calculation={calculation} />}
    >
      <Loaded live={live} missing={notice}>
        {run => (
          <PayslipList run={run}>
            {notice}
            <RunTotals run={run} />
            <RunChanges run={run} />
          </PayslipList>
        )}
      </Loaded>
    </Screen>
  );
}
