import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, TIGHT_FONT_SCALE, useAppTheme } from '../../theme';
import { Counter, labelWithCount } from '../display/Counter';
import { Text } from '../display/Text';
import { Touchable } from '../display/Touchable';

interface TabProps {
  label: string;
  renderIcon: BottomTabNavigationOptions['tabBarIcon'];
  count?: number | string;
  focused: boolean;
  onPress(): void;
}

export function Tab({ label, renderIcon, count, focused, onPress }: TabProps): ReactElement {
  const { palette } = useAppTheme();
  const { primary } = palette.tones;
  const color = focused ? primary.text : palette.muted;
  return (
    <Touchable
      role="tab"
      aria-label={labelWithCount(label, count)}
      aria-selected={focused}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, { backgroundColor: focused ? primary.tint : palette.card }]}>
        {renderIcon?.({ focused, color, size: 22 })}
        <Counter count={count} style={styles.counter} />
      </View>
      <Text
        variant="tiny"
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        style={{ color }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Each grows from its own width, so that the longest label fits on a narrow phone.
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 6, borderRadius: radii.md },
  pill: {
    width: 46,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
  },
  counter: { top: -2, right: 0 },
});
