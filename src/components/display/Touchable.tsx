import type { ReactElement, ReactNode } from 'react';
import {
  type AccessibilityProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { DISABLED_OPACITY } from '../../theme';

interface TouchableProps extends AccessibilityProps {
  onPress?(): void;
  onLongPress?(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A box that shows it was pressed. Without `onPress` it is a plain view. */
export function Touchable({
  onPress,
  onLongPress,
  disabled,
  style,
  children,
  ...accessibility
}: TouchableProps): ReactElement {
  if (!onPress) {
    return (
      <View {...accessibility} style={style}>
        {children}
      </View>
    );
  }
  return (
    <TouchableRipple
      role="button"
      {...accessibility}
      borderless
      disabled={disabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[style, disabled && !accessibility['aria-busy'] && styles.disabled]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
});
