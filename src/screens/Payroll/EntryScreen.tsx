import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { payslipSource } from '../../api/payroll';
import { Button, Loaded, Screen, useLeaveGuard } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { formatMonth } from '../../domain/dates/format';
import type { Payslip } from '../../domain/payroll/payslip';
import { useCall } from '../../hooks/useCall';
import { useLanguage } from '../../hooks/useLanguage';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CertificateFields } from './entry/CertificateFields';
import { formSchema, formValuesOf } from './entry/formValues';
import { ManualFields } from './entry/ManualFields';
import { PayFields } from './entry/PayFields';
import { PriorIncomeFields } from './entry/PriorIncomeFields';
import { UnusedVacationField } from './entry/UnusedVacationField';

export function EntryScreen({ route }: ScreenProps<'PayslipEntry'>): ReactElement {
  const { month, employeeId } = route.params;
  const { t } = useTranslation();
  const live = useLiveRecord(payslipSource(useCompany().id, month, employeeId));
  return (
    <Loaded live={live} screenTitle={t('payroll.payslip.title')}>
      {payslip => <EntryForm payslip={payslip} />}
    </Loaded>
  );
}

function EntryForm({ payslip }: { payslip: Payslip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saving = useCall('payroll', 'saveEntry');
  const { control, handleSubmit, formState } = useSchemaForm(formSchema, formValuesOf(payslip));
  const leave = useLeaveGuard(formState.isDirty);
  const { month, employeeId, days, gaps } = payslip;
  const submit = handleSubmit(entry =>
    saving.run({ month, employeeId, entry }, () => leave(navigation.goBack)),
  );
  const wasSick = days.sick > 0 || payslip.entry.certificates.length > 0;
  const isLeaving = gaps.includes('unusedVacation') || payslip.entry.unusedVacationDays !== null;

  return (
    <Screen
      title={payslip.name}
      subtitle={formatMonth(month, useLanguage())}
      footer={<Button label={t('common.save')} busy={saving.busy} onPress={submit} />}
    >
      {isLeaving && <UnusedVacationField control={control} employeeId={employeeId} />}
      {wasSick && <CertificateFields control={control} month={month} />}
      {wasSick && <PriorIncomeFields control={control} />}
      <PayFields control={control} />
      <ManualFields control={control} />
    </Screen>
  );
}
