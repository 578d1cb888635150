import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Screen, TextField, useLeaveGuard } from '../../components';
import { companyIdentitySchema } from '../../domain/companies/company';
import { NO_ADDRESS } from '../../domain/parties/address';
import { useCall } from '../../hooks/useCall';
import { useOpenCompany } from '../../hooks/useOpenCompany';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const BLANK = { fiscalCode: '', name: '', regNumber: '', address: NO_ADDRESS, vatPayer: false };

export function AddCompanyScreen(): ReactElement {
  const { t } = useTranslation();
  const openCompany = useOpenCompany();
  const create = useCall('companies', 'create');
  const { control, handleSubmit, formState } = useSchemaForm(companyIdentitySchema, BLANK);
  useLeaveGuard(formState.isDirty);
  const submit = handleSubmit(identity => create.run(identity, company => openCompany(company.id)));

  return (
    <Screen
      title={t('companies.newCompany')}
      footer={<Button label={t('companies.save')} busy={create.busy} onPress={submit} />}
    >
      <Card>
        <TextField
          control={control}
          name="fiscalCode"
          kind="code"
          label={t('companies.fiscalCode')}
        />
        <TextField control={control} name="name" kind="name" label={t('companies.name')} />
      </Card>
    </Screen>
  );
}
