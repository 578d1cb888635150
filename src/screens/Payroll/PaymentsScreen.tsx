import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { runSource, wagePaymentsSource } from '../../api/payroll';
import { Loaded, Notice, Screen } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { formatMonth } from '../../domain/dates/format';
import { formatLei } from '../../domain/money/bani';
import { PAYMENT_KINDS } from '../../domain/payroll/dues';
import type { PayrollRun } from '../../domain/payroll/run';
import { onceReady } from '../../hooks/liveState';
import { useLanguage } from '../../hooks/useLanguage';
import { useLiveList } from '../../hooks/useLiveList';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import type { ScreenProps } from '../../navigation/types';
import { DuesSection } from './payments/DuesSection';
import { PapersSection } from './payments/PapersSection';

export function PaymentsScreen({ route }: ScreenProps<'PayrollPayments'>): ReactElement {
  const { month } = route.params;
  const { t } = useTranslation();
  const live = useLiveRecord(runSource(useCompany().id, month));
  return (
    <Screen title={t('payroll.payments.title')} subtitle={formatMonth(month, useLanguage())}>
      <Loaded live={live}>
        {run => (
          <>
            <Dues run={run} />
            <PapersSection run={run} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Dues({ run }: { run: PayrollRun }): ReactElement {
  const { t } = useTranslation();
  const list = useLiveList(wagePaymentsSource(useCompany().id, run.month));
  const { fundSickPay, mealTickets } = run.tally.figures;
  return (
    <Loaded live={onceReady(list, list.items)}>
      {payments => (
        <>
          {PAYMENT_KINDS.map(kind => (
            <DuesSection key={kind} run={run} kind={kind} payments={payments} />
          ))}
          {fundSickPay > 0 && (
            <Notice message={t('payroll.payments.fromFund', { amount: formatLei(fundSickPay) })} />
          )}
          {mealTickets > 0 && <Notice message={t('payroll.payments.ticketsNote')} />}
        </>
      )}
    </Loaded>
  );
}
