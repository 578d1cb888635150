import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { employeeSource, personnelFileSource } from '../../../api/hr';
import { Card, DetailRow, TextField } from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import { yearOf } from '../../../domain/dates/years';
import type { EmployeeWithFile } from '../../../domain/hr/employee';
import { vacationBalance } from '../../../domain/hr/vacation';
import { useLiveRecord } from '../../../hooks/useLiveRecord';
import type { FieldsProps } from './formValues';

/** Null for someone who left before the app began to count their vacation. */
function daysLeftOf(person: EmployeeWithFile): number | null {
  const { lastDay } = person.employee;
  const isCounted = lastDay && yearOf(lastDay) >= yearOf(person.file.firstMonth);
  return isCounted ? vacationBalance(person, lastDay).left : null;
}

export function UnusedVacationField({
  control,
  employeeId,
}: FieldsProps & { employeeId: string }): ReactElement {
  const { t } = useTranslation();
  const { id } = useCompany();
  const employee = useLiveRecord(employeeSource(id, employeeId)).value;
  const file = useLiveRecord(personnelFileSource(id, employeeId)).value;
  const daysLeft = employee && file && daysLeftOf({ employee, file });
  return (
    <Card>
      {daysLeft !== null && (
        <DetailRow
          label={t('payroll.entry.vacationLeft')}
          value={t('hr.days', { count: daysLeft })}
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
