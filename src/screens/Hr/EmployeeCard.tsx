import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListCard } from '../../components';
import type { Day } from '../../domain/dates/days';
import { formatDay } from '../../domain/dates/format';
import type { Employee } from '../../domain/hr/employee';
import { leaveOn } from '../../domain/hr/leaves';
import { statusOn } from '../../domain/hr/status';
import { dotted } from '../../domain/text/dotted';
import { STATUS_LOOKS } from './looks';

interface EmployeeCardProps {
  employee: Employee;
  today: Day;
  onPress?(): void;
}

export function EmployeeCard({ employee, today, onPress }: EmployeeCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, jobTitle, hireDate, lastDay, leaves } = employee;
  const status = statusOn(employee, today);
  const until = status === 'terminated' ? lastDay : (leaveOn(leaves, today)?.to ?? lastDay);
  const dates =
    hireDate > today
      ? t('hr.startsOn', { date: formatDay(hireDate) })
      : until && t('hr.until', { date: formatDay(until) });
  return (
    <ListCard
      leading={<Avatar name={name} tone={status === 'terminated' ? 'neutral' : 'primary'} />}
      title={name}
      subtitle={dotted(jobTitle, dates)}
      badge={{ label: t(`hr.status.${status}`), tone: STATUS_LOOKS[status].tone }}
      onPress={onPress}
    />
  );
}
