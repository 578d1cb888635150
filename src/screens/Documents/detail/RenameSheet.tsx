import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Sheet, TextField } from '../../../components';
import { type CompanyDocument, namingSchema } from '../../../domain/documents/document';
import { useCall } from '../../../hooks/useCall';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

interface RenameSheetProps {
  document: CompanyDocument;
  onClose(): void;
}

export function RenameSheet({ document, onClose }: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  const rename = useCall('documents', 'rename');
  const { control, handleSubmit, formState } = useSchemaForm(namingSchema, { name: document.name });
  const submit = handleSubmit(({ name }) => rename.run({ documentId: document.id, name }, onClose));
  return (
    <Sheet
      visible
      title={t('documents.detail.rename')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={rename.busy} onPress={submit} />}
    >
      <Card>
        <TextField
          autoFocus
          control={control}
          name="name"
          label={t('documents.detail.name')}
          onSubmit={submit}
        />
      </Card>
    </Sheet>
  );
}
