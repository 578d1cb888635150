import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components';
import { type Post, REACTION_KINDS, whoReacted } from '../../domain/feed/post';
import { dotted } from '../../domain/text/dotted';
import type { People } from '../../hooks/usePeople';

/** Who reacted, and how. */
export function Reactors({ post, people }: { post: Post; people: People }): ReactElement | null {
  const { t } = useTranslation();
  const groups = REACTION_KINDS.map(kind => {
    const names = whoReacted(post, kind).map(people.nameOf).join(', ');
    return names && `${t(`feed.reactions.${kind}`)}: ${names}`;
  });
  return groups.some(Boolean) ? (
    <Text variant="caption" muted>
      {dotted(...groups)}
    </Text>
  ) : null;
}
