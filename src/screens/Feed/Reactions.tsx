import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, labelWithCount, Row, Text, Touchable } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { type Post, REACTION_KINDS, type ReactionKind, whoReacted } from '../../domain/feed/post';
import { type IconName, radii, spacing, TOUCH_TARGET } from '../../theme';
import { useQueueChange } from './useFeedChanges';

const ICONS: Record<ReactionKind, { chosen: IconName; plain: IconName }> = {
  like: { chosen: 'thumb-up', plain: 'thumb-up-outline' },
  thanks: { chosen: 'heart', plain: 'heart-outline' },
  done: { chosen: 'check-circle', plain: 'check-circle-outline' },
};

/** Pressing one's own reaction takes it back, and pressing another replaces it. */
export function Reactions({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const queue = useQueueChange();
  const own = post.reactions[useProfile().id];
  const react = (kind: ReactionKind | null): Promise<void> =>
    queue({ type: 'react', postId: post.id, commentId: null, kind });
  return (
    <Row gap="none">
      {REACTION_KINDS.map(kind => {
        const count = whoReacted(post, kind).length;
        const isOwn = kind === own;
        const tone = isOwn ? 'primary' : 'neutral';
        return (
          <Touchable
            key={kind}
            aria-label={labelWithCount(t(`feed.reactions.${kind}`), count)}
            aria-selected={isOwn}
            onPress={() => react(isOwn ? null : kind)}
            style={styles.button}
          >
            <Icon name={ICONS[kind][isOwn ? 'chosen' : 'plain']} tone={tone} />
            {count > 0 && (
              <Text variant="label" tone={tone}>
                {count}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    gap: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
