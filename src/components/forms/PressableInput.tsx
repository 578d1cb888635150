import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { type IconName, radii } from '../../theme';
import { IconButton } from '../display/IconButton';
import { Touchable } from '../display/Touchable';
import { FieldFrame, type InputProps } from './FieldFrame';
import { FieldValue } from './FieldValue';

interface PressableInputProps extends InputProps {
  /** The chosen value, in words. */
  value?: string | null;
  icon?: IconName;
  onPress(): void;
  /** Adds a button that empties the field. */
  onClear?(): void;
}

/** Looks like a field, and opens something in which to choose its value. */
export function PressableInput({
  value,
  placeholder,
  icon = 'chevron-down',
  disabled,
  onPress,
  onClear,
  ...frame
}: PressableInputProps): ReactElement {
  const { t } = useTranslation();
  const clear = value && !disabled ? onClear : undefined;

  function open(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={frame.label}
        aria-valuetext={value ?? undefined}
        accessibilityHint={frame.error || frame.hint}
        disabled={disabled}
        onPress={open}
        style={styles.target}
      >
        <FieldValue text={value} placeholder={placeholder} icon={clear ? undefined : icon} />
      </Touchable>
      {clear && (
        <IconButton
          plain
          icon="close"
          label={t('common.clearField', { label: frame.label })}
          onPress={clear}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, flexDirection: 'row', borderRadius: radii.sm },
});
