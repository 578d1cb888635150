import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, spacing, type Tone, TOUCH_TARGET, useAppTheme } from '../../theme';
import type { Action } from '../types';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps extends Action {
  variant?: 'primary' | 'tonal' | 'text' | 'danger';
  tone?: Tone;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  tone = variant === 'danger' ? 'negative' : 'primary',
  busy,
  disabled,
  onPress,
}: ButtonProps): ReactElement {
  const { palette } = useAppTheme();
  const { text, tint } = palette.tones[tone];
  const isFilled = variant === 'primary' || variant === 'danger';
  const color = isFilled ? palette.onTone : text;
  const box = variant !== 'text' && [styles.box, { backgroundColor: isFilled ? text : tint }];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, box]}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {!busy && icon && <Icon name={icon} color={color} />}
      <Text
        variant={box ? 'strong' : 'label'}
        bold
        align="center"
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  box: { minHeight: 48, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
