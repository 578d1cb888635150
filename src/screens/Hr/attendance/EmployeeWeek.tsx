import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Divider, Text, Touchable } from '../../../components';
import type { Day } from '../../../domain/dates/days';
import { nextCode, withMark } from '../../../domain/hr/attendance';
import { isEmployedOn } from '../../../domain/hr/employee';
import { type Week, weekTotalsOf } from '../../../domain/hr/weeks';
import { useStable } from '../../../hooks/useStable';
import { marksAhead, type MarksStore } from '../../../store/marksStore';
import { spacing, TOUCH_TARGET } from '../../../theme';
import { DayCell } from './DayCell';
import type { RangeStart } from './RangeSheet';
import type { GridRow } from './useGridPage';
import { WeekColumns } from './WeekColumns';

interface EmployeeWeekProps {
  row: GridRow;
  week: Week;
  marks: MarksStore;
  mayEdit(): boolean;
  onRange(start: RangeStart): void;
}

function NameAndDays({ row, week, marks, mayEdit, onRange }: EmployeeWeekProps): ReactElement {
  const { t } = useTranslation();
  const { id: employeeId, name } = row.employee;
  const ahead = useStore(
    marks,
    useShallow(state => marksAhead(state.marks, employeeId, row.revision)),
  );
  const attendance = ahead.reduce(withMark, row);
  const { worked, due } = weekTotalsOf(attendance, week);

  function tap(day: Day): void {
    if (mayEdit()) {
      const code = nextCode(day, attendance.cells[day]);
      marks.getState().add({ employeeId, from: day, to: day, code });
    }
  }

  function startRange(day: Day): void {
    if (mayEdit()) {
      onRange({ attendance, day });
    }
  }

  return (
    <View>
      <Touchable
        accessibilityHint={t('hr.attendance.range')}
        onPress={() => startRange(week.from)}
        style={styles.heading}
      >
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" muted>
          {t('hr.attendance.worked', { worked, count: due })}
        </Text>
      </Touchable>
      <View style={styles.days}>
        <WeekColumns week={week}>
          {day =>
            isEmployedOn(row.employee, day) && (
              <DayCell
                name={name}
                day={day}
                code={attendance.cells[day]}
                onPress={() => tap(day)}
                onLongPress={() => startRange(day)}
              />
            )
          }
        </WeekColumns>
      </View>
      <Divider />
    </View>
  );
}

const MemoisedNameAndDays = memo(NameAndDays);

/** A snapshot remakes every row's objects. Only a row whose content differs is drawn again. */
export function EmployeeWeek({ row, ...rest }: EmployeeWeekProps): ReactElement {
  return <MemoisedNameAndDays row={useStable(row)} {...rest} />;
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: 2,
  },
  name: { flex: 1 },
  days: { minHeight: TOUCH_TARGET, marginBottom: 6 },
});
