import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type IconName, radii, spacing, type Tone, useAppTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View style={[styles.badge, { backgroundColor: palette.tones[tone].tint }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1, fontWeight: '500' },
});
