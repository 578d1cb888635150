import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type FieldProps, useField } from '../../components';
import type { Customer } from '../../domain/customers/customer';
import { CustomerInput } from './CustomerInput';

/** A form's field that holds a customer's id. */
export function CustomerField<Values extends FieldValues, Output>({
  onPick,
  ...field
}: FieldProps<Values, Output> & { onPick?(customer: Customer): void }): ReactElement {
  const { value, error, onChange } = useField(field);

  function pick(customer: Customer): void {
    onChange(customer.id);
    onPick?.(customer);
  }

  return <CustomerInput canAdd value={value || null} error={error} onChange={pick} />;
}
