import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Sheet } from '../../../components';
import { type CompanyDocument, filingOf } from '../../../domain/documents/document';
import { useCall } from '../../../hooks/useCall';
import { FilingFields } from './FilingFields';

interface RefileSheetProps {
  document: CompanyDocument;
  onClose(): void;
}

export function RefileSheet({ document, onClose }: RefileSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useCall('documents', 'confirm');
  const [filing, setFiling] = useState(filingOf(document));
  const save = (): Promise<void> => confirm.run({ documentId: document.id, ...filing }, onClose);
  return (
    <Sheet
      visible
      title={t('documents.detail.refile')}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={confirm.busy} onPress={save} />}
    >
      <Card gap="md">
        <FilingFields document={document} filing={filing} onChange={setFiling} />
      </Card>
    </Sheet>
  );
}
