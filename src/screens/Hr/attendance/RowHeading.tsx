import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Text, Touchable } from '../../../components';
import { type Attendance, ATTENDANCE_CODES, countOf } from '../../../domain/hr/attendance';
import { type Week, weekTotalsOf } from '../../../domain/hr/weeks';
import { dotted } from '../../../domain/text/dotted';
import { spacing, TOUCH_TARGET } from '../../../theme';

interface RowHeadingProps {
  attendance: Attendance;
  week: Week;
  onPress(): void;
}

/** An employee's name, with the totals of the week and of the month. */
export function RowHeading({ attendance, week, onPress }: RowHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { employee, cells } = attendance;
  const { worked, due } = weekTotalsOf(attendance, week);
  const totals = ATTENDANCE_CODES.filter(code => countOf(cells, code) > 0).map(
    code => `${countOf(cells, code)} ${t(`hr.attendance.codes.${code}`)}`,
  );
  return (
    <Touchable
      accessibilityHint={t('hr.attendance.range')}
      onPress={onPress}
      style={styles.heading}
    >
      <Row>
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {employee.name}
        </Text>
        <Text variant="caption" muted>
          {t('hr.attendance.worked', { worked, count: due })}
        </Text>
      </Row>
      <Text variant="caption" muted>
        {t('hr.attendance.monthTotals', {
          totals: dotted(...totals) || t('hr.attendance.unmarked'),
        })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.md },
  name: { flex: 1 },
});
