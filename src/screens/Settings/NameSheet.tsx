import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { updateProfile } from '../../api/settings';
import { Button, Card, Sheet, TextField } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { useFirebase } from '../../context/ServicesContext';
import { displayNameSchema } from '../../domain/account/profile';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWrite } from './useWrite';

const schema = z.object({ displayName: displayNameSchema });

export function NameSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const firebase = useFirebase();
  const { id, displayName } = useProfile();
  const write = useWrite();
  const { control, handleSubmit, formState } = useSchemaForm(schema, { displayName });
  const submit = handleSubmit(change => {
    const hasStarted = write(() => updateProfile(firebase, id, change));
    if (hasStarted) {
      onClose();
    }
  });

  return (
    <Sheet
      visible
      title={t('settings.editName')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <Card>
        <TextField
          control={control}
          name="displayName"
          kind="name"
          label={t('account.yourName')}
          hint={t('settings.nameHint')}
          autoFocus
          onSubmit={submit}
        />
      </Card>
    </Sheet>
  );
}
