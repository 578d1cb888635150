import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { employeeSource, personnelFileSource } from '../../../api/hr';
import { Card, DetailRow, TextField } from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import { vacationBalance } from '../../../domain/hr/vacation';
import { useLiveRecord } from '../../../hooks/useLiveRecord';
import type { FieldsProps } from './formValues';

export function UnusedVacationField({
  control,
  employeeId,
}: FieldsProps & { employeeId: string }): ReactElement {
  const { t } = useTranslation();
  const { id } = useCompany();
  const employee = useLiveRecord(employeeSource(id, employeeId)).value;
  const file = useLiveRecord(personnelFileSource(id, employeeId)).value;
  const balance =
    employee?.lastDay && file && vacationBalance({ employee, file }, employee.lastDay);
  return (
    <Card>
      {!!balance && (
        <DetailRow
          label={t('payroll.entry.vacationLeft')}
          value={t('hr.days', { count: balance.left })}
        />
      )}
      <TextField
        control={control}
        name="unusedVacationDays"
        kind="integer"
        label={t('payroll.entry.unusedVacationDays')}
        hint={t('payroll.entry.unusedVacationHint')}
      />
    </Card>
  );
}
