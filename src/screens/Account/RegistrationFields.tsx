import { type ReactElement, useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Section, TextField } from '../../components';
import type { Registration } from '../../domain/account/registration';
import { RoleChoice } from './RoleChoice';

export const BLANK_REGISTRATION: Registration = {
  displayName: '',
  role: 'entrepreneur',
  firmName: '',
  firmFiscalCode: '',
};

export function RegistrationFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<Registration>();
  const role = useWatch({ control, name: 'role' });

  // A mistyped code in a field that is no longer shown would block the form unseen.
  useEffect(() => {
    if (role !== 'accountant') {
      setValue('firmFiscalCode', '');
    }
  }, [role, setValue]);

  return (
    <>
      <RoleChoice value={role} onChange={chosen => setValue('role', chosen)} />
      <Section title={t('account.aboutYou')}>
        <Card>
          <TextField
            control={control}
            name="displayName"
            kind="name"
            label={t('account.yourName')}
          />
          {role === 'accountant' && (
            <>
              <TextField
                control={control}
                name="firmName"
                kind="name"
                label={t('account.firmName')}
              />
              <TextField
                control={control}
                name="firmFiscalCode"
                kind="code"
                label={t('account.firmFiscalCode')}
              />
            </>
          )}
        </Card>
      </Section>
    </>
  );
}
