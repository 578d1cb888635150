import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, type Tone, useAppTheme } from '../../theme';

export const FIELD_HEIGHT = 46;
export const FIELD_PADDING = 10;

interface FieldState {
  focused?: boolean;
  invalid?: boolean;
}

interface FieldOutlineProps extends FieldState {
  corners?: keyof typeof radii;
  children: ReactNode;
}

export function fieldTone({ focused, invalid }: FieldState): Tone | undefined {
  if (invalid) {
    return 'negative';
  }
  return focused ? 'primary' : undefined;
}

/** The line is drawn behind the content, so that it thickens on focus without moving anything. */
export function FieldOutline({
  corners = 'sm',
  children,
  ...state
}: FieldOutlineProps): ReactElement {
  const { palette } = useAppTheme();
  const tone = fieldTone(state);
  const line = {
    backgroundColor: palette.card,
    borderColor: tone ? palette.tones[tone].text : palette.outline,
    borderRadius: radii[corners],
    borderWidth: state.focused ? 2 : 1,
  };
  return (
    <View>
      <View style={[StyleSheet.absoluteFill, line]} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', minHeight: FIELD_HEIGHT },
});
