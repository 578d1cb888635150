import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { customerSource } from '../../api/customers';
import { Button, Loaded, Screen, useLeaveGuard } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import type { Customer } from '../../domain/customers/customer';
import { customerAsTyped, customerFormSchema } from '../../domain/customers/form';
import { useCall } from '../../hooks/useCall';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CustomerForm } from './CustomerForm';

export function CustomerFormScreen({ route }: ScreenProps<'CustomerForm'>): ReactElement {
  const { t } = useTranslation();
  const { id, fiscalCode = '' } = route.params ?? {};
  const companyId = useCompany().id;
  const customer = useLiveRecord(id ? customerSource(companyId, id) : null);
  if (!id) {
    return <Editor known={{ fiscalCode }} />;
  }
  return (
    <Loaded live={customer} screenTitle={t('customers.edit')}>
      {known => <Editor known={known} />}
    </Loaded>
  );
}

function Editor({ known }: { known: Partial<Customer> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const company = useCompany();
  const create = useCall('customers', 'create');
  const update = useCall('customers', 'update');
  const form = useSchemaForm(customerFormSchema, customerAsTyped(known));
  const leave = useLeaveGuard(form.formState.isDirty);
  const submit = form.handleSubmit(details =>
    known.id
      ? update.run({ ...details, customerId: known.id }, () => leave(navigation.goBack))
      : create.run(details, ({ id }) => leave(() => navigation.replace('Customer', { id }))),
  );

  return (
    <Screen
      title={t(known.id ? 'customers.edit' : 'customers.add')}
      subtitle={company.name}
      footer={
        <Button label={t('customers.save')} busy={create.busy || update.busy} onPress={submit} />
      }
    >
      <CustomerForm form={form} />
    </Screen>
  );
}
