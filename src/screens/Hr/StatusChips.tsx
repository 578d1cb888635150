import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../components';
import type { EmployeeStatus } from '../../domain/hr/employee';

interface StatusChipsProps<Status> {
  statuses: readonly Status[];
  /** Null is everyone. */
  value: Status | null;
  onChange(status: NoInfer<Status> | null): void;
}

export function StatusChips<Status extends EmployeeStatus>({
  statuses,
  ...choice
}: StatusChipsProps<Status>): ReactElement {
  const { t } = useTranslation();
  const labelOf = (status: EmployeeStatus | null): string =>
    status ? t(`hr.status.${status}`) : t('hr.everyone');
  const options = [null, ...statuses].map(value => ({ value, label: labelOf(value) }));
  return <Chips options={options} {...choice} />;
}
