import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { PAGE_MARGIN, radii, shadows, useAppTheme } from '../../theme';
import { Icon } from '../display/Icon';
import type { Action } from '../types';

const SIZE = 56;

/** The room that scrolling content leaves at its end, so that the button covers none of it. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + 2 * PAGE_MARGIN;

/** Starts the screen's main action. It goes after the list, as its sibling. */
export function FloatingButton({ label, icon = 'plus', onPress }: Action): ReactElement {
  const { palette } = useAppTheme();
  const colors = { backgroundColor: palette.floating, borderColor: palette.floatingRing };
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, colors, pressed && styles.pressed]}
    >
      <Icon name={icon} size={28} color={palette.onFloating} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: PAGE_MARGIN,
    bottom: PAGE_MARGIN,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 3,
    boxShadow: shadows.high,
  },
  pressed: { transform: [{ scale: 0.92 }] },
});
