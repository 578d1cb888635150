import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Icon, IconTile, Row, Text } from '../../components';
import type { Post } from '../../domain/feed/post';
import type { People } from '../../hooks/usePeople';
import { useGist } from './useGist';

interface NewCommentProps {
  post: Post;
  people: People;
  onPress(): void;
}

/** Leads to an unread comment, whose post may lie far down the feed. */
export function NewComment({ post, people, onPress }: NewCommentProps): ReactElement | null {
  const { t } = useTranslation();
  const { detail } = useGist(post, people.nameOf);
  const [seenThrough, setSeenThrough] = useState(0);
  if (seenThrough >= post.lastAt) {
    return null;
  }

  function open(): void {
    setSeenThrough(post.lastAt);
    onPress();
  }

  return (
    <Card onPress={open}>
      <Row gap="md">
        <IconTile icon="comment-text-outline" />
        <Column flex={1} gap="none">
          <Text variant="label" tone="primary">
            {t('feed.newComment', { name: people.nameOf(post.lastBy) })}
          </Text>
          <Text variant="caption" muted numberOfLines={1}>
            {detail}
          </Text>
        </Column>
        <Icon name="chevron-right" />
      </Row>
    </Card>
  );
}
