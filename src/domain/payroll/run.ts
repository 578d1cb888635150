import type { Instant } from '../dates/days';
import type { Month } from '../dates/months';
import type { AttendanceMonth } from '../hr/attendance';
import { sumOf } from '../money/bani';
import { objectOf } from '../records/objectOf';
import { atRate } from './calculation/rounding';
import { FIRST_TABLED_MONTH, isLawConfirmed, type LegalValues } from './law';
import { FIGURES, type Figures, type Payslip } from './payslip';

/** What a run's payslips add up to. */
interface Tally {
  figures: Figures;
  headcount: number;
  withGaps: number;
  /** Those who were not in last month's run, and those whose net pay differs from it. */
  joined: number;
  changed: number;
}

export interface PayrollRun {
  id: Month;
  /** The id again, because a list cannot be ordered by ids, latest first. */
  month: Month;
  /** A run stays `calculating` if it is interrupted, until it is calculated again. */
  status: 'calculating' | 'open' | 'closed';
  /** Moves with every change to a payslip, so that only the figures on screen can be closed. */
  revision: number;
  law: LegalValues;
  /** Null while the values are the tables' own. */
  lawConfirmedBy: string | null;
  /** When the attendance that it was calculated from was closed. */
  attendanceAt: Instant | null;
  tally: Tally;
  previous: { totals: Figures; headcount: number } | null;
}

export const EMPTY_TALLY: Tally = {
  figures: objectOf(FIGURES, () => 0),
  headcount: 0,
  withGaps: 0,
  joined: 0,
  changed: 0,
};

export function newRun(month: Month, law: LegalValues): PayrollRun {
  return {
    id: month,
    month,
    status: 'calculating',
    revision: 0,
    law,
    lawConfirmedBy: null,
    attendanceAt: null,
    tally: EMPTY_TALLY,
    previous: null,
  };
}

export function netChangeOf({ figures, previousNet }: Payslip): number {
  return figures.net - (previousNet ?? figures.net);
}

/** Counts payslips in or, with a sign of -1, out. */
export function tallied(tally: Tally, payslips: Payslip[], sign: 1 | -1 = 1): Tally {
  const count = (holds: (payslip: Payslip) => boolean): number =>
    sign * payslips.filter(holds).length;
  return {
    figures: objectOf(
      FIGURES,
      figure => tally.figures[figure] + sign * sumOf(payslips, ({ figures }) => figures[figure]),
    ),
    headcount: tally.headcount + sign * payslips.length,
    withGaps: tally.withGaps + count(({ hasGaps }) => hasGaps),
    joined: tally.joined + count(({ previousNet }) => previousNet === null),
    changed: tally.changed + count(payslip => netChangeOf(payslip) !== 0),
  };
}

/** CAM is owed on the company's whole base, so it can differ from the sum of the payslips'. */
export function totalsOf({ tally: { figures }, law }: PayrollRun): Figures {
  const cam = atRate(figures.camBase, law.camRate);
  return { ...figures, cam, cost: figures.cost - figures.cam + cam };
}

/** How many of last month's people are not in this run. */
export function leaversOf({ tally, previous }: PayrollRun): number {
  return previous ? previous.headcount - (tally.headcount - tally.joined) : 0;
}

export type Obstacle = 'beforeTables' | 'attendanceOpen' | 'lawUnconfirmed' | 'unfinished';

/** The first thing that keeps a month from having an up-to-date run. */
export function obstacleTo(
  month: Month,
  run: PayrollRun | null,
  attendance: AttendanceMonth | null,
): Obstacle | null {
  if (month < FIRST_TABLED_MONTH) {
    return 'beforeTables';
  }
  if (!attendance?.closed) {
    return 'attendanceOpen';
  }
  if (!run?.lawConfirmedBy && !isLawConfirmed(month)) {
    return 'lawUnconfirmed';
  }
  const isCurrent = run?.attendanceAt === attendance.changedAt && run.status !== 'calculating';
  return isCurrent ? null : 'unfinished';
}
