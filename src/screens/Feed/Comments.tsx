import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, FailedState, Section, Skeleton, Text } from '../../components';
import { commentsAfter, type WaitingChange } from '../../domain/feed/changes';
import type { Comment, Post } from '../../domain/feed/post';
import type { LiveList } from '../../hooks/liveState';
import type { People } from '../../hooks/usePeople';
import type { OwnWriting } from './OwnWritingMenu';
import { Writing } from './Writing';

interface CommentsProps {
  post: Post;
  latest: LiveList<Comment>;
  changes: WaitingChange[];
  people: People;
  onMenu(writing: OwnWriting): void;
}

/** The latest comments, in the order that they were written. */
export function Comments({ post, latest, changes, people, onMenu }: CommentsProps): ReactElement {
  const { t } = useTranslation();
  const comments = commentsAfter([...latest.items].reverse(), changes);
  const status = post.commentCount === 0 ? 'ready' : latest.status;
  return (
    <Section title={t('feed.comments')}>
      {status === 'loading' && <Skeleton rows={1} />}
      {status === 'failed' && <FailedState problem={latest.problem} onRetry={latest.retry} />}
      {status === 'ready' && comments.length === 0 && <Text muted>{t('feed.noComments')}</Text>}
      {latest.hasMore && (
        <Button variant="text" label={t('feed.earlierComments')} onPress={latest.loadMore} />
      )}
      {comments.length > 0 && (
        <Card divided>
          {comments.map(comment => (
            <Column key={comment.id} padding="md">
              <Writing
                writing={comment}
                people={people}
                onMenu={() =>
                  onMenu({ postId: post.id, commentId: comment.id, text: comment.text })
                }
              />
            </Column>
          ))}
        </Card>
      )}
    </Section>
  );
}
