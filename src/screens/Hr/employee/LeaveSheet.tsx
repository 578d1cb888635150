import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, SelectField, Sheet, useConfirm } from '../../../components';
import { type Employee, type Leave, LEAVE_STATUSES } from '../../../domain/hr/employee';
import { leaveSchema, NO_EDIT } from '../../../domain/hr/schemas';
import { useCall } from '../../../hooks/useCall';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { SpanFields } from '../SpanFields';

const BLANK: Leave = { status: 'vacation', from: '', to: '' };

interface LeaveSheetProps {
  employee: Employee;
  /** Null for a new one. */
  leave: Leave | null;
  onClose(): void;
}

export function LeaveSheet({ employee, leave, onClose }: LeaveSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const edit = useCall('hr', 'editEmployee');
  const { control, handleSubmit, formState } = useSchemaForm(leaveSchema, leave ?? BLANK);

  function replaceWith(after: Leave | null): Promise<void> {
    const changes = { ...NO_EDIT, leave: { before: leave, after } };
    return edit.run({ employeeId: employee.id, ...changes }, onClose);
  }

  async function remove(): Promise<void> {
    const title = t('hr.employee.removeLeaveQuestion');
    if (await confirm({ title, confirmLabel: t('common.delete'), destructive: true })) {
      replaceWith(null);
    }
  }

  return (
    <Sheet
      visible
      title={t(leave ? 'hr.employee.leave' : 'hr.employee.addLeave')}
      dirty={formState.isDirty}
      footer={
        <Button label={t('common.save')} busy={edit.busy} onPress={handleSubmit(replaceWith)} />
      }
      onClose={onClose}
    >
      <Card>
        <SelectField
          control={control}
          name="status"
          label={t('hr.employee.leaveKind')}
          options={LEAVE_STATUSES.map(value => ({
            value,
            label: t(`hr.employee.leaveKinds.${value}`),
          }))}
        />
        <SpanFields
          control={control}
          from="from"
          to="to"
          min={employee.hireDate}
          max={employee.lastDay ?? undefined}
        />
      </Card>
      {leave && (
        <Button
          variant="text"
          tone="negative"
          icon="trash-can-outline"
          label={t('hr.employee.removeLeave')}
          onPress={remove}
        />
      )}
    </Sheet>
  );
}
