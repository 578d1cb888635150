import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Day } from '../../../domain/dates/days';
import { monthOf } from '../../../domain/dates/months';
import type { Week } from '../../../domain/hr/weeks';
import { spacing } from '../../../theme';

/** The gap between two days lies inside their columns, so that each is 44 points on a small phone. */
export const HALF_GAP = 2;

interface WeekColumnsProps {
  week: Week;
  children(day: Day): ReactNode;
}

/** Seven equal columns. Those of the neighbouring month stay empty. */
export function WeekColumns({ week, children }: WeekColumnsProps): ReactElement {
  return (
    <View style={styles.row}>
      {week.days.map((day, weekday) => (
        <View key={weekday} style={styles.column}>
          {monthOf(day) === week.month && children(day)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  column: { flex: 1 },
});
