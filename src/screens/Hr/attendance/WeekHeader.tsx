import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { formatDayAs } from '../../../domain/dates/format';
import { holidaysOf } from '../../../domain/dates/holidays';
import { isWorkingDay } from '../../../domain/dates/workingDays';
import { dayOfMonth, type Week } from '../../../domain/hr/weeks';
import { useLanguage } from '../../../hooks/useLanguage';
import { radii, useAppTheme } from '../../../theme';
import { HALF_GAP, WeekColumns } from './WeekColumns';

export const HOLIDAY_SIGN = '*';

export function WeekHeader({ week }: { week: Week }): ReactElement {
  const language = useLanguage();
  const shade = { backgroundColor: useAppTheme().palette.tones.neutral.tint };
  const holidays = holidaysOf(week.month);
  return (
    <View style={styles.header}>
      <WeekColumns week={week}>
        {day => (
          <View style={[styles.day, !isWorkingDay(day) && shade]}>
            <Text variant="caption" muted style={styles.weekday}>
              {formatDayAs(day, 'EEEEEE', language)}
            </Text>
            <Text variant="label" bold muted={!isWorkingDay(day)}>
              {dayOfMonth(day)}
              {holidays.includes(day) && HOLIDAY_SIGN}
            </Text>
          </View>
        )}
      </WeekColumns>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 6 },
  day: {
    alignItems: 'center',
    marginHorizontal: HALF_GAP,
    paddingVertical: 2,
    borderRadius: radii.sm,
  },
  weekday: { textTransform: 'capitalize' },
});
