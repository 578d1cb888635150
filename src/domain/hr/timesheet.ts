import type { Day } from '../dates/days';
import type { Month } from '../dates/months';
import { type Attendance, type AttendanceCode, type Cells, GRID_PAGE_SIZE } from './attendance';
import type { PersonnelFile, Terms } from './employee';
import { termsOn } from './terms';

/** A phone prints a large company's month in parts, each of this many pages of the grid. */
export const GRID_PAGES_PER_TIMESHEET = 10;
export const TIMESHEET_SIZE = GRID_PAGES_PER_TIMESHEET * GRID_PAGE_SIZE;

/** The printed sheet is in Romanian whatever the app's language, since inspectors read it. */
export const ROMANIAN_CODES: Record<AttendanceCode, string> = {
  W: 'P',
  V: 'CO',
  ML: 'CM',
  CL: 'CIC',
  A: 'A',
};
export const ROMANIAN_MEANINGS: Record<AttendanceCode, string> = {
  W: 'prezent',
  V: 'concediu de odihnă',
  ML: 'concediu medical',
  CL: 'îngrijire copil',
  A: 'absent',
};

type Shift = Pick<Terms, 'startTime' | 'hoursPerDay'>;

export interface TimesheetRow {
  name: string;
  jobTitle: string;
  cells: Cells;
  /** The contract's hours, for each day worked. */
  shifts: Record<Day, Shift>;
}

/** The record of daily hours, with their start and end, that Labour Code art. 119 asks for. */
export interface Timesheet {
  month: Month;
  closed: boolean;
  rows: TimesheetRow[];
  /** More people follow, in the next part. */
  continues: boolean;
}

export function endTimeOf({ startTime, hoursPerDay }: Shift): string {
  const [hour, minutes] = startTime.split(':');
  return `${String((Number(hour) + hoursPerDay) % 24).padStart(2, '0')}:${minutes}`;
}

export function timesheetRowOf({
  employee,
  cells,
  file,
}: Attendance & { file: PersonnelFile }): TimesheetRow {
  const shifts = Object.keys(cells)
    .filter(day => cells[day] === 'W')
    .map(day => {
      const { startTime, hoursPerDay } = termsOn(file.terms, day);
      return [day, { startTime, hoursPerDay }];
    });
  const { name, jobTitle } = employee;
  return { name, jobTitle, cells, shifts: Object.fromEntries(shifts) };
}
