import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { OptionValue } from '../types';
import { SelectInput, type SelectInputProps } from './SelectInput';
import { type FieldProps, useField } from './useField';

type OwnProps = Omit<SelectInputProps<OptionValue>, 'value' | 'error' | 'onChange'>;

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: FieldProps<Values, Output> & OwnProps): ReactElement {
  const { value, error, onChange } = useField({ control, name });
  return <SelectInput<OptionValue> {...input} value={value} error={error} onChange={onChange} />;
}
