import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Section, SelectField, SwitchField, TextField } from '../../../components';
import type { FieldsProps } from './formValues';

const HOURS = [8, 7, 6, 5, 4, 3, 2, 1].map(value => ({ value, label: String(value) }));

const START_TIMES = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'))
  .flatMap(hour => [`${hour}:00`, `${hour}:30`])
  .map(value => ({ value, label: value }));

export function TermsFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('hr.employee.pay')}>
      <Card>
        <TextField
          control={control}
          name="terms.grossSalary"
          kind="decimal"
          suffix="lei"
          label={t('hr.fields.grossSalary')}
        />
        <Row weights={[1, 1]}>
          <SelectField
            control={control}
            name="terms.hoursPerDay"
            options={HOURS}
            label={t('hr.fields.hoursPerDay')}
          />
          <SelectField
            control={control}
            name="terms.startTime"
            options={START_TIMES}
            label={t('hr.fields.startTime')}
          />
        </Row>
        <TextField
          control={control}
          name="terms.vacationDaysPerYear"
          kind="integer"
          label={t('hr.fields.vacationDaysPerYear')}
        />
        <TextField
          control={control}
          name="terms.mealTicket"
          kind="decimal"
          suffix="lei"
          label={t('hr.fields.mealTicket')}
        />
      </Card>
      <Card>
        <TextField
          control={control}
          name="terms.dependants"
          kind="integer"
          label={t('hr.fields.dependants')}
        />
        <TextField
          control={control}
          name="terms.schoolChildren"
          kind="integer"
          label={t('hr.fields.schoolChildren')}
        />
        <SwitchField
          control={control}
          name="terms.mainJob"
          label={t('hr.fields.mainJob')}
          hint={t('hr.fields.mainJobHint')}
        />
        <SwitchField
          control={control}
          name="terms.minimumBaseExempt"
          label={t('hr.fields.minimumBaseExempt')}
          hint={t('hr.fields.minimumBaseExemptHint')}
        />
      </Card>
    </Section>
  );
}
