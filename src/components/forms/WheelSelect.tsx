import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppTheme } from '../../theme';
import { Button } from '../display/Button';
import { Sheet } from '../layout/Sheet';
import type { OptionValue } from '../types';
import { PressableInput } from './PressableInput';
import type { SelectInputProps } from './SelectInput';

/** iOS's picker is a tall wheel, so it opens in a sheet and its choice counts once confirmed. */
export function WheelSelect<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...input
}: SelectInputProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const [visible, setVisible] = useState(false);
  const [position, setPosition] = useState(0);
  const chosen = options.find(option => option.value === value);

  function open(): void {
    setPosition(chosen ? options.indexOf(chosen) : 0);
    setVisible(true);
  }

  function finish(): void {
    setVisible(false);
    onChange(options[position].value);
  }

  return (
    <View>
      <PressableInput {...input} icon="menu-down" value={chosen?.label} onPress={open} />
      <Sheet
        visible={visible}
        title={input.label}
        onClose={() => setVisible(false)}
        footer={
          <Button label={t('common.done')} disabled={options.length === 0} onPress={finish} />
        }
      >
        <Picker
          accessibilityLabel={input.label}
          selectedValue={String(position)}
          onValueChange={(_, index) => setPosition(index)}
          itemStyle={{ color: palette.text }}
        >
          {options.map((option, index) => (
            <Picker.Item key={String(option.value)} value={String(index)} label={option.label} />
          ))}
        </Picker>
      </Sheet>
    </View>
  );
}
