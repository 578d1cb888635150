import type { ReactElement } from 'react';
import { Column, IconTile, Row, Text } from '../../components';
import type { Gist } from '../../domain/feed/post';
import { dotted } from '../../domain/text/dotted';
import { useGist } from './useGist';

interface GistRowProps {
  post: Gist;
  nameOf(userId: string): string;
  /** Who or where, shown before the time. */
  origin?: string;
  lines?: number;
}

export function GistRow({ post, nameOf, origin, lines = 2 }: GistRowProps): ReactElement {
  const { icon, tone, title, detail, moment } = useGist(post, nameOf);
  return (
    <Row gap="md">
      <IconTile icon={icon} tone={tone} />
      <Column flex={1} gap="none">
        <Text variant="label" numberOfLines={lines}>
          {title}
        </Text>
        <Text variant={'text' in post ? 'detail' : 'caption'} numberOfLines={lines}>
          {detail}
        </Text>
        <Text variant="caption" muted>
          {dotted(origin, moment)}
        </Text>
      </Column>
    </Row>
  );
}
