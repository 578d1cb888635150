import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type IconName, spacing, type Tone } from '../../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ActionRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon. */
  leading?: ReactNode;
  /** In place of the chevron; `null` shows neither. */
  trailing?: ReactNode;
  disabled?: boolean;
  onPress?(): void;
}

/** A row of a `divided` card. */
export function ActionRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  disabled,
  onPress,
}: ActionRowProps): ReactElement {
  const chevron = onPress && <Icon name="chevron-right" size={22} />;
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {!!subtitle && (
          <Text variant="caption" muted>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
