import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, shadows, spacing, TIGHT_FONT_SCALE, TOUCH_TARGET, useAppTheme } from '../../theme';
import { Text } from '../display/Text';
import { Touchable } from '../display/Touchable';
import type { Option, OptionValue } from '../types';

export interface SegmentsProps<Value extends OptionValue> {
  /** Two to five, with short labels. */
  options: readonly Option<Value>[];
  value: Value;
  /** The accessible name of the whole bar. */
  label?: string;
  onChange(value: NoInfer<Value>): void;
}

export function Segments<Value extends OptionValue>({
  options,
  value,
  label,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const { palette } = useAppTheme();
  const thumb = { backgroundColor: palette.thumb, boxShadow: shadows.low };
  // Five fill a small phone, so with large text the last moves to a second line.
  const isCrowded = options.length > 4;
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, isCrowded && styles.wrapping, { backgroundColor: palette.track }]}
    >
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isCrowded && styles.close]}
          >
            <View style={[styles.face, !isCrowded && styles.padded, chosen && thumb]}>
              <Text
                variant="label"
                muted
                tone={chosen ? 'primary' : undefined}
                align="center"
                maxFontSizeMultiplier={TIGHT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.md },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    padding: spacing.xs,
    borderRadius: radii.md,
  },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
  padded: { paddingHorizontal: spacing.xs },
  close: { paddingHorizontal: spacing.xs / 2 },
  wrapping: { flexWrap: 'wrap' },
});
