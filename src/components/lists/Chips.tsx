import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Strip } from '../layout/Strip';
import type { Option, OptionValue } from '../types';
import { Chip } from './Chip';

interface ChipsProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  /** The chosen one, or several. */
  value: Value | readonly Value[];
  /** Runs onto more lines, as in a card or a sheet, instead of scrolling sideways. */
  wrap?: boolean;
  /** Gets the value of the chip that was pressed. */
  onChange(value: NoInfer<Value>): void;
}

export function Chips<Value extends OptionValue>({
  options,
  value,
  wrap,
  onChange,
}: ChipsProps<Value>): ReactElement {
  const chosen = Array.isArray(value) ? value : [value];
  const chips = options.map(option => (
    <Chip
      key={String(option.value)}
      label={option.label}
      selected={chosen.includes(option.value)}
      onPress={() => onChange(option.value)}
    />
  ));
  if (wrap) {
    return <View style={styles.wrapped}>{chips}</View>;
  }
  return <Strip>{chips}</Strip>;
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
