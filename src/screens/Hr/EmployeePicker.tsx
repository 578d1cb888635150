import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, SearchBox, Sheet, Toolbar } from '../../components';
import type { Employee } from '../../domain/hr/employee';
import { useEmployees } from '../../hooks/useEmployees';
import { useToday } from '../../hooks/useToday';
import { EmployeeCard } from './EmployeeCard';

interface EmployeePickerProps {
  visible: boolean;
  onPick(employee: Employee): void;
  /** Also called just before `onPick`. */
  onClose(): void;
}

export function EmployeeChoices({ onPick }: Pick<EmployeePickerProps, 'onPick'>): ReactElement {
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

export function EmployeePicker({ visible, onPick, onClose }: EmployeePickerProps): ReactElement {
  const { t } = useTranslation();

  function pick(employee: Employee): void {
    onClose();
    onPick(employee);
  }

  return (
    <Sheet visible={visible} title={t('hr.pick')} scroll={false} onClose={onClose}>
      <EmployeeChoices onPick={pick} />
    </Sheet>
  );
}
