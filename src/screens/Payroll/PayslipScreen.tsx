import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { payslipSource, runSource } from '../../api/payroll';
import { Button, Loaded, Notice, Screen } from '../../components';
import { useCompany, useIsAccountant } from '../../context/CompanyContext';
import { formatMonth } from '../../domain/dates/format';
import type { Payslip } from '../../domain/payroll/payslip';
import type { PayrollRun } from '../../domain/payroll/run';
import { dotted } from '../../domain/text/dotted';
import { useArchivePaper } from '../../hooks/useArchivePaper';
import { useLanguage } from '../../hooks/useLanguage';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { payslipPaper } from './papers';
import { PayslipSteps } from './PayslipSteps';
import { PayslipSummary } from './PayslipSummary';

export function PayslipScreen({ route }: ScreenProps<'Payslip'>): ReactElement {
  const { month, employeeId } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const { id } = useCompany();
  const live = useLiveRecord(payslipSource(id, month, employeeId));
  const run = useLiveRecord(runSource(id, month)).value;
  const hasButton = useIsAccountant() || run?.status === 'closed';

  return (
    <Loaded live={live} screenTitle={t('payroll.payslip.title')}>
      {payslip => (
        <Screen
          title={payslip.name}
          subtitle={dotted(t('payroll.payslip.title'), formatMonth(month, language))}
          footer={run && hasButton && <PayslipButton run={run} payslip={payslip} />}
        >
          {payslip.gaps.map(gap => (
            <Notice
              key={gap}
              tone="warning"
              title={t(`payroll.gaps.${gap}.name`)}
              message={t(`payroll.gaps.${gap}.help`)}
            />
          ))}
          {payslip.remarks.map(remark => (
            <Notice key={remark} message={t(`payroll.remarks.${remark}`)} />
          ))}
          {payslip.entry.manual && <Notice message={t('payroll.payslip.manual')} />}
          <PayslipSummary payslip={payslip} />
          <PayslipSteps figures={payslip.figures} />
        </Screen>
      )}
    </Loaded>
  );
}

function PayslipButton({ run, payslip }: { run: PayrollRun; payslip: Payslip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const company = useCompany();
  const archive = useArchivePaper();
  const { month, employeeId, hasGaps } = payslip;
  return run.status === 'closed' ? (
    <Button
      icon="file-pdf-box"
      label={t('payroll.papers.payslip')}
      busy={archive.busy}
      onPress={() => archive.run(() => payslipPaper(company, run, payslip))}
    />
  ) : (
    <Button
      icon="pencil-outline"
      label={t(hasGaps ? 'payroll.payslip.resolve' : 'payroll.payslip.edit')}
      onPress={() => navigation.navigate('PayslipEntry', { month, employeeId })}
    />
  );
}
