import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { uploadedSource } from '../../../api/documents';
import { IconTile, ListCard } from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import { useLiveList } from '../../../hooks/useLiveList';
import { DocumentCard } from '../DocumentCard';
import { UploadCard } from '../upload/UploadCard';
import { useUploads } from '../upload/useUploads';

const ABSENCES = {
  loading: 'common.loading',
  failed: 'common.loadFailed',
  ready: 'documents.attachment.notArrived',
} as const;

/** A post's file, whether it is still on this phone or already among the company's documents. */
export function Attachment({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const upload = useUploads().waiting.find(({ payload }) => payload.id === id);
  const { items, status } = useLiveList(uploadedSource(useCompany().id, id));
  if (items.length > 0) {
    return <DocumentCard document={items[0]} />;
  }
  if (upload) {
    return <UploadCard upload={upload} />;
  }
  return (
    <ListCard
      leading={<IconTile icon="paperclip" tone="neutral" size="medium" />}
      title={t('documents.attachment.title')}
      subtitle={t(ABSENCES[status])}
    />
  );
}
