import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { SwitchRow } from './SwitchRow';
import type { ToggleProps } from './ToggleRow';
import { type FieldProps, useField } from './useField';

type OwnProps = Omit<ToggleProps, 'value' | 'error' | 'onChange'>;

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...row
}: FieldProps<Values, Output> & OwnProps): ReactElement {
  const { value, error, onChange } = useField({ control, name });
  return <SwitchRow {...row} value={Boolean(value)} error={error} onChange={onChange} />;
}
