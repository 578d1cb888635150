import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, SearchBox, Toolbar } from '../../components';
import type { Employee } from '../../domain/hr/employee';
import { useEmployees } from '../../hooks/useEmployees';
import { useToday } from '../../hooks/useToday';
import { EmployeeCard } from './EmployeeCard';

export function EmployeeChoices({ onPick }: { onPick(employee: Employee): void }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [search, setSearch] = useState('');
  return (
    <>
      <Toolbar>
        <SearchBox value={search} onChange={setSearch} placeholder={t('hr.search')} />
      </Toolbar>
      <PagedList
        list={useEmployees(search, null)}
        renderItem={employee => (
          <EmployeeCard employee={employee} today={today} onPress={() => onPick(employee)} />
        )}
        empty={{
          icon: 'account-search-outline',
          message: t(search ? 'common.noResults' : 'hr.nobodyToPick'),
        }}
      />
    </>
  );
}
