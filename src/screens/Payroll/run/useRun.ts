import { useEffect, useRef } from 'react';
import { attendanceMonthSource } from '../../../api/hr';
import { runSource } from '../../../api/payroll';
import { useCompany } from '../../../context/CompanyContext';
import type { Month } from '../../../domain/dates/months';
import { type Obstacle, obstacleTo, type PayrollRun } from '../../../domain/payroll/run';
import type { LiveValue } from '../../../hooks/liveState';
import { useCall } from '../../../hooks/useCall';
import { useLiveRecord } from '../../../hooks/useLiveRecord';

export interface Calculation {
  busy: boolean;
  start(): void;
}

interface RunState {
  live: LiveValue<PayrollRun>;
  obstacle: Obstacle | null;
  calculation: Calculation;
}

/** A month's run. If it is missing or out of date when it is opened, it is calculated at once. */
export function useRun(month: Month): RunState {
  const { id } = useCompany();
  const run = useLiveRecord(runSource(id, month));
  const attendance = useLiveRecord({ ...attendanceMonthSource(id, month), saved: false });
  const calculate = useCall('payroll', 'calculate');
  const hasOpened = useRef(false);

  const live = attendance.status === 'ready' ? run : { ...attendance, value: null };
  const isKnown = live.status === 'ready';
  const obstacle = isKnown ? obstacleTo(month, run.value, attendance.value) : null;
  const start = (): void => {
    calculate.run({ month });
  };

  useEffect(() => {
    if (obstacle === 'unfinished' && !hasOpened.current) {
      start();
    }
    hasOpened.current ||= isKnown;
  });

  return { live, obstacle, calculation: { busy: calculate.busy, start } };
}
