import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Screen, useLeaveGuard } from '../../components';
import { companyIdentitySchema } from '../../domain/companies/company';
import { BLANK_PARTY } from '../../domain/parties/party';
import { useCall } from '../../hooks/useCall';
import { useOpenCompany } from '../../hooks/useOpenCompany';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { PartyFields } from '../Parties/PartyFields';

export function AddCompanyScreen(): ReactElement {
  const { t } = useTranslation();
  const openCompany = useOpenCompany();
  const create = useCall('companies', 'create');
  const form = useSchemaForm(companyIdentitySchema, BLANK_PARTY);
  useLeaveGuard(form.formState.isDirty);
  const submit = form.handleSubmit(identity => create.run(identity, ({ id }) => openCompany(id)));

  return (
    <Screen
      title={t('companies.newCompany')}
      footer={<Button label={t('companies.save')} busy={create.busy} onPress={submit} />}
    >
      <FormProvider {...form}>
        <PartyFields />
      </FormProvider>
    </Screen>
  );
}
