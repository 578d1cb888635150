import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton, PagedList, Row, SearchBox, Toolbar } from '../../components';
import { EMPLOYEE_STATUSES, type EmployeeStatus } from '../../domain/hr/employee';
import { useEmployees } from '../../hooks/useEmployees';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ImportButton } from '../Imports/ImportButton';
import { EmployeeCard } from './EmployeeCard';
import { StatusChips } from './StatusChips';

export function EmployeeList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<EmployeeStatus | null>(null);
  const employees = useEmployees(search, status);
  const add = { label: t('hr.add'), onPress: () => navigation.navigate('EmployeeForm') };

  return (
    <>
      <Toolbar>
        <Row weights={[1, 0]}>
          <SearchBox value={search} onChange={setSearch} placeholder={t('hr.search')} />
          <ImportButton list="employees" />
        </Row>
        <StatusChips statuses={EMPLOYEE_STATUSES} value={status} onChange={setStatus} />
      </Toolbar>
      <PagedList
        list={employees}
        renderItem={employee => (
          <EmployeeCard
            employee={employee}
            today={today}
            onPress={() => navigation.navigate('Employee', { id: employee.id })}
          />
        )}
        empty={
          search || status
            ? { icon: 'magnify', message: t('common.noResults') }
            : {
                icon: 'account-plus-outline',
                title: t('hr.addFirst'),
                message: t('hr.addFirstHint'),
                action: add,
              }
        }
      />
      <FloatingButton {...add} />
    </>
  );
}
