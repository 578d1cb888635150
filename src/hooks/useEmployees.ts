import { useMemo } from 'react';
import { employeesSource } from '../api/hr';
import { useCompany } from '../context/CompanyContext';
import type { Employee, EmployeeStatus } from '../domain/hr/employee';
import { sortedByName } from '../domain/text/fold';
import { matchesSearch } from '../domain/text/searchKeys';
import type { LiveList } from './liveState';
import { useDebounced } from './useDebounced';
import { useLiveList } from './useLiveList';
import { useOnline } from './useOnline';

/** The open company's employees by name. Offline, it searches and filters the saved copy. */
export function useEmployees(search: string, status: EmployeeStatus | null): LiveList<Employee> {
  const { id } = useCompany();
  const settled = useDebounced(search);
  const list = useLiveList(
    useOnline() ? employeesSource(id, settled, status) : employeesSource(id, '', null),
  );
  const items = useMemo(
    () =>
      sortedByName(list.items)
        .filter(employee => status === null || employee.status === status)
        .filter(({ name, jobTitle }) => matchesSearch(search, name, jobTitle)),
    [list.items, search, status],
  );
  return { ...list, items };
}
