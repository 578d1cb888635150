import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, Column, IconButton, Row, Text } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import type { MaybePending } from '../../domain/feed/changes';
import { passagesOf } from '../../domain/feed/mentions';
import type { Comment } from '../../domain/feed/post';
import { dotted } from '../../domain/text/dotted';
import { useMoment } from '../../hooks/useMoment';
import type { People } from '../../hooks/usePeople';

interface WritingProps {
  writing: MaybePending<Comment>;
  people: People;
  isNew?: boolean;
  /** Offered to its author only. */
  onMenu(): void;
}

/** A message or a comment, under its author's name. */
export function Writing({ writing, people, isNew, onMenu }: WritingProps): ReactElement {
  const { t } = useTranslation();
  const { authorId, text, createdAt, editedAt, isPending } = writing;
  const isOwn = useProfile().id === authorId;
  const moment = useMoment(createdAt);
  const name = people.nameOf(authorId);
  const isAccountant = people.people.some(each => each.id === authorId && each.isAccountant);
  const menuLabel = t(`feed.own.${'kind' in writing ? 'message' : 'comment'}.menu`);
  return (
    <Column>
      <Row gap="md">
        <Avatar name={name} size="small" tone={isAccountant ? 'info' : 'primary'} />
        <Column flex={1} gap="none">
          <Text variant="label">{name}</Text>
          <Text variant="caption" muted>
            {dotted(isAccountant && t('feed.accountant'), moment, !!editedAt && t('feed.edited'))}
          </Text>
        </Column>
        {isNew && <Badge label={t('feed.new')} tone="primary" />}
        {isOwn && <IconButton plain icon="dots-horizontal" label={menuLabel} onPress={onMenu} />}
      </Row>
      {text !== '' && (
        <Text selectable>
          {passagesOf(text).map((passage, index) =>
            'text' in passage ? (
              passage.text
            ) : (
              <Text key={index} tone="primary" bold>
                @{people.nameOf(passage.userId)}
              </Text>
            ),
          )}
        </Text>
      )}
      {isPending && (
        <Row>
          <Badge label={t('common.pending')} tone="warning" icon="clock-outline" />
        </Row>
      )}
    </Column>
  );
}
