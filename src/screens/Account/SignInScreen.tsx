import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { signIn } from '../../api/account';
import { Button, Card, Column, Row, Text, TextField } from '../../components';
import { useFirebase } from '../../context/ServicesContext';
import { signInSchema } from '../../domain/account/registration';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTask } from '../../hooks/useTask';
import type { AuthScreenProps } from '../../navigation/types';
import { radii, shadows, spacing } from '../../theme';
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
    <Welcome>
      <Card gap="md" style={styles.card}>
        <Column gap="none">
          <Text role="heading" variant="title">
            {t('account.welcome')}
          </Text>
          <Text variant="detail" muted>
            {t('account.welcomeHint')}
          </Text>
        </Column>
        <TextField
          control={control}
          name="email"
          kind="email"
          label={t('account.email')}
          onSubmit={() => setFocus('password')}
        />
        <Column gap="none">
          <TextField
            control={control}
            name="password"
            kind="password"
            label={t('account.password')}
            onSubmit={submit}
          />
          <Row justify="end">
            <Button
              variant="text"
              label={t('account.forgotPassword')}
              onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
            />
          </Row>
          <Button label={t('account.signIn')} busy={task.busy} onPress={submit} />
        </Column>
      </Card>
      <View style={styles.foot}>
        <Text variant="detail" muted align="center">
          {t('account.newHere')}
        </Text>
        <Button
          variant="tonal"
          label={t('account.startSignUp')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
    </Welcome>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderWidth: 0, borderRadius: radii.xl, boxShadow: shadows.high },
  foot: { marginTop: 'auto', paddingTop: spacing.md, gap: spacing.sm },
});
