import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type IconName, radii, type Tone, TOUCH_TARGET, useAppTheme } from '../../theme';
import { Counter, labelWithCount } from './Counter';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  tone?: Tone;
  /** Without the tinted square. */
  plain?: boolean;
  /** For a toggle: tells a screen reader whether it is on. */
  selected?: boolean;
  count?: number;
  disabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  plain,
  tone = plain ? 'neutral' : 'primary',
  selected,
  count,
  disabled,
  onPress,
}: IconButtonProps): ReactElement {
  const { palette } = useAppTheme();
  return (
    <Touchable
      aria-label={labelWithCount(label, count)}
      aria-selected={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, !plain && { backgroundColor: palette.tones[tone].tint }]}
    >
      <Icon name={icon} size={22} tone={tone} />
      <Counter count={count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
