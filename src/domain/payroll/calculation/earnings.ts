import type { Day } from '../../dates/days';
import { addMonths, type Month, monthsBetween } from '../../dates/months';
import { workingDaysOf } from '../../dates/workingDays';
import { contractDaysOf } from '../../hr/employee';
import { termsOn } from '../../hr/terms';
import { type Bani, shareOf, sumOf } from '../../money/bani';
import type { Figures } from '../payslip';
import { activeDaysOf, closingTermsOf, daysMarked, isLeaving, type PayFacts } from './facts';
import { wholeLei } from './rounding';

type RegularPay = Pick<Figures, 'salary' | 'permanentExtras'>;
type Wages = RegularPay &
  Pick<Figures, 'vacationPay' | 'vacationCompensation' | 'overtime' | 'bonus'>;

/** Oldest first. */
export function monthsBefore(month: Month, count: number): Month[] {
  return monthsBetween(addMonths(month, -count), addMonths(month, -1));
}

export function vacationBaseMonthsOf(month: Month): Month[] {
  return monthsBefore(month, 3);
}

function salariesOn({ file }: PayFacts, days: Day[]): Bani {
  return sumOf(days, day => termsOn(file.terms, day).grossSalary);
}

/** Each working day earns its share of the salary in force on that day. */
function regularPayFor(facts: PayFacts, days: Day[]): RegularPay {
  const norm = workingDaysOf(facts.month).length;
  return {
    salary: wholeLei(salariesOn(facts, days), 1, norm),
    permanentExtras: wholeLei(facts.entry.permanentExtras, days.length, norm),
  };
}

function totalOf({ salary, permanentExtras }: RegularPay): Bani {
  return salary + permanentExtras;
}

/** Labour Code art. 150(2): the daily average of salary and permanent extras over three months. */
function averagePayFor(facts: PayFacts, dayCount: number): Bani {
  const months = vacationBaseMonthsOf(facts.month).map(month => {
    const days = contractDaysOf(facts.employee, month);
    const { entry } = facts.history.find(payslip => payslip.month === month) ?? facts;
    const monthlyPays = salariesOn(facts, days) + entry.permanentExtras * days.length;
    return { days: days.length, pay: shareOf(monthlyPays, 1, workingDaysOf(month).length) };
  });
  const pay = sumOf(months, month => month.pay);
  const days = sumOf(months, month => month.days);
  return days === 0 ? 0 : wholeLei(pay, dayCount, days);
}

/** Labour Code art. 150(1): never less than those days would have earned at work. */
function vacationPayOf(facts: PayFacts, forDaysWorked: RegularPay): Bani {
  const dayCount = daysMarked(facts, 'V').length;
  if (dayCount === 0) {
    return 0;
  }
  const atWork = totalOf(regularPayFor(facts, activeDaysOf(facts))) - totalOf(forDaysWorked);
  return Math.max(averagePayFor(facts, dayCount), atWork);
}

/** Labour Code art. 146(3): vacation not taken is paid only when the contract ends. */
function vacationCompensationOf(facts: PayFacts): Bani {
  const { unusedVacationDays, permanentExtras } = facts.entry;
  if (!unusedVacationDays || !isLeaving(facts)) {
    return 0;
  }
  const monthlyPay = closingTermsOf(facts).grossSalary + permanentExtras;
  const atWork = wholeLei(monthlyPay, unusedVacationDays, workingDaysOf(facts.month).length);
  return Math.max(averagePayFor(facts, unusedVacationDays), atWork);
}

/** Labour Code art. 123: each hour at the month's hourly rate, plus the premium. */
function overtimeOf(facts: PayFacts): Bani {
  const { overtimeHours, overtimePercent } = facts.entry;
  if (!overtimeHours) {
    return 0;
  }
  const { grossSalary, hoursPerDay } = closingTermsOf(facts);
  const normHours = workingDaysOf(facts.month).length * hoursPerDay;
  return wholeLei(grossSalary, overtimeHours * (100 + overtimePercent), normHours * 100);
}

export function wagesOf(facts: PayFacts): Wages {
  const forDaysWorked = regularPayFor(facts, daysMarked(facts, 'W'));
  return {
    ...forDaysWorked,
    vacationPay: vacationPayOf(facts, forDaysWorked),
    vacationCompensation: vacationCompensationOf(facts),
    overtime: overtimeOf(facts),
    bonus: wholeLei(facts.entry.bonus),
  };
}

/** Law 165/2018: one ticket for each day worked. */
export function mealTicketsOf({ cells, file }: PayFacts): Bani[] {
  const worked = Object.keys(cells).filter(day => cells[day] === 'W');
  return worked.map(day => termsOn(file.terms, day).mealTicket);
}
