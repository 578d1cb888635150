import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components';
import type { Employee } from '../../domain/hr/employee';
import { EmployeeChoices } from './EmployeeChoices';

interface EmployeePickerProps {
  visible: boolean;
  onPick(employee: Employee): void;
  /** Also called just before `onPick`. */
  onClose(): void;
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
