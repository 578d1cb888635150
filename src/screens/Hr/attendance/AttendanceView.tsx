import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Loaded, Stepper } from '../../../components';
import { addDays, type Day } from '../../../domain/dates/days';
import { workingDaysOf } from '../../../domain/dates/workingDays';
import { formatWeek, weekAround } from '../../../domain/hr/weeks';
import { dotted } from '../../../domain/text/dotted';
import { useLanguage } from '../../../hooks/useLanguage';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { PAGE_MARGIN, spacing } from '../../../theme';
import { Grid } from './Grid';
import { Legend } from './Legend';
import { MonthActions } from './MonthActions';
import { hasOtherPages, useGridPage } from './useGridPage';
import { useMarks } from './useMarks';

interface AttendanceViewProps {
  /** Any day of the week to show. */
  day: Day;
  onGoTo(day: Day): void;
}

export function AttendanceView({ day, onGoTo }: AttendanceViewProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const week = useMemo(() => weekAround(day), [day]);
  const page = useGridPage(week.month);
  const marks = useMarks(week.month);

  return (
    <View style={styles.view}>
      <Stepper
        title={formatWeek(week, language)}
        subtitle={dotted(
          page.isClosed !== null &&
            t(page.isClosed ? 'hr.attendance.closed' : 'hr.attendance.open'),
          t('hr.workingDays', { count: workingDaysOf(week.month).length }),
        )}
        previousLabel={t('hr.attendance.previousWeek')}
        nextLabel={t('hr.attendance.nextWeek')}
        onPrevious={() => onGoTo(addDays(week.from, -1))}
        onNext={() => onGoTo(addDays(week.to, 1))}
      />
      <Loaded live={page.rows}>
        {rows =>
          rows.length > 0 || hasOtherPages(page) || page.isClosed ? (
            <>
              <Grid week={week} page={page} rows={rows} marks={marks} />
              <Legend />
              <MonthActions week={week} page={page} rows={rows} marks={marks} onGoTo={onGoTo} />
            </>
          ) : (
            <EmptyState
              icon="calendar-account-outline"
              message={t('errors.hr.nobodyEmployed')}
              action={{ label: t('hr.add'), onPress: () => navigation.navigate('EmployeeForm') }}
            />
          )
        }
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
