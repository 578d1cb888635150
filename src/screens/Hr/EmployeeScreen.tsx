import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { employeeSource, personnelFileSource } from '../../api/hr';
import { Button, HeaderButton, Loaded, Notice, Screen, useConfirm } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import type { Employee } from '../../domain/hr/employee';
import { useCall } from '../../hooks/useCall';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';
import { EmployeePapers } from '../Templates/certificates/EmployeePapers';
import { DetailsSection } from './employee/DetailsSection';
import { LeavesSection } from './employee/LeavesSection';
import { TermsHistory } from './employee/TermsHistory';
import { TermsSection } from './employee/TermsSection';
import { VacationSection } from './employee/VacationSection';
import { EmployeeCard } from './EmployeeCard';

export function EmployeeScreen({ route, navigation }: ScreenProps<'Employee'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation();
  const company = useCompany();
  const today = useToday();
  const confirm = useConfirm();
  const removal = useCall('hr', 'removeEmployee');
  const liveEmployee = useLiveRecord(employeeSource(company.id, id));
  const liveFile = useLiveRecord(personnelFileSource(company.id, id));
  const isFileOutOfReach = !liveFile.value && liveFile.problem?.code === 'common.offline';

  async function remove({ name }: Employee): Promise<void> {
    const isConfirmed = await confirm({
      title: t('hr.employee.removeQuestion', { name }),
      message: t('hr.employee.removeWarning'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      removal.run({ employeeId: id }, navigation.goBack);
    }
  }

  return (
    <Loaded live={liveEmployee} screenTitle={t('hr.employee.title')}>
      {employee => (
        <Screen
          title={t('hr.employee.title')}
          subtitle={company.name}
          actions={
            <HeaderButton
              icon="trash-can-outline"
              label={t('hr.employee.remove')}
              disabled={removal.busy}
              onPress={() => remove(employee)}
            />
          }
          footer={
            <Button
              icon="pencil-outline"
              label={t('hr.employee.edit')}
              onPress={() => navigation.navigate('EmployeeForm', { id })}
            />
          }
        >
          <EmployeeCard employee={employee} today={today} />
          {liveFile.value && <VacationSection employee={employee} file={liveFile.value} />}
          <LeavesSection employee={employee} />
          <EmployeePapers employee={employee} />
          {isFileOutOfReach ? (
            <Notice icon="lock-outline" message={t('hr.employee.privateOffline')} />
          ) : (
            <Loaded live={liveFile}>
              {file => (
                <>
                  <TermsSection file={file} />
                  {file.terms.length > 1 && <TermsHistory file={file} />}
                  <DetailsSection employee={employee} file={file} />
                </>
              )}
            </Loaded>
          )}
        </Screen>
      )}
    </Loaded>
  );
}
