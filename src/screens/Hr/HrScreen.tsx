import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments, Toolbar } from '../../components';
import { monthOf } from '../../domain/dates/months';
import { workingDaysOf } from '../../domain/dates/workingDays';
import { useToday } from '../../hooks/useToday';
import type { TabRoutes } from '../../navigation/types';
import { RunList } from '../Payroll/RunList';
import { CertificatesView } from '../Templates/certificates/CertificatesView';
import { AttendanceView } from './attendance/AttendanceView';
import { EmployeeList } from './EmployeeList';
import { ReportView } from './report/ReportView';

const VIEWS = ['employees', 'attendance', 'payroll', 'certificates', 'reports'] as const;

export function HrScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Hr'>): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('employees');
  const [day, setDay] = useState(useToday());
  const requestedMonth = route.params?.month;

  useEffect(() => {
    if (requestedMonth) {
      setView('attendance');
      setDay(workingDaysOf(requestedMonth)[0]);
      // Cleared, so that the same month can be asked for again.
      navigation.setParams({ month: undefined });
    }
  }, [requestedMonth, navigation]);

  return (
    <>
      <Toolbar>
        <Segments
          options={VIEWS.map(value => ({ value, label: t(`hr.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </Toolbar>
      {view === 'employees' && <EmployeeList />}
      {view === 'attendance' && <AttendanceView key={monthOf(day)} day={day} onGoTo={setDay} />}
      {view === 'payroll' && <RunList />}
      {view === 'certificates' && <CertificatesView />}
      {view === 'reports' && <ReportView />}
    </>
  );
}
