import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { payslipsSource } from '../../../api/payroll';
import { Chips, PagedList, Section } from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import type { PayrollRun } from '../../../domain/payroll/run';
import { useLiveList } from '../../../hooks/useLiveList';
import { PayslipCard } from './PayslipCard';

interface PayslipListProps {
  run: PayrollRun;
  /** Scrolls above the payslips. */
  children: ReactNode;
}

export function PayslipList({ run, children }: PayslipListProps): ReactElement {
  const { t } = useTranslation();
  const { headcount, withGaps } = run.tally;
  const [wantsGaps, setWantsGaps] = useState(false);
  const payslips = useLiveList(
    payslipsSource(useCompany().id, run.month, wantsGaps && withGaps > 0),
  );
  return (
    <PagedList
      list={payslips}
      header={
        <>
          {children}
          <Section
            title={t('payroll.run.payslips')}
            note={t('payroll.employees', { count: headcount })}
          />
          {withGaps > 0 && (
            <Chips
              wrap
              options={[
                { value: false, label: t('hr.everyone') },
                { value: true, label: t('payroll.run.withGaps', { number: withGaps }) },
              ]}
              value={wantsGaps}
              onChange={setWantsGaps}
            />
          )}
        </>
      }
      renderItem={payslip => <PayslipCard payslip={payslip} hasLastMonth={run.previous !== null} />}
      empty={{ icon: 'account-cash-outline', message: t('payroll.run.notCalculated') }}
    />
  );
}
