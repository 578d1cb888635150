import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { commentsSource } from '../../api/feed';
import { Column, EmptyState, Loaded, Screen, useLeaveGuard } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { MAX_COMMENT_LENGTH, peopleIn } from '../../domain/feed/post';
import { useLiveList } from '../../hooks/useLiveList';
import { usePeople } from '../../hooks/usePeople';
import type { ScreenProps } from '../../navigation/types';
import { CommentBox } from './CommentBox';
import { Comments } from './Comments';
import { type OwnWriting, OwnWritingMenu } from './OwnWritingMenu';
import { PostCard } from './PostCard';
import { Reactors } from './Reactors';
import { RefusedChanges } from './RefusedChanges';
import { useDraft } from './useDraft';
import { useWaitingChanges } from './useFeedChanges';
import { usePost } from './usePost';

export function PostScreen({ route, navigation }: ScreenProps<'Post'>): ReactElement {
  const { t } = useTranslation();
  const postId = route.params.id;
  const company = useCompany();
  const changes = useWaitingChanges().filter(change => change.postId === postId);
  const live = usePost(postId, changes);
  const comments = useLiveList(commentsSource(company.id, postId));
  const people = usePeople(peopleIn(live.value ? [live.value, ...comments.items] : []));
  const draft = useDraft(people, MAX_COMMENT_LENGTH);
  const leave = useLeaveGuard(draft.text !== '');
  const [chosen, setChosen] = useState<OwnWriting | null>(null);
  const scroller = useRef<ScrollView>(null);

  function showOwnComment(): void {
    if (changes.some(({ type }) => type === 'comment')) {
      scroller.current?.scrollToEnd();
    }
  }

  const canType = live.value !== null || draft.typed !== '';
  const deleted = (
    <EmptyState icon="message-off-outline" tone="neutral" message={t('errors.feed.deleted')} />
  );
  return (
    <Screen
      title={t('feed.thread')}
      subtitle={company.name}
      scroll={false}
      footer={canType && <CommentBox postId={postId} draft={draft} />}
    >
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={showOwnComment}
      >
        <Column gap="md" padding="lg">
          <Loaded
            live={people.loading ? { ...live, value: null, status: 'loading' } : live}
            missing={deleted}
          >
            {post => (
              <>
                <PostCard post={post} people={people} onMenu={setChosen} />
                <Reactors post={post} people={people} />
                <Comments
                  post={post}
                  latest={comments}
                  changes={changes}
                  people={people}
                  onMenu={setChosen}
                />
              </>
            )}
          </Loaded>
          <RefusedChanges people={people} postId={postId} />
        </Column>
      </ScrollView>
      <OwnWritingMenu
        writing={chosen}
        people={people}
        onClose={() => setChosen(null)}
        onRemoved={({ commentId }) => commentId === null && leave(navigation.goBack)}
      />
    </Screen>
  );
}
