import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { registrationSchema } from '../../domain/account/registration';
import { useCall } from '../../hooks/useCall';
import { useLanguage } from '../../hooks/useLanguage';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { BLANK_REGISTRATION, RegistrationFields } from './RegistrationFields';
import { SignOutButton } from './SignOutButton';
import { Welcome } from './Welcome';

/**
 * For a user who has no profile yet. Straight after sign-up it sends that form's answers by
 * itself; after an interrupted sign-up it asks for them again.
 */
export function FinishSignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { registration } = useServices().session.getState();
  const register = useCall('account', 'register');
  const form = useSchemaForm(registrationSchema, registration ?? BLANK_REGISTRATION);
  const submit = form.handleSubmit(answers => register.run({ ...answers, language }));

  const submitIfAnswered = useEffectEvent(() => registration && submit());
  useEffect(() => {
    submitIfAnswered();
  }, []);

  return (
    <Welcome>
      <FormProvider {...form}>
        <RegistrationFields />
      </FormProvider>
      <Button label={t('common.continue')} busy={register.busy} onPress={submit} />
      <SignOutButton />
    </Welcome>
  );
}
