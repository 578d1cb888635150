import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestDeletion } from '../../api/settings';
import { Button, Card, Sheet, Text, TextField } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { useFirebase } from '../../context/ServicesContext';
import { signInSchema } from '../../domain/account/registration';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTask } from '../../hooks/useTask';

const schema = signInSchema.pick({ password: true });

/** Asks for the password again, and sends the deletion request. */
export function PasswordSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const firebase = useFirebase();
  const { id, email } = useProfile();
  const task = useTask();
  const { control, handleSubmit } = useSchemaForm(schema, { password: '' });
  const submit = handleSubmit(({ password }) =>
    task.run(() => requestDeletion(firebase, id, password), onClose),
  );

  return (
    <Sheet
      visible
      title={t('settings.deletion.confirmTitle')}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t('settings.deletion.send')}
          busy={task.busy}
          onPress={submit}
        />
      }
    >
      <Card>
        <Text muted>{t('settings.deletion.confirmIntro', { email })}</Text>
        <TextField
          control={control}
          name="password"
          kind="password"
          label={t('account.password')}
          autoFocus
          onSubmit={submit}
        />
      </Card>
    </Sheet>
  );
}
