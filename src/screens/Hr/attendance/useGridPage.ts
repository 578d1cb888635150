import { useMemo, useState } from 'react';
import { attendanceMonthSource, monthStaffSource, sheetsSource } from '../../../api/hr';
import { useCompany } from '../../../context/CompanyContext';
import type { Month } from '../../../domain/dates/months';
import {
  type Attendance,
  attendanceOf,
  GRID_PAGE_SIZE,
  isOnTheRoll,
} from '../../../domain/hr/attendance';
import type { LiveValue } from '../../../hooks/liveState';
import { useLiveList } from '../../../hooks/useLiveList';
import { useLiveRecord } from '../../../hooks/useLiveRecord';

/** What the server has for one employee. */
export interface GridRow extends Attendance {
  revision: number;
}

export interface GridPage {
  /** Null until it is known. */
  isClosed: boolean | null;
  rows: LiveValue<GridRow[]>;
  /** For each page up to this one, the sort key after which it starts. */
  starts: string[];
  hasNext: boolean;
  next(): void;
  previous(): void;
}

/** Listens to one page of a month's employees, and to their sheets alone. */
export function useGridPage(month: Month): GridPage {
  const { id } = useCompany();
  const [starts, setStarts] = useState(['']);
  const after = starts[starts.length - 1];
  const record = useLiveRecord(attendanceMonthSource(id, month));
  const staff = useLiveList(monthStaffSource(id, month, after));
  const hasNext = staff.items.length > GRID_PAGE_SIZE;
  const through = hasNext ? staff.items[GRID_PAGE_SIZE - 1].sortKey : null;
  const sheets = useLiveList(
    staff.status === 'ready' ? sheetsSource(id, month, after, through) : null,
  );
  const isClosed = record.status === 'ready' ? record.value?.closed === true : null;

  const rows = useMemo(
    () =>
      staff.items.slice(0, GRID_PAGE_SIZE).flatMap(employee => {
        const sheet = sheets.items.find(({ employeeId }) => employeeId === employee.id);
        return isOnTheRoll(isClosed === true, sheet)
          ? { ...attendanceOf(employee, month, sheet?.cells), revision: sheet?.revision ?? 0 }
          : [];
      }),
    [staff.items, sheets.items, month, isClosed],
  );
  const unready = [record, staff, sheets].find(({ status }) => status !== 'ready');

  return {
    isClosed,
    rows: unready ? { ...unready, value: null } : { ...sheets, value: rows },
    starts,
    hasNext,
    next: () => through && setStarts([...starts, through]),
    previous: () => setStarts(starts.slice(0, -1)),
  };
}

export function hasOtherPages({ starts, hasNext }: GridPage): boolean {
  return starts.length > 1 || hasNext;
}
