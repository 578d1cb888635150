import { addDays, daysBetween } from '../../dates/days';
import { addMonths, type Month, monthOf } from '../../dates/months';
import { isWithin, overlap, type Span } from '../../dates/spans';
import { addWorkingDays } from '../../dates/workingDays';
import { type Bani, shareOf, sumOf } from '../../money/bani';
import type { Certificate, PriorIncome } from '../entry';
import { isLawConfirmed, legalValuesOf } from '../law';
import { type Gap, paidDaysOf, type SickPay } from '../payslip';
import { monthsBefore } from './earnings';
import { daysMarked, type PayFacts } from './facts';
import { wholeLei } from './rounding';

/** OUG 158/2005 art. 10 and 12. */
const BASE_MONTHS = 6;
const MAX_MINIMUM_WAGES = 12;
const EMPLOYER_DAYS = 5;

/** Law 141/2025: the rate follows the length of the whole illness. */
const RATES_BY_LENGTH_FROM = '2025-08-01';

/** OUG 91/2025 art. II. */
const FIRST_DAY_UNPAID: Span = { from: '2026-02-01', to: '2027-12-31' };

/** Before this month, a rate that rose meant correcting the month already paid. */
const RISE_PAID_LATER_FROM: Month = '2026-07';

type Base = Omit<PriorIncome, 'month'>;

interface Shares {
  employer: Bani;
  fund: Bani;
}

type DaySplit = Pick<SickPay, 'hasUnpaidDay' | 'employerDays' | 'fundDays'>;
type PaidIllness = Shares & { pay: SickPay };

interface SickLeave extends Shares {
  sickPay: SickPay[];
  uncertified: Span[];
  missingIncome: Month[];
  gaps: Gap[];
}

function percentOf({ from, to }: Span): number {
  const calendarDays = daysBetween(from, to) + 1;
  if (calendarDays <= 7) {
    return 55;
  }
  return calendarDays <= 14 ? 65 : 75;
}

function baseMonthsOf({ from }: Span): Month[] {
  return monthsBefore(monthOf(from), BASE_MONTHS);
}

function incomeIn({ history, entry }: PayFacts, month: Month): PriorIncome | undefined {
  const payslip = history.find(each => each.month === month);
  return payslip
    ? { month, gross: payslip.figures.gross, days: paidDaysOf(payslip.days) }
    : entry.priorIncome.find(each => each.month === month);
}

function cappedIncome({ law }: PayFacts, { month, gross }: PriorIncome): Bani {
  const { minimumWage } = isLawConfirmed(month) ? legalValuesOf(month) : law;
  return Math.min(gross, MAX_MINIMUM_WAGES * minimumWage);
}

/** The employer pays the working days among five calendar days, and the health fund the rest. */
function daySplitOf(facts: PayFacts, illness: Span): DaySplit {
  const losesFirstDay = isWithin(FIRST_DAY_UNPAID, illness.from);
  const unpaidDay = losesFirstDay ? addWorkingDays(addDays(illness.from, -1), 1) : null;
  const firstFundDay = addDays(illness.from, EMPLOYER_DAYS + (losesFirstDay ? 1 : 0));
  const days = daysMarked(facts, 'ML').filter(day => isWithin(illness, day));
  const paid = days.filter(day => day !== unpaidDay);
  const fundDays = paid.filter(day => day >= firstFundDay).length;
  return {
    hasUnpaidDay: paid.length < days.length,
    employerDays: paid.length - fundDays,
    fundDays,
  };
}

function sharesOf(base: Base, percent: number, { employerDays, fundDays }: DaySplit): Shares {
  const payFor = (days: number): Bani => wholeLei(base.gross, percent * days, base.days * 100);
  const employer = payFor(employerDays);
  return { employer, fund: payFor(employerDays + fundDays) - employer };
}

function lastMonthsPartOf({ history, month }: PayFacts, illness: Span): SickPay | undefined {
  return history
    .find(payslip => payslip.month === addMonths(month, -1))
    ?.sickPay.find(part => overlap(part, illness));
}

