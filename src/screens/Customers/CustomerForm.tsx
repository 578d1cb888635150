import type { ReactElement } from 'react';
import { FormProvider, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Section, SegmentsField, TextField } from '../../components';
import type { CustomerDetails } from '../../domain/customers/customer';
import type { TypedCustomer } from '../../domain/customers/form';
import { PartyFields } from '../Parties/PartyFields';

interface CustomerFormProps {
  form: UseFormReturn<TypedCustomer, unknown, CustomerDetails>;
}

export function CustomerForm({ form }: CustomerFormProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const isPerson = useWatch({ control, name: 'isPerson' });
  return (
    <FormProvider {...form}>
      <SegmentsField
        control={control}
        name="isPerson"
        options={[
          { value: false, label: t('customers.company') },
          { value: true, label: t('customers.person') },
        ]}
      />
      <PartyFields isPerson={isPerson} />
      <Section title={t('customers.contact')} note={t('customers.optional')}>
        <Card>
          <TextField control={control} name="email" kind="email" label={t('customers.email')} />
          <TextField control={control} name="iban" kind="code" label={t('customers.iban')} />
        </Card>
      </Section>
    </FormProvider>
  );
}
