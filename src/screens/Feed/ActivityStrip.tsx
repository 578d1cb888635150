import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { postsSource } from '../../api/feed';
import { Card, Section, Strip } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { peopleIn, targetOf } from '../../domain/feed/post';
import { useLiveList } from '../../hooks/useLiveList';
import { usePeople } from '../../hooks/usePeople';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useOpenRecord } from '../../navigation/useOpenRecord';
import { GistRow } from './GistRow';

const MAX_SHOWN = 8;

/** The dashboard's live view of the feed. Its listener is the feed's own first page. */
export function ActivityStrip(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openRecord = useOpenRecord();
  const posts = useLiveList(postsSource(useCompany().id)).items.slice(0, MAX_SHOWN);
  const { nameOf, loading } = usePeople(peopleIn(posts));
  if (loading || posts.length === 0) {
    return null;
  }
  const seeFeed = (): void => navigation.navigate('Tabs', { screen: 'Feed' });
  return (
    <Section title={t('feed.activity')} action={{ label: t('feed.seeFeed'), onPress: seeFeed }}>
      <Strip>
        {posts.map(post => (
          <Card key={post.id} style={styles.card} onPress={() => openRecord(targetOf(post))}>
            <GistRow post={post} nameOf={nameOf} lines={1} />
          </Card>
        ))}
      </Strip>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { width: 292 },
});
