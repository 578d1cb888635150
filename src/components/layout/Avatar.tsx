import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, TIGHT_FONT_SCALE, type Tone, TOUCH_TARGET, useAppTheme } from '../../theme';
import { Text } from '../display/Text';
import { Touchable } from '../display/Touchable';

const SIZES = {
  small: { side: 34, borderRadius: radii.sm, variant: 'caption' },
  medium: { side: 40, borderRadius: radii.md, variant: 'label' },
  large: { side: 64, borderRadius: radii.xl, variant: 'headline' },
} as const;

interface AvatarProps {
  name: string;
  size?: keyof typeof SIZES;
  tone?: Tone;
  /** The accessible name, when it can be pressed. */
  label?: string;
  onPress?(): void;
}

function initialsOf(name: string): string {
  const words = name.split(/\s+/).map(word => word.match(/[\p{L}\d]/u)?.[0]);
  return words.filter(Boolean).slice(0, 2).join('').toUpperCase();
}

export function Avatar({
  name,
  size = 'medium',
  tone = 'primary',
  label = name,
  onPress,
}: AvatarProps): ReactElement {
  const backgroundColor = useAppTheme().palette.tones[tone].tint;
  const { side, borderRadius, variant } = SIZES[size];
  const tile = (
    <View
      aria-hidden
      style={[styles.centered, { width: side, height: side, borderRadius, backgroundColor }]}
    >
      <Text variant={variant} bold tone={tone} maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
        {initialsOf(name)}
      </Text>
    </View>
  );
  if (!onPress) {
    return tile;
  }
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.centered, styles.target]}>
      {tile}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, borderRadius: radii.md },
});
