import { type Month, monthOf } from '../../dates/months';
import type { Bani } from '../../money/bani';
import type { Rate } from '../law';
import { birthdayAt, closingTermsOf, type PayFacts } from './facts';
import { atRate } from './rounding';

// Fiscal Code art. 77. The rates are of the minimum wage.
const RATES_BY_DEPENDANTS: Rate[] = [20_00, 25_00, 30_00, 35_00, 45_00];
const STEP: Bani = 50_00;
const RATE_LOST_PER_STEP: Rate = 50;
const MAX_OVER_MINIMUM: Bani = 2000_00;
const YOUTH_RATE: Rate = 15_00;
const YOUTH_AGE = 26;
const PER_SCHOOL_CHILD: Bani = 100_00;

/** The month of the 26th birthday, which still gets the young person's deduction. */
export function lastYouthMonthOf({ file }: PayFacts): Month {
  return monthOf(birthdayAt(YOUTH_AGE, file));
}

/** `income` is the gross with the meal tickets. */
export function personalDeductionOf(facts: PayFacts, income: Bani): Bani {
  const { minimumWage } = facts.law;
  const { mainJob, dependants, schoolChildren } = closingTermsOf(facts);
  if (!mainJob) {
    return 0;
  }
  const forChildren = schoolChildren * PER_SCHOOL_CHILD;
  const overMinimum = Math.max(0, income - minimumWage);
  if (overMinimum > MAX_OVER_MINIMUM) {
    return forChildren;
  }
  const fullRate = RATES_BY_DEPENDANTS[Math.min(dependants, RATES_BY_DEPENDANTS.length - 1)];
  const basic = atRate(minimumWage, fullRate - Math.ceil(overMinimum / STEP) * RATE_LOST_PER_STEP);
  const forYouth = facts.month <= lastYouthMonthOf(facts) ? atRate(minimumWage, YOUTH_RATE) : 0;
  return basic + forYouth + forChildren;
}
