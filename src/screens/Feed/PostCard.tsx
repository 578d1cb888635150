import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Chip, Column, IconButton, Row, Touchable } from '../../components';
import type { MaybePending } from '../../domain/feed/changes';
import type { Post } from '../../domain/feed/post';
import type { People } from '../../hooks/usePeople';
import { useOpenRecord } from '../../navigation/useOpenRecord';
import { Attachment } from '../Documents/attachments/Attachment';
import { GistRow } from './GistRow';
import type { OwnWriting } from './OwnWritingMenu';
import { Reactions } from './Reactions';
import { Writing } from './Writing';

interface PostCardProps {
  post: MaybePending<Post>;
  people: People;
  isNew?: boolean;
  onMenu(writing: OwnWriting): void;
  /** Left out where the comments are already in view. */
  onComments?(): void;
}

export function PostCard({ post, people, isNew, onMenu, onComments }: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const count = post.commentCount;
  const commentsLabel = count > 0 ? t('feed.commentCount', { count }) : t('feed.addComment');
  // Most events get no answer, and take less room until they do.
  const isQuiet = post.kind === 'event' && count + Object.keys(post.reactions).length === 0;
  const isCompact = isQuiet && onComments;
  return (
    <Card divided>
      {post.kind === 'message' ? (
        <Column padding="md">
          <Writing
            writing={post}
            people={people}
            isNew={isNew}
            onMenu={() => onMenu({ postId: post.id, commentId: null, text: post.text })}
          />
          {/* A row of the feed only points at its file, which would take a listener to show. */}
          {!!post.attachmentId &&
            (onComments ? (
              <Row>
                <Chip icon="paperclip" label={t('feed.attachment')} onPress={onComments} />
              </Row>
            ) : (
              <Attachment id={post.attachmentId} />
            ))}
        </Column>
      ) : (
        <Row gap="none">
          <Column flex={1}>
            <Touchable onPress={() => openRecord(post.event.subject)}>
              <Column padding="md">
                <GistRow post={post} nameOf={people.nameOf} origin={people.nameOf(post.authorId)} />
              </Column>
            </Touchable>
          </Column>
          <Column gap="none" align="center" padding="xs">
            {isNew && <Badge label={t('feed.new')} tone="primary" />}
            {isCompact && (
              <IconButton plain icon="comment-outline" label={commentsLabel} onPress={onComments} />
            )}
          </Column>
        </Row>
      )}
      {!isCompact && (
        <Row wrap justify="between" gap="none">
          <Reactions post={post} />
          {onComments && (
            <Button
              variant="text"
              icon="comment-outline"
              label={commentsLabel}
              onPress={onComments}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
