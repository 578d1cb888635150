import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../context/ServicesContext';
import type { Day } from '../../domain/dates/days';
import { formatDay } from '../../domain/dates/format';
import { useToday } from '../../hooks/useToday';
import type { InputProps } from './FieldFrame';
import { PressableInput } from './PressableInput';

export interface DateInputProps extends InputProps {
  value: Day | null;
  min?: Day;
  max?: Day;
  onChange(day: Day): void;
  /** Adds a button that empties the field. */
  onClear?(): void;
}

function nearestAllowed(day: Day, min?: Day, max?: Day): Day {
  if (min && day < min) {
    return min;
  }
  return max && day > max ? max : day;
}

export function DateInput({ value, min, max, onChange, ...input }: DateInputProps): ReactElement {
  const { DatePicker } = useDevice();
  const today = useToday();
  const [picking, setPicking] = useState(false);

  function pick(day: Day): void {
    setPicking(false);
    onChange(day);
  }

  return (
    <View>
      <PressableInput
        {...input}
        icon="calendar-blank-outline"
        value={value && formatDay(value)}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <DatePicker
          value={nearestAllowed(value || today, min, max)}
          min={min}
          max={max}
          onPick={pick}
          onDismiss={() => setPicking(false)}
        />
      )}
    </View>
  );
}
