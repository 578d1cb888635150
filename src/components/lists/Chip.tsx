import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { radii, spacing, TOUCH_TARGET, useAppTheme } from '../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import type { Action } from '../types';

interface ChipProps extends Action {
  selected?: boolean;
}

export function Chip({
  label,
  selected,
  icon = selected ? 'check' : undefined,
  onPress,
}: ChipProps): ReactElement {
  const { palette } = useAppTheme();
  const primary = palette.tones.primary.text;
  const color = selected ? palette.onTone : palette.muted;
  const colors = selected
    ? { backgroundColor: primary, borderColor: primary }
    : { backgroundColor: palette.card, borderColor: palette.divider };
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={selected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.pill, colors]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  label: { fontSize: 13 },
});
