import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Screen, Text, TextField, useLeaveGuard } from '../../components';
import { firmIdentitySchema } from '../../domain/firms/firm';
import { useCall } from '../../hooks/useCall';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';

export function NewFirmScreen({ navigation }: ScreenProps<'NewFirm'>): ReactElement {
  const { t } = useTranslation();
  const create = useCall('firms', 'create');
  const { control, handleSubmit, formState } = useSchemaForm(firmIdentitySchema, {
    name: '',
    fiscalCode: '',
  });
  const leave = useLeaveGuard(formState.isDirty);
  const submit = handleSubmit(firm =>
    create.run(firm, () => leave(() => navigation.replace('Firm'))),
  );

  return (
    <Screen
      title={t('firms.create.title')}
      footer={<Button label={t('firms.create.submit')} busy={create.busy} onPress={submit} />}
    >
      <Text muted>{t('firms.create.intro')}</Text>
      <Card>
        <TextField
          control={control}
          name="name"
          kind="name"
          label={t('account.firmName')}
          autoFocus
        />
        <TextField
          control={control}
          name="fiscalCode"
          kind="code"
          label={t('account.firmFiscalCode')}
          onSubmit={submit}
        />
      </Card>
    </Screen>
  );
}
