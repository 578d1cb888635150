import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Screen,
  Section,
  TextField,
  useLeaveGuard,
  useToast,
} from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { settingsAsTyped, settingsFormSchema } from '../../domain/companies/forms';
import { useCall } from '../../hooks/useCall';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { PartyFields } from '../Parties/PartyFields';
import { BankAccountFields } from './BankAccountFields';
import { SeriesSection } from './SeriesSection';

export function CompanySettingsScreen({
  navigation,
}: ScreenProps<'CompanySettings'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const update = useCall('companies', 'update');
  const form = useSchemaForm(settingsFormSchema, settingsAsTyped(useCompany()));
  const leave = useLeaveGuard(form.formState.isDirty);
  const submit = form.handleSubmit(settings =>
    update.run(settings, () => {
      toast.success(t('common.saved'));
      leave(navigation.goBack);
    }),
  );

  return (
    <Screen
      title={t('companies.settings.title')}
      subtitle={t('companies.settings.subtitle')}
      footer={<Button label={t('common.save')} busy={update.busy} onPress={submit} />}
    >
      <FormProvider {...form}>
        <PartyFields />
        <BankAccountFields />
      </FormProvider>
      <Section title={t('companies.settings.invoicing')}>
        <Card>
          <TextField
            control={form.control}
            name="shareCapital"
            kind="decimal"
            suffix="lei"
            label={t('companies.settings.shareCapital')}
          />
          <TextField
            control={form.control}
            name="paymentTermDays"
            kind="integer"
            suffix={t('companies.settings.days')}
            label={t('companies.settings.paymentTerm')}
            hint={t('companies.settings.paymentTermHint')}
          />
        </Card>
      </Section>
      <SeriesSection />
    </Screen>
  );
}
