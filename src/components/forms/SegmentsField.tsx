import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Text } from '../display/Text';
import { Column } from '../layout/Column';
import { Segments, type SegmentsProps } from '../lists/Segments';
import type { OptionValue } from '../types';
import { type FieldProps, useField } from './useField';

type OwnProps = Omit<SegmentsProps<OptionValue>, 'value' | 'onChange'>;

export function SegmentsField<Values extends FieldValues, Output>({
  control,
  name,
  ...segments
}: FieldProps<Values, Output> & OwnProps): ReactElement {
  const { value, error, onChange } = useField({ control, name });
  return (
    <Column gap="xs">
      <Segments<OptionValue> {...segments} value={value} onChange={onChange} />
      {!!error && (
        <Text variant="caption" tone="negative">
          {error}
        </Text>
      )}
    </Column>
  );
}
