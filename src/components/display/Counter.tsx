import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radii, spacing, TIGHT_FONT_SCALE, useAppTheme } from '../../theme';
import { Text } from './Text';

const MAX_SHOWN = 99;

interface CounterProps {
  count?: number | string;
  style?: StyleProp<ViewStyle>;
}

/** The accessible name of a control that carries a counter. */
export function labelWithCount(label: string, count?: number | string): string {
  return count ? `${label} (${count})` : label;
}

/** The red dot on the corner of an icon. It shows nothing at zero. */
export function Counter({ count, style }: CounterProps): ReactElement | null {
  const { palette } = useAppTheme();
  if (!count) {
    return null;
  }
  return (
    <View
      style={[
        styles.dot,
        { backgroundColor: palette.counter, borderColor: palette.onCounter },
        style,
      ]}
    >
      <Text
        variant="tiny"
        bold
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        style={{ color: palette.onCounter }}
      >
        {Number(count) > MAX_SHOWN ? `${MAX_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
  },
});
