import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ActionSheet, Button, IconButton, Row, type SheetAction } from '../../../components';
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
  const [shown, setShown] = useState<'menu' | 'calendar' | null>(null);
  const { week, page, marks } = grid;
  const { fill, close, reopen } = useMonthActions(week.month, marks);
  const print = useTimesheetExport(grid);
  const nextWhileOpen = useIsComplete(grid) ? close : fill;
  const payroll: SheetAction = {
    icon: 'account-cash-outline',
    label: t('payroll.title'),
    onPress: () => navigation.navigate('Payroll', { id: week.month }),
  };
  const hide = (): void => setShown(null);

  function goTo(day: Day): void {
    hide();
    onGoTo(day);
  }

  return (
    <>
      <Row weights={[1, 0]} align="center">
        <Button
          {...(page.isClosed ? payroll : nextWhileOpen)}
          busy={[fill, close, reopen, print].some(({ busy }) => busy)}
        />
        <IconButton
          icon="dots-horizontal"
          label={t('common.moreActions')}
          onPress={() => setShown('menu')}
        />
      </Row>
      <ActionSheet
        visible={shown === 'menu'}
        title={t('hr.attendance.title', { month: formatMonth(week.month, language) })}
        actions={[
          ...(page.isClosed ? [isAccountant && reopen] : [fill, close]),
          print,
          {
            icon: 'calendar-search',
            label: t('hr.attendance.goToDate'),
            onPress: () => setShown('calendar'),
          },
        ]}
        onClose={hide}
      />
      {shown === 'calendar' && <DatePicker value={week.from} onPick={goTo} onDismiss={hide} />}
    </>
  );
}
