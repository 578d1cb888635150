import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Card, FloatingButton, PagedList } from '../../components';
import { USUAL_FILTERS } from '../../domain/documents/search';
import type { PickedFile } from '../../services/uploads';
import { DocumentCard } from './DocumentCard';
import { DocumentsToolbar } from './list/DocumentsToolbar';
import { useDocuments } from './list/useDocuments';
import { SourceSheet } from './upload/SourceSheet';
import { UploadCard } from './upload/UploadCard';
import { UploadSheet } from './upload/UploadSheet';
import { useUploads } from './upload/useUploads';
import { useDocumentsAttention } from './useDocumentsAttention';

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState(USUAL_FILTERS);
  const [isChoosing, setChoosing] = useState(false);
  const [picked, setPicked] = useState<PickedFile[] | null>(null);
  const { documents, isSearch } = useDocuments(typed, filters);
  const { waiting } = useUploads();
  const [toConfirm] = useDocumentsAttention();
  const add = { label: t('documents.add'), onPress: () => setChoosing(true) };

  const header = [
    toConfirm && !isSearch && (
      <Card key="toConfirm" divided>
        <ActionRow {...toConfirm} />
      </Card>
    ),
    ...waiting.map(upload => <UploadCard key={upload.sequence} upload={upload} />),
  ].filter(Boolean);

  return (
    <>
      <DocumentsToolbar typed={typed} filters={filters} onType={setTyped} onFilter={setFilters} />
      <PagedList
        list={documents}
        header={header.length > 0 && header}
        renderItem={document => <DocumentCard document={document} />}
        empty={
          isSearch
            ? { icon: 'magnify', message: t('common.noResults') }
            : {
                icon: 'file-document-plus-outline',
                title: t(filters.category ? 'documents.emptyCategory' : 'documents.empty'),
                message: t('documents.emptyHint'),
                action: add,
              }
        }
      />
      <FloatingButton {...add} />
      <SourceSheet
        multiple
        visible={isChoosing}
        title={add.label}
        onPicked={setPicked}
        onClose={() => setChoosing(false)}
      />
      {picked && (
        <UploadSheet
          files={picked}
          firstCategory={filters.category}
          onClose={() => setPicked(null)}
        />
      )}
    </>
  );
}