/** Whether last month was paid at another rate, in a way that this month cannot make good. */
function needsCorrection(facts: PayFacts, illness: Span): boolean {
  const due = percentOf(illness);
  const paid = lastMonthsPartOf(facts, illness)?.percent ?? due;
  return paid > due || (paid < due && facts.month < RISE_PAID_LATER_FROM);
}

function riseOf(facts: PayFacts, illness: Span, base: Base): Shares {
  const part = lastMonthsPartOf(facts, illness);
  if (!part) {
    return { employer: 0, fund: 0 };
  }
  const paid = sharesOf(base, part.percent, part);
  const due = sharesOf(base, percentOf(illness), part);
  return { employer: due.employer - paid.employer, fund: due.fund - paid.fund };
}

function baseIncomeOf(facts: PayFacts, illness: Span): PriorIncome[] {
  return baseMonthsOf(illness).flatMap(month => incomeIn(facts, month) ?? []);
}

function gapOf(facts: PayFacts, illness: Certificate): Gap | null {
  const isCovered = illness.isOrdinaryIllness && illness.from >= RATES_BY_LENGTH_FROM;
  if (!isCovered || needsCorrection(facts, illness)) {
    return 'otherSickLeave';
  }
  if (daysMarked(facts, 'W', 'V', 'A', 'CL').some(day => isWithin(illness, day))) {
    return 'certificateUnmarked';
  }
  const income = baseIncomeOf(facts, illness);
  if (income.length < BASE_MONTHS) {
    return 'incomeMissing';
  }
  return income.some(({ days }) => days === 0) ? 'shortHistory' : null;
}

function paidIllnessOf(facts: PayFacts, { from, to }: Span): PaidIllness {
  const illness = { from, to };
  const income = baseIncomeOf(facts, illness);
  const base = {
    gross: sumOf(income, month => cappedIncome(facts, month)),
    days: sumOf(income, ({ days }) => days),
  };
  const days = daySplitOf(facts, illness);
  const percent = percentOf(illness);
  const rise = riseOf(facts, illness, base);
  const pay = {
    ...illness,
    ...days,
    percent,
    dailyBase: shareOf(base.gross, 1, base.days),
    arrears: rise.employer + rise.fund,
  };
  return { pay, ...totalOf([sharesOf(base, percent, days), rise]) };
}

function totalOf(shares: Shares[]): Shares {
  return {
    employer: sumOf(shares, ({ employer }) => employer),
    fund: sumOf(shares, ({ fund }) => fund),
  };
}

function uncertifiedLeavesOf(facts: PayFacts): Span[] {
  const { certificates } = facts.entry;
  const days = daysMarked(facts, 'ML').filter(
    day => !certificates.some(each => isWithin(each, day)),
  );
  return facts.employee.leaves
    .filter(leave => days.some(day => isWithin(leave, day)))
    .map(({ from, to }) => ({ from, to }));
}

export function sickPayBaseMonthsOf(facts: PayFacts): Month[] {
  const illnesses = [...facts.entry.certificates, ...uncertifiedLeavesOf(facts)];
  return [...new Set(illnesses.flatMap(baseMonthsOf))].sort();
}

/** Pays ordinary illness. Whatever it cannot work out, it leaves unpaid and names as a gap. */
export function sickLeaveOf(facts: PayFacts): SickLeave {
  const { certificates } = facts.entry;
  const uncertified = uncertifiedLeavesOf(facts);
  const gaps = certificates.flatMap(illness => gapOf(facts, illness) ?? []);
  const paid = certificates
    .filter(illness => !gapOf(facts, illness))
    .map(illness => paidIllnessOf(facts, illness));
  return {
    ...totalOf(paid),
    sickPay: paid.map(({ pay }) => pay),
    uncertified,
    missingIncome: sickPayBaseMonthsOf(facts).filter(month => !incomeIn(facts, month)),
    gaps: uncertified.length > 0 ? ['certificateMissing'] : [...new Set(gaps)],
  };
}
