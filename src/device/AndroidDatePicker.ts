import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { fromLocalDate, toLocalDate } from '../domain/dates/days';
import type { DatePickerProps } from './Device';

const MONDAY = 1;

/** The library's component would reset the open dialog whenever its parent renders. */
export function AndroidDatePicker({ value, min, max, onPick, onDismiss }: DatePickerProps): null {
  const pick = useEffectEvent(onPick);
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(value),
      minimumDate: min ? toLocalDate(min) : undefined,
      maximumDate: max ? toLocalDate(max) : undefined,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => pick(fromLocalDate(date)),
      onDismiss: () => dismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [value, min, max]);

  return null;
}
