import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Divider } from '../../../components';
import type { Day } from '../../../domain/dates/days';
import { nextCode, withMark } from '../../../domain/hr/attendance';
import { isEmployedOn } from '../../../domain/hr/employee';
import type { Week } from '../../../domain/hr/weeks';
import { useStable } from '../../../hooks/useStable';
import { marksAhead, type MarksStore } from '../../../store/marksStore';
import { TOUCH_TARGET } from '../../../theme';
import { DayCell } from './DayCell';
import type { RangeStart } from './RangeSheet';
import { RowHeading } from './RowHeading';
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
  const { id: employeeId, name } = row.employee;
  const ahead = useStore(
    marks,
    useShallow(state => marksAhead(state.marks, employeeId, row.revision)),
  );
  const attendance = ahead.reduce(withMark, row);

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
      <RowHeading attendance={attendance} week={week} onPress={() => startRange(week.from)} />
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
  days: { minHeight: TOUCH_TARGET, marginBottom: 6 },
});
