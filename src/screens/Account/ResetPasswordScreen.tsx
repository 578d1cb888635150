import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sendPasswordReset } from '../../api/account';
import {
  Button,
  Column,
  HeroCard,
  IconTile,
  Notice,
  Screen,
  Text,
  TextField,
} from '../../components';
import { useFirebase } from '../../context/ServicesContext';
import { signInSchema } from '../../domain/account/registration';
import { useLanguage } from '../../hooks/useLanguage';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTask } from '../../hooks/useTask';
import type { AuthScreenProps } from '../../navigation/types';

const schema = signInSchema.pick({ email: true });

export function ResetPasswordScreen({ route }: AuthScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const firebase = useFirebase();
  const language = useLanguage();
  const task = useTask();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { control, handleSubmit } = useSchemaForm(schema, route.params);
  const submit = handleSubmit(({ email }) =>
    task.run(
      () => sendPasswordReset(firebase, email, language),
      () => setSentTo(email),
    ),
  );

  return (
    <Screen
      title={t('account.reset.title')}
      footer={<Button label={t('account.reset.send')} busy={task.busy} onPress={submit} />}
    >
      <HeroCard>
        <Column align="center" gap="md" padding="sm">
          <IconTile icon="lock-reset" size="large" />
          <Text muted align="center">
            {t('account.reset.intro')}
          </Text>
        </Column>
        <TextField
          control={control}
          name="email"
          kind="email"
          label={t('account.email')}
          onSubmit={submit}
        />
      </HeroCard>
      {sentTo && (
        <Notice
          tone="positive"
          icon="email-check-outline"
          message={t('account.reset.sent', { email: sentTo })}
        />
      )}
    </Screen>
  );
}
