import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DateField, Screen, useLeaveGuard, useToast } from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import { yearOf } from '../../../domain/dates/years';
import type { EmployeeWithFile } from '../../../domain/hr/employee';
import { useCall } from '../../../hooks/useCall';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useToday } from '../../../hooks/useToday';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { ContractFields } from './ContractFields';
import { blankValues, formSchema, leaveChangeOf, storedValues, type Submitted } from './formValues';
import { PersonalFields } from './PersonalFields';
import { StatusFields } from './StatusFields';
import { TermsFields } from './TermsFields';

function hasEdits(dirtyFields: object = {}): boolean {
  return Object.values(dirtyFields).some(Boolean);
}

function editedPartOf<Values extends object>(
  values: Values,
  dirtyFields: Record<string, boolean | undefined> = {},
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(([field]) => dirtyFields[field]),
  ) as Partial<Values>;
}

export function EmployeeForm({ stored }: { stored?: EmployeeWithFile }): ReactElement {
  const { t } = useTranslation();
  const company = useCompany();
  const navigation = useAppNavigation();
  const toast = useToast();
  const today = useToday();
  const add = useCall('hr', 'addEmployee');
  const edit = useCall('hr', 'editEmployee');
  const { control, handleSubmit, formState } = useSchemaForm(
    formSchema,
    stored ? storedValues(stored, today) : blankValues(today),
  );
  const { dirtyFields, isDirty } = formState;
  const exit = useLeaveGuard(isDirty);

  function finish(): void {
    toast.success(t(stored ? 'common.saved' : 'hr.employee.added'));
    exit(navigation.goBack);
  }

  function save({ details, terms, termsFrom, leave }: Submitted): Promise<void> {
    if (!stored) {
      return add.run({ details, terms, leave: leave.status === 'active' ? null : leave }, finish);
    }
    const changes = {
      details: hasEdits(dirtyFields.details) ? editedPartOf(details, dirtyFields.details) : null,
      terms: hasEdits(dirtyFields.terms)
        ? { ...editedPartOf(terms, dirtyFields.terms), from: termsFrom }
        : null,
      leave: hasEdits(dirtyFields.leave) ? leaveChangeOf(stored.employee, leave, today) : null,
    };
    return edit.run({ employeeId: stored.employee.id, ...changes }, finish);
  }

  return (
    <Screen
      title={t(stored ? 'hr.employee.edit' : 'hr.employee.new')}
      subtitle={stored?.employee.name ?? company.name}
      footer={
        <>
          {stored && hasEdits(dirtyFields.terms) && (
            <DateField control={control} name="termsFrom" label={t('hr.fields.termsFrom')} />
          )}
          <Button
            label={t('common.save')}
            busy={add.busy || edit.busy}
            onPress={handleSubmit(save)}
          />
        </>
      }
    >
      <PersonalFields control={control} />
      <ContractFields control={control} />
      <TermsFields control={control} />
      <StatusFields control={control} firstYear={yearOf(stored?.file.firstMonth ?? today)} />
    </Screen>
  );
}
