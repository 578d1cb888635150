import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signIn } from '../../api/account';
import { Button, Card, Column, Text, TextField } from '../../components';
import { useFirebase } from '../../context/ServicesContext';
import { signInSchema } from '../../domain/account/registration';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTask } from '../../hooks/useTask';
import type { AuthScreenProps } from '../../navigation/types';
import { Welcome } from './Welcome';

const afterAnyFailure = (): boolean => true;

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const firebase = useFirebase();
  const task = useTask(afterAnyFailure);
  const { control, handleSubmit, getValues, setFocus } = useSchemaForm(signInSchema, {
    email: '',
    password: '',
  });
  const submit = handleSubmit(credentials => task.run(() => signIn(firebase, credentials)));

  return (
    <Welcome heading={t('account.welcome')}>
      <Card>
        <TextField
          control={control}
          name="email"
          kind="email"
          label={t('account.email')}
          onSubmit={() => setFocus('password')}
        />
        <TextField
          control={control}
          name="password"
          kind="password"
          label={t('account.password')}
          onSubmit={submit}
        />
        <Button label={t('account.signIn')} busy={task.busy} onPress={submit} />
        <Button
          variant="text"
          label={t('account.forgotPassword')}
          onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
        />
      </Card>
      <Column>
        <Text muted align="center">
          {t('account.newHere')}
        </Text>
        <Button
          variant="tonal"
          label={t('account.startSignUp')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </Column>
    </Welcome>
  );
}
