import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, MenuButton, Row, type SheetAction } from '../../../components';
import { useIsAccountant } from '../../../context/CompanyContext';
import { useDevice } from '../../../context/ServicesContext';
import type { Day } from '../../../domain/dates/days';
import { formatMonth } from '../../../domain/dates/format';
import { isComplete, withMark } from '../../../domain/hr/attendance';
import { useLanguage } from '../../../hooks/useLanguage';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { marksAhead } from '../../../store/marksStore';
import type { GridProps } from './Grid';
import { useMonthActions } from './useMonthActions';
import { useTimesheetExport } from './useTimesheetExport';

function useIsComplete({ rows, marks }: GridProps): boolean {
  return useStore(marks, state =>
    rows.every(row =>
      isComplete(marksAhead(state.marks, row.employee.id, row.revision).reduce(withMark, row)),
    ),
  );
}

/** The button is the month's next step: fill it in, close it, then run its payroll. */
export function MonthActions({
  onGoTo,
  ...grid
}: GridProps & { onGoTo(day: Day): void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { DatePicker } = useDevice();
  const isAccountant = useIsAccountant();
  const [isPickingDay, setPickingDay] = useState(false);
  const { week, page, marks } = grid;
  const { fill, close, reopen } = useMonthActions(week.month, marks);
  const print = useTimesheetExport(grid);
  const nextWhileOpen = useIsComplete(grid) ? close : fill;
  const payroll: SheetAction = {
    icon: 'account-cash-outline',
    label: t('payroll.title'),
    onPress: () => navigation.navigate('Payroll', { id: week.month }),
  };

  function goTo(day: Day): void {
    setPickingDay(false);
    onGoTo(day);
  }

  return (
    <>
      <Row weights={[1, 0]} align="center">
        <Button
          {...(page.isClosed ? payroll : nextWhileOpen)}
          busy={[fill, close, reopen, print].some(({ busy }) => busy)}
        />
        <MenuButton
          title={t('hr.attendance.title', { month: formatMonth(week.month, language) })}
          actions={[
            ...(page.isClosed ? [isAccountant && reopen] : [fill, close]),
            print,
            {
              icon: 'calendar-search',
              label: t('hr.attendance.goToDate'),
              onPress: () => setPickingDay(true),
            },
          ]}
        />
      </Row>
      {isPickingDay && (
        <DatePicker value={week.from} onPick={goTo} onDismiss={() => setPickingDay(false)} />
      )}
    </>
  );
}
