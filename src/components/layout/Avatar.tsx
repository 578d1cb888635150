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
  /** In the header, where the band's colours take the tone's place. */
  onBand?: boolean;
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
  onBand,
  label = name,
  onPress,
}: AvatarProps): ReactElement {
  const { palette } = useAppTheme();
  const { text: color, tint: backgroundColor } = onBand
    ? { text: palette.band, tint: palette.onBandMuted }
    : palette.tones[tone];
  const { side, borderRadius, variant } = SIZES[size];
  const tile = (
    <View
      aria-hidden
      style={[styles.centered, { width: side, height: side, borderRadius, backgroundColor }]}
    >
      <Text variant={variant} bold maxFontSizeMultiplier={TIGHT_FONT_SCALE} style={{ color }}>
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
