import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useToast } from '../../../components';
import { type CompanyDocument, type Filing } from '../../../domain/documents/document';
import { useCall } from '../../../hooks/useCall';
import { useStoredFile } from '../../../hooks/useStoredFile';

interface NextStepProps {
  document: CompanyDocument;
  /** The category and type that wait for the user's word. */
  proposal: Filing | null;
}

/** What the document needs next: restoring, confirming or booking. Otherwise it can be shared. */
export function NextStep({ document, proposal }: NextStepProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const stored = useStoredFile();
  const confirm = useCall('documents', 'confirm');
  const restore = useCall('documents', 'restore');
  const documentId = document.id;

  if (document.archived) {
    return (
      <Button
        icon="archive-arrow-up-outline"
        label={t('documents.detail.restore')}
        busy={restore.busy}
        onPress={() => restore.run({ documentId })}
      />
    );
  }
  const confirmButton = proposal && (
    <Button
      label={t('common.confirm')}
      busy={confirm.busy}
      onPress={() =>
        confirm.run({ documentId, ...proposal }, () =>
          toast.success(t('documents.suggestion.confirmed')),
        )
      }
    />
  );
  if (confirmButton) {
    return confirmButton;
  }
  return (
    <Button
      icon="share-variant"
      label={t('common.share')}
      busy={stored.busy}
      onPress={() => stored.share(document)}
    />
  );
}
