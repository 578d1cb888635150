import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { DateInput, type DateInputProps } from './DateInput';
import { type FieldProps, useField } from './useField';

interface OwnProps extends Omit<DateInputProps, 'value' | 'error' | 'onChange' | 'onClear'> {
  /** Adds a button that sets the field to null. */
  clearable?: boolean;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  clearable,
  ...input
}: FieldProps<Values, Output> & OwnProps): ReactElement {
  const { value, error, onChange } = useField({ control, name });
  return (
    <DateInput
      {...input}
      value={value ?? null}
      error={error}
      onChange={onChange}
      onClear={clearable ? () => onChange(null) : undefined}
    />
  );
}
