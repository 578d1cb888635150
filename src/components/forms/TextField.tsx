import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from './TextInput';
import { type FieldProps, useField } from './useField';

type OwnProps = Omit<TextInputProps, 'value' | 'error' | 'onChange' | 'onBlur' | 'ref'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: FieldProps<Values, Output> & OwnProps): ReactElement {
  const { value, error, onChange, onBlur, ref } = useField({ control, name });
  return (
    <TextInput
      {...input}
      ref={ref}
      value={value ?? ''}
      error={error}
      onChange={onChange}
      onBlur={onBlur}
    />
  );
}
