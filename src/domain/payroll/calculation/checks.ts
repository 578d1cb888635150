import { addMonths, lastDayOf, monthOf } from '../../dates/months';
import type { DayCounts, Figures, Gap, Remark } from '../payslip';
import { lastYouthMonthOf } from './deduction';
import { mealTicketsOf } from './earnings';
import { closingTermsOf, fullTimeHoursOn, isLeaving, type PayFacts } from './facts';
import { wholeLei } from './rounding';

export function thoseThatHold<Name extends string>(checks: Partial<Record<Name, boolean>>): Name[] {
  return (Object.keys(checks) as Name[]).filter(name => checks[name]);
}

export function wageGapsOf(facts: PayFacts, days: DayCounts): Gap[] {
  const { entry, law } = facts;
  return thoseThatHold<Gap>({
    extraDays: days.extra > 0 && entry.overtimeHours === null,
    unusedVacation: isLeaving(facts) && entry.unusedVacationDays === null,
    ticketOverCeiling: mealTicketsOf(facts).some(ticket => ticket > law.mealTicketCeiling),
  });
}

/** Without last month's payslip, there is no telling whether its days are owed a higher rate. */
function isIllnessStartUnknown({ entry, history, month }: PayFacts): boolean {
  return (
    entry.certificates.some(({ from }) => monthOf(from) === addMonths(month, -1)) &&
    !history.some(payslip => payslip.month === addMonths(month, -1))
  );
}

export function remarksOf(facts: PayFacts, { net, withheld, deduction }: Figures): Remark[] {
  const { grossSalary, hoursPerDay } = closingTermsOf(facts);
  const fullTime = fullTimeHoursOn(facts.file, lastDayOf(facts.month));
  return thoseThatHold<Remark>({
    belowMinimumWage: grossSalary < wholeLei(facts.law.minimumWage, hoursPerDay, fullTime),
    illnessBeganEarlier: isIllnessStartUnknown(facts),
    turns26: deduction > 0 && facts.month === lastYouthMonthOf(facts),
    // Labour Code art. 169(4).
    withheldOverHalf: withheld * 2 > net,
  });
}
