import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type IconName, radii, type Tone, useAppTheme } from '../../theme';
import { Icon } from './Icon';

const SIZES = {
  small: { side: 34, glyph: 20, borderRadius: radii.sm },
  medium: { side: 44, glyph: 24, borderRadius: radii.md },
  large: { side: 72, glyph: 36, borderRadius: radii.xl },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconTile({ icon, tone = 'primary', size = 'small' }: IconTileProps): ReactElement {
  const backgroundColor = useAppTheme().palette.tones[tone].tint;
  const { side, glyph, borderRadius } = SIZES[size];
  return (
    <View style={[styles.tile, { width: side, height: side, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={glyph} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
