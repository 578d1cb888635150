import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section, TextField } from '../../../components';
import type { FieldsProps } from './formValues';

export function PersonalFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const placeholder = t('hr.fields.optional');
  return (
    <Section title={t('hr.employee.personal')}>
      <Card>
        <TextField control={control} name="details.name" kind="name" label={t('hr.fields.name')} />
        <TextField
          control={control}
          name="details.nationalId"
          kind="digits"
          label={t('hr.fields.nationalId')}
        />
        <TextField
          control={control}
          name="details.idCard"
          kind="code"
          label={t('hr.fields.idCard')}
          placeholder={placeholder}
        />
        <TextField
          control={control}
          name="details.address"
          label={t('hr.fields.address')}
          placeholder={placeholder}
        />
        <TextField
          control={control}
          name="details.iban"
          kind="code"
          label={t('hr.fields.iban')}
          placeholder={placeholder}
        />
      </Card>
    </Section>
  );
}
