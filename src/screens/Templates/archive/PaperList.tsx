import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { archiveSource } from '../../../api/templates';
import { type EmptyStateProps, IconTile, ListCard, PagedList } from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import { formatDay } from '../../../domain/dates/format';
import {
  type ArchiveFilter,
  type GeneratedDocument,
  storedFileOf,
} from '../../../domain/templates/archive';
import { dotted } from '../../../domain/text/dotted';
import { useLiveList } from '../../../hooks/useLiveList';
import { useStoredFile } from '../../../hooks/useStoredFile';
import { DOC_TYPE_LOOKS } from '../looks';

interface PaperListProps {
  filter: ArchiveFilter;
  empty: EmptyStateProps;
  header?: ReactNode;
}

export function PaperList({ filter, empty, header }: PaperListProps): ReactElement {
  const { t } = useTranslation();
  const papers = useLiveList(archiveSource(useCompany().id, filter));
  const stored = useStoredFile();
  const [openedId, setOpenedId] = useState<string | null>(null);

  function open(paper: GeneratedDocument): void {
    if (!stored.busy) {
      setOpenedId(paper.id);
      stored.open(storedFileOf(paper));
    }
  }

  const cardOf = (paper: GeneratedDocument): ReactElement => (
    <ListCard
      leading={<IconTile {...DOC_TYPE_LOOKS[paper.docType]} />}
      title={paper.title}
      subtitle={dotted(
        t('templates.archive.entry', { number: paper.number, date: formatDay(paper.date) }),
        paper.employeeName,
      )}
      trailing={
        stored.busy &&
        openedId === paper.id && <ActivityIndicator aria-label={t('common.loading')} />
      }
      onPress={() => open(paper)}
    />
  );

  return <PagedList list={papers} renderItem={cardOf} empty={empty} header={header} />;
}
