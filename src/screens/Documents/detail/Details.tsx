import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Section } from '../../../components';
import { dayInBucharest, timeInBucharest } from '../../../domain/dates/bucharest';
import { formatDay } from '../../../domain/dates/format';
import type { CompanyDocument } from '../../../domain/documents/document';
import { formatSize } from '../../../domain/documents/files';
import { dotted } from '../../../domain/text/dotted';
import { usePeople } from '../../../hooks/usePeople';

export function Details({ document }: { document: CompanyDocument }): ReactElement {
  const { t } = useTranslation();
  const { nameOf } = usePeople([document.uploadedBy]);
  const { category, type, mime, sizeBytes, pageCount, createdAt } = document;
  const file = dotted(
    mime.split('/')[1].toUpperCase(),
    mime === 'application/pdf' &&
      pageCount !== null &&
      t('documents.detail.pages', { count: pageCount }),
    formatSize(sizeBytes),
  );
  const added = dotted(formatDay(dayInBucharest(createdAt)), timeInBucharest(createdAt));
  return (
    <Section title={t('documents.detail.title')}>
      <Card>
        {document.confirmed && category && (
          <>
            <DetailRow
              label={t('documents.category')}
              value={t(`documents.categories.${category}`)}
            />
            <DetailRow label={t('documents.type')} value={t(`documents.types.${type}`)} />
          </>
        )}
        <DetailRow label={t('documents.detail.file')} value={file} />
        <DetailRow label={t('documents.detail.addedAt')} value={added} />
        <DetailRow label={t('documents.detail.addedBy')} value={nameOf(document.uploadedBy)} />
      </Card>
    </Section>
  );
}
