import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, TOUCH_TARGET } from '../../theme';
import { Text } from '../display/Text';
import { Touchable } from '../display/Touchable';
import { Column } from '../layout/Column';
import type { InputProps } from './FieldFrame';

export interface ToggleProps extends Omit<InputProps, 'placeholder'> {
  value: boolean;
  onChange(value: boolean): void;
}

interface ToggleRowProps extends ToggleProps {
  role: 'switch' | 'checkbox' | 'radio';
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The whole row takes the tap, not only its mark. */
export function ToggleRow({
  role,
  label,
  hint,
  error,
  value,
  disabled,
  leading,
  trailing,
  onChange,
}: ToggleRowProps): ReactElement {
  const note = error || hint;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={value}
      accessibilityHint={note}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {leading}
      <Column flex={1} gap="none">
        <Text>{label}</Text>
        {!!note && (
          <Text variant="caption" muted tone={error ? 'negative' : undefined}>
            {note}
          </Text>
        )}
      </Column>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET,
    padding: spacing.xs,
    borderRadius: radii.sm,
  },
});
