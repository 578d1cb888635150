import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, PagedList } from '../../components';
import { targetOf } from '../../domain/feed/post';
import type { RecordRef } from '../../domain/records/RecordRef';
import { useAcrossCompanies } from '../../hooks/useAcrossCompanies';
import { nameAmong } from '../../i18n/nameAmong';
import { GistRow } from '../Feed/GistRow';

interface ActivityListProps {
  onOpen(companyId: string, record: RecordRef): void;
}

/** The latest posts of all the user's companies. */
export function ActivityList({ onOpen }: ActivityListProps): ReactElement {
  const { t } = useTranslation();
  const { value, ...state } = useAcrossCompanies('feed', 'activity', {});
  return (
    <PagedList
      list={{ ...state, items: value ?? [], hasMore: false, loadMore: state.retry }}
      renderItem={post => (
        <Card onPress={() => onOpen(post.companyId, targetOf(post))}>
          <GistRow post={post} nameOf={nameAmong(t, post.names)} origin={post.companyName} />
        </Card>
      )}
      empty={{ icon: 'forum-outline', message: t('feed.clients.noActivity') }}
    />
  );
}
