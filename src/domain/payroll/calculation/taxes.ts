import type { Day } from '../../dates/days';
import { workingDaysOf } from '../../dates/workingDays';
import { yearOf } from '../../dates/years';
import type { Terms } from '../../hr/employee';
import { termsOn } from '../../hr/terms';
import type { Bani } from '../../money/bani';
import type { Rate } from '../law';
import type { Figures } from '../payslip';
import { personalDeductionOf } from './deduction';
import { activeDaysOf, FULL_TIME_HOURS, fullTimeHoursOn, type PayFacts } from './facts';
import { atRate, wholeLei, wholeLeiHalvesDown } from './rounding';

type Income = Pick<Figures, 'gross' | 'mealTickets' | 'employerSickPay' | 'fundSickPay'>;
type TopUps = Pick<Figures, 'casTopUp' | 'cassTopUp'>;
type Taxes = TopUps &
  Pick<Figures, 'untaxed' | 'cas' | 'cass' | 'deduction' | 'taxBase' | 'tax' | 'camBase'>;

function wasLoweredThatYear(history: Terms[], day: Day): boolean {
  return history.some(
    ({ from, grossSalary, hoursPerDay }, index) =>
      index > 0 &&
      hoursPerDay === FULL_TIME_HOURS &&
      grossSalary < history[index - 1].grossSalary &&
      from <= day &&
      yearOf(from) === yearOf(day),
  );
}

function earnsUntaxedPartOn({ file, law }: PayFacts, day: Day): boolean {
  const { mainJob, hoursPerDay, grossSalary } = termsOn(file.terms, day);
  return (
    mainJob &&
    hoursPerDay >= fullTimeHoursOn(file, day) &&
    grossSalary === law.minimumWage &&
    !wasLoweredThatYear(file.terms, day)
  );
}

function shareFor({ month }: PayFacts, days: Day[], monthly: Bani): Bani {
  return wholeLei(monthly, days.length, workingDaysOf(month).length);
}

/** The part of the minimum wage that bears neither tax nor contributions. */
function untaxedPartOf(facts: PayFacts, gross: Bani): Bani {
  const { untaxedPart, untaxedCeiling } = facts.law;
  if (gross > untaxedCeiling) {
    return 0;
  }
  const days = activeDaysOf(facts).filter(day => earnsUntaxedPartOn(facts, day));
  return Math.min(gross, shareFor(facts, days, untaxedPart));
}

/** Fiscal Code art. 146(5^6) and 168(6^1): below the minimum base, the employer pays the gap. */
function topUpsOf(facts: PayFacts, income: Income, untaxed: Bani): TopUps {
  const { law, file } = facts;
  const days = activeDaysOf(facts).filter(day => !termsOn(file.terms, day).minimumBaseExempt);
  const wages = income.gross - income.employerSickPay - income.fundSickPay;
  // Rounding alone can leave a part month at the minimum wage one leu under the base.
  if (wages >= shareFor(facts, days, law.minimumWage)) {
    return { casTopUp: 0, cassTopUp: 0 };
  }
  const minimumBase = shareFor(facts, days, law.minimumWage - law.untaxedPart);
  const gapFrom = (base: Bani, rate: Rate): Bani =>
    Math.max(0, atRate(minimumBase, rate) - atRate(base, rate));
  return {
    casTopUp: gapFrom(wages - untaxed, law.casRate),
    cassTopUp: gapFrom(wages - untaxed + income.mealTickets, law.cassRate),
  };
}

/** Meal tickets bear CASS and tax, but neither CAS nor CAM. */
export function taxesOf(facts: PayFacts, income: Income): Taxes {
  const { law } = facts;
  const { gross, mealTickets, fundSickPay } = income;
  const untaxed = untaxedPartOf(facts, gross);
  const base = gross - untaxed;
  const cas = atRate(base, law.casRate);
  const cass = atRate(base + mealTickets, law.cassRate);
  const taxable = wholeLeiHalvesDown(base + mealTickets - cas - cass);
  const deduction = Math.min(personalDeductionOf(facts, gross + mealTickets), taxable);
  const taxBase = taxable - deduction;
  return {
    untaxed,
    cas,
    cass,
    deduction,
    taxBase,
    tax: atRate(taxBase, law.taxRate),
    camBase: base - fundSickPay,
    ...topUpsOf(facts, income, untaxed),
  };
}
