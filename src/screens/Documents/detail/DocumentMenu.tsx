import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderMenu } from '../../../components';
import type { CompanyDocument } from '../../../domain/documents/document';
import { useCall } from '../../../hooks/useCall';
import { useStoredFile } from '../../../hooks/useStoredFile';
import { RefileSheet } from './RefileSheet';
import { RenameSheet } from './RenameSheet';

export function DocumentMenu({ document }: { document: CompanyDocument }): ReactElement {
  const { t } = useTranslation();
  const stored = useStoredFile();
  const archive = useCall('documents', 'archive');
  const reread = useCall('documents', 'reread');
  const [sheet, setSheet] = useState<'rename' | 'refile' | null>(null);
  const close = (): void => setSheet(null);
  const documentId = document.id;

  return (
    <>
      <HeaderMenu
        title={t('documents.one')}
        actions={[
          {
            icon: 'share-variant',
            label: t('common.share'),
            onPress: () => stored.share(document),
          },
          {
            icon: 'pencil-outline',
            label: t('documents.detail.rename'),
            onPress: () => setSheet('rename'),
          },
          {
            icon: 'folder-move-outline',
            label: t('documents.detail.refile'),
            onPress: () => setSheet('refile'),
          },
          document.status !== 'ready' && {
            icon: 'refresh',
            label: t('documents.detail.reread'),
            onPress: () => reread.run({ documentId }),
          },
          !document.archived && {
            icon: 'archive-outline',
            label: t('common.archive'),
            subtitle: t('documents.detail.archiveHint'),
            onPress: () => archive.run({ documentId }),
          },
        ]}
      />
      {sheet === 'rename' && <RenameSheet document={document} onClose={close} />}
      {sheet === 'refile' && <RefileSheet document={document} onClose={close} />}
    </>
  );
}
