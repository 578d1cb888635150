import type { Month } from '../dates/months';
import type { Span } from '../dates/spans';
import type { Cnp } from '../identifiers/cnp';
import type { Bani } from '../money/bani';
import type { Entry } from './entry';

/** They add up to the gross. */
export const EARNINGS = [
  'salary',
  'permanentExtras',
  'vacationPay',
  'vacationCompensation',
  'overtime',
  'bonus',
  'employerSickPay',
  'fundSickPay',
  'adjustment',
] as const;

export const FIGURES = [
  ...EARNINGS,
  'gross',
  'mealTickets',
  'untaxed',
  'cas',
  'cass',
  'deduction',
  'taxBase',
  'tax',
  'net',
  'advance',
  'withheld',
  'toPay',
  'camBase',
  'cam',
  'casTopUp',
  'cassTopUp',
  'cost',
] as const;

export type Figure = (typeof FIGURES)[number];
export type Figures = Record<Figure, Bani>;

/** What keeps a payslip from being right, and so its run from closing. */
export type Gap =
  | 'certificateMissing'
  | 'certificateUnmarked'
  | 'extraDays'
  | 'incomeMissing'
  | 'manualOutdated'
  | 'otherSickLeave'
  | 'overWithheld'
  | 'shortHistory'
  | 'ticketOverCeiling'
  | 'unusedVacation';

/** Worth the accountant's look, though the figures stand. */
export type Remark = 'belowMinimumWage' | 'illnessBeganEarlier' | 'turns26' | 'withheldOverHalf';

export const DAY_KINDS = ['worked', 'vacation', 'sick', 'childcare', 'absent', 'extra'] as const;

/** `extra` are the days worked beyond the month's norm. */
export type DayCounts = Record<(typeof DAY_KINDS)[number], number>;

/** One illness, as far as it is paid in one month. */
export interface SickPay extends Span {
  percent: number;
  dailyBase: Bani;
  hasUnpaidDay: boolean;
  employerDays: number;
  fundDays: number;
  /** Added for last month's days, when a continuation has raised the rate. */
  arrears: Bani;
}

/** It holds all that its papers show, so that nothing outside it can alter a closed run. */
export interface Payslip {
  id: string;
  month: Month;
  employeeId: string;
  name: string;
  jobTitle: string;
  sortKey: string;
  nationalId: Cnp;
  iban: string | null;
  baseSalary: Bani;
  days: DayCounts;
  figures: Figures;
  /** Null for someone who was not in last month's run. */
  previousNet: Bani | null;
  sickPay: SickPay[];
  /** Medical leave in the attendance that no certificate covers yet. */
  uncertified: Span[];
  /** The months whose income a sick pay still needs. */
  missingIncome: Month[];
  entry: Entry;
  /** Until the accountant saves it, the entry follows last month's. */
  isEntrySaved: boolean;
  /** What the calculation gave when the manual figures were entered. */
  manualBasis: string | null;
  gaps: Gap[];
  hasGaps: boolean;
  remarks: Remark[];
}

export function payslipIdOf(month: Month, employeeId: string): string {
  return `${month}_${employeeId}`;
}

export function paidDaysOf({ worked, vacation, sick }: DayCounts): number {
  return worked + vacation + sick;
}
