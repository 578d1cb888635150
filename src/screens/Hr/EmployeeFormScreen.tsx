import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { employeeSource, personnelFileSource } from '../../api/hr';
import { Loaded } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import type { ScreenProps } from '../../navigation/types';
import { EmployeeForm } from './form/EmployeeForm';

function StoredEmployeeForm({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const company = useCompany();
  const liveEmployee = useLiveRecord(employeeSource(company.id, id));
  const liveFile = useLiveRecord(personnelFileSource(company.id, id));
  return (
    <Loaded live={liveEmployee} screenTitle={t('hr.employee.edit')}>
      {employee => (
        <Loaded live={liveFile} screenTitle={t('hr.employee.edit')}>
          {file => <EmployeeForm stored={{ employee, file }} />}
        </Loaded>
      )}
    </Loaded>
  );
}

export function EmployeeFormScreen({ route }: ScreenProps<'EmployeeForm'>): ReactElement {
  return route.params ? <StoredEmployeeForm id={route.params.id} /> : <EmployeeForm />;
}
