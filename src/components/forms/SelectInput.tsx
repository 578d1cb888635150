import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { Option, OptionValue } from '../types';
import { DropdownSelect } from './DropdownSelect';
import type { InputProps } from './FieldFrame';
import { WheelSelect } from './WheelSelect';

export interface SelectInputProps<Value extends OptionValue> extends InputProps {
  options: readonly Option<Value>[];
  /** The placeholder shows while it matches no option. */
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
}

export function SelectInput<Value extends OptionValue>(
  props: SelectInputProps<Value>,
): ReactElement {
  return Platform.OS === 'ios' ? <WheelSelect {...props} /> : <DropdownSelect {...props} />;
}
