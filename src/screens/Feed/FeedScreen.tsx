import { type ReactElement, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { postsSource } from '../../api/feed';
import {
  Column,
  FloatingButton,
  type Option,
  PagedList,
  Segments,
  Toolbar,
} from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { postsAfter } from '../../domain/feed/changes';
import { peopleIn, type Post } from '../../domain/feed/post';
import { heldWhile } from '../../hooks/heldWhile';
import { useLiveList } from '../../hooks/useLiveList';
import { usePeople } from '../../hooks/usePeople';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { NewComment } from './NewComment';
import { type OwnWriting, OwnWritingMenu } from './OwnWritingMenu';
import { PostCard } from './PostCard';
import { RefusedChanges } from './RefusedChanges';
import { useWaitingChanges } from './useFeedChanges';
import { useNewsOfThisVisit } from './useUnread';

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const news = useNewsOfThisVisit();
  const [kind, setKind] = useState<Post['kind'] | null>(null);
  const [chosen, setChosen] = useState<OwnWriting | null>(null);
  const [listKey, scrollToTop] = useReducer((key: number) => key + 1, 0);
  const posts = useLiveList(postsSource(useCompany().id, kind));
  const people = usePeople(peopleIn([...posts.items, ...news]));
  const items = postsAfter(posts.items, useWaitingChanges()).filter(
    post => !kind || post.kind === kind,
  );

  const kinds: Option<typeof kind>[] = [
    { value: null, label: t('common.all') },
    { value: 'message', label: t('feed.messages') },
    { value: 'event', label: t('feed.eventsOnly') },
  ];
  const open = ({ id }: Post): void => navigation.navigate('Post', { id });

  function write(): void {
    // The new message has to be in view on the way back.
    setKind(kind === 'event' ? null : kind);
    scrollToTop();
    navigation.navigate('NewPost');
  }

  return (
    <Column flex={1} gap="none">
      <Toolbar>
        <Segments options={kinds} value={kind} onChange={setKind} />
      </Toolbar>
      <PagedList
        key={`${kind}-${listKey}`}
        list={heldWhile(people.loading, { ...posts, items })}
        header={
          <>
            <RefusedChanges people={people} />
            {news
              .filter(post => post.commentCount > 0 && !people.loading)
              .map(post => (
                <NewComment key={post.id} post={post} people={people} onPress={() => open(post)} />
              ))}
          </>
        }
        renderItem={post => (
          <PostCard
            post={post}
            people={people}
            isNew={news.some(({ id }) => id === post.id)}
            onMenu={setChosen}
            onComments={() => open(post)}
          />
        )}
        empty={{
          icon: 'forum-outline',
          title: t('feed.emptyTitle'),
          message: t('feed.empty'),
          action: { label: t('feed.write'), onPress: write },
        }}
      />
      <FloatingButton icon="pencil" label={t('feed.write')} onPress={write} />
      <OwnWritingMenu writing={chosen} people={people} onClose={() => setChosen(null)} />
    </Column>
  );
}
