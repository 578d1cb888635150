import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Section, SelectField, TextField } from '../../../components';
import { EMPLOYED_STATUSES } from '../../../domain/hr/employee';
import { useToday } from '../../../hooks/useToday';
import { SpanFields } from '../SpanFields';
import type { FieldsProps } from './formValues';

export function StatusFields({
  control,
  firstYear,
}: FieldsProps & { firstYear: number }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [status, lastDay] = useWatch({ control, name: ['leave.status', 'details.lastDay'] });
  const isOnLeave = status !== 'active';
  const hasLeft = lastDay !== null && lastDay < today;
  return (
    <Section title={t('hr.employee.leaves')}>
      <Card>
        {(isOnLeave || !hasLeft) && (
          <SelectField
            control={control}
            name="leave.status"
            label={t('hr.fields.status')}
            options={EMPLOYED_STATUSES.map(value => ({ value, label: t(`hr.status.${value}`) }))}
          />
        )}
        {isOnLeave && <SpanFields control={control} from="leave.from" to="leave.to" />}
        <TextField
          control={control}
          name="details.carriedVacationDays"
          kind="integer"
          label={t('hr.fields.carriedVacationDays', { year: firstYear - 1 })}
        />
      </Card>
    </Section>
  );
}
