import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type IconName, radii, TOUCH_TARGET, useAppTheme } from '../../theme';
import { Counter, labelWithCount } from '../display/Counter';
import { Icon } from '../display/Icon';
import { Touchable } from '../display/Touchable';

interface HeaderButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  count?: number;
  disabled?: boolean;
  onPress(): void;
}

export function HeaderButton({
  icon,
  label,
  count,
  disabled,
  onPress,
}: HeaderButtonProps): ReactElement {
  const { palette } = useAppTheme();
  return (
    <Touchable
      aria-label={labelWithCount(label, count)}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={palette.onBand} />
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
