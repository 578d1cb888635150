import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createUser } from '../../api/account';
import { Button, Card, Notice, Screen, Section, TextField, useLeaveGuard } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { signUpSchema } from '../../domain/account/registration';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTask } from '../../hooks/useTask';
import { BLANK_REGISTRATION, RegistrationFields } from './RegistrationFields';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const { firebase, session } = useServices();
  const task = useTask();
  const form = useSchemaForm(signUpSchema, { ...BLANK_REGISTRATION, email: '', password: '' });
  useLeaveGuard(form.formState.isDirty);

  // Creating the user signs them in, and FinishSignUpScreen then sends the registration.
  const submit = form.handleSubmit(({ email, password, ...registration }) => {
    session.setState({ registration });
    return task.run(() => createUser(firebase, { email, password }));
  });

  return (
    <Screen
      title={t('account.newAccount')}
      footer={<Button label={t('account.signUp')} busy={task.busy} onPress={submit} />}
    >
      <Section title={t('account.yourRole')} />
      <FormProvider {...form}>
        <RegistrationFields />
      </FormProvider>
      <Section title={t('account.credentials')}>
        <Card>
          <TextField
            control={form.control}
            name="email"
            kind="email"
            label={t('account.email')}
            onSubmit={() => form.setFocus('password')}
          />
          <TextField
            control={form.control}
            name="password"
            kind="newPassword"
            label={t('account.password')}
            hint={t('account.passwordHint')}
            onSubmit={submit}
          />
        </Card>
      </Section>
      <Notice icon="ticket-confirmation-outline" tone="primary" message={t('account.invited')} />
    </Screen>
  );
}
