import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OptionValue } from '../types';
import { FieldFrame } from './FieldFrame';
import { FieldValue } from './FieldValue';
import type { SelectInputProps } from './SelectInput';

/** Android's closed picker cannot be styled, so it lies unseen over the field and takes the tap. */
export function DropdownSelect<Value extends OptionValue>({
  options,
  value,
  placeholder,
  disabled,
  onChange,
  ...frame
}: SelectInputProps<Value>): ReactElement {
  const { t } = useTranslation();
  const chosen = options.find(option => option.value === value);

  function choose(key: string): void {
    const picked = options.find(option => String(option.value) === key);
    if (picked) {
      onChange(picked.value);
    }
  }

  return (
    <FieldFrame {...frame}>
      <FieldValue
        text={chosen?.label}
        placeholder={placeholder}
        icon="menu-down"
        muted={disabled}
      />
      <Picker
        mode="dropdown"
        accessibilityLabel={frame.label}
        enabled={!disabled}
        selectedValue={chosen ? String(chosen.value) : ''}
        onValueChange={choose}
        style={[StyleSheet.absoluteFill, styles.unseen]}
      >
        {!chosen && (
          <Picker.Item value="" label={placeholder ?? t('common.choose')} enabled={false} />
        )}
        {options.map(option => (
          <Picker.Item
            key={String(option.value)}
            value={String(option.value)}
            label={option.label}
          />
        ))}
      </Picker>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view that is wholly transparent.
  unseen: { opacity: 0.002 },
});
