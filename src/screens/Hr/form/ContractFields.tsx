import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DateField, Row, Section, TextField } from '../../../components';
import type { FieldsProps } from './formValues';

export function ContractFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('hr.employee.contract')}>
      <Card>
        <TextField control={control} name="details.jobTitle" label={t('hr.fields.jobTitle')} />
        <Row weights={[1, 1]}>
          <DateField control={control} name="details.hireDate" label={t('hr.fields.hireDate')} />
          <TextField
            control={control}
            name="details.contractNumber"
            kind="code"
            label={t('hr.fields.contractNumber')}
            placeholder={t('hr.fields.optional')}
          />
        </Row>
        <DateField
          clearable
          control={control}
          name="details.lastDay"
          label={t('hr.fields.lastDay')}
          placeholder={t('hr.fields.optional')}
          hint={t('hr.fields.lastDayHint')}
        />
      </Card>
    </Section>
  );
}
