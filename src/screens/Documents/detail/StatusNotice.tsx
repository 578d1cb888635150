import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import type { CompanyDocument } from '../../../domain/documents/document';
import { useCall } from '../../../hooks/useCall';
import { describeProblem } from '../../../i18n/describeProblem';

export function StatusNotice({ document }: { document: CompanyDocument }): ReactNode {
  const { t } = useTranslation();
  const reread = useCall('documents', 'reread');
  if (document.archived) {
    return (
      <Notice tone="neutral" icon="archive-outline" message={t('documents.detail.inArchive')} />
    );
  }
  if (document.status === 'processing') {
    return <Notice icon="text-recognition" message={t('documents.detail.reading')} />;
  }
  return (
    document.problem && (
      <Notice
        tone="negative"
        title={t('documents.detail.notRead')}
        message={describeProblem(t, document.problem)}
        action={{
          icon: 'refresh',
          label: t('documents.detail.reread'),
          onPress: () => reread.run({ documentId: document.id }),
        }}
      />
    )
  );
}
