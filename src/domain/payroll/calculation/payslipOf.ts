import { addMonths, type Month } from '../../dates/months';
import { sumOf } from '../../money/bani';
import type { Entry } from '../entry';
import { type Figures, type Gap, type Payslip, payslipIdOf } from '../payslip';
import { remarksOf, thoseThatHold, wageGapsOf } from './checks';
import { mealTicketsOf, vacationBaseMonthsOf, wagesOf } from './earnings';
import { closingTermsOf, dayCountsOf, daysMarked, type PayFacts } from './facts';
import { atRate } from './rounding';
import { sickLeaveOf, sickPayBaseMonthsOf } from './sickPay';
import { taxesOf } from './taxes';

type Assessed = Omit<Figures, 'net' | 'advance' | 'withheld' | 'toPay' | 'cam' | 'cost'>;

/** What a payslip keeps from before, beside the facts that it is calculated from. */
type Kept = Pick<Payslip, 'previousNet' | 'isEntrySaved' | 'manualBasis'>;

const NOTHING_KEPT: Kept = { previousNet: null, isEntrySaved: false, manualBasis: null };

/** The earlier months that this one's pay looks back on. Most people's has none. */
export function historyMonthsOf(facts: PayFacts): Month[] {
  const { month, entry } = facts;
  const hasVacation = daysMarked(facts, 'V').length > 0 || Boolean(entry.unusedVacationDays);
  return [
    ...new Set([
      ...(hasVacation ? vacationBaseMonthsOf(month) : []),
      ...(entry.certificates.length > 0 ? [addMonths(month, -1)] : []),
      ...sickPayBaseMonthsOf(facts),
    ]),
  ];
}

function assess(
  facts: PayFacts,
  sickPay: Pick<Figures, 'employerSickPay' | 'fundSickPay'>,
): Assessed {
  const earnings = { ...wagesOf(facts), ...sickPay, adjustment: 0 };
  const income = {
    ...earnings,
    gross: sumOf(Object.values(earnings), amount => amount),
    mealTickets: sumOf(mealTicketsOf(facts), ticket => ticket),
  };
  return { ...income, ...taxesOf(facts, income) };
}

/** Whatever the accountant adds to the gross shows as an adjustment, so the steps still add up. */
function overruled(assessed: Assessed, manual: NonNullable<Entry['manual']>): Assessed {
  const adjustment = manual.gross - manual.fundSickPay - (assessed.gross - assessed.fundSickPay);
  return { ...assessed, ...manual, adjustment };
}

function settle({ entry: { advance, withheld }, law }: PayFacts, assessed: Assessed): Figures {
  const { gross, cas, cass, tax, fundSickPay, mealTickets, casTopUp, cassTopUp } = assessed;
  const net = gross - cas - cass - tax;
  const cam = atRate(assessed.camBase, law.camRate);
  return {
    ...assessed,
    net,
    advance,
    withheld,
    toPay: net - advance - withheld,
    cam,
    // The employer advances the health fund's part, and gets it back.
    cost: gross - fundSickPay + mealTickets + cam + casTopUp + cassTopUp,
  };
}

/** One employee's month, from gross to net. */
export function payslipOf(facts: PayFacts, kept: Kept = NOTHING_KEPT): Payslip {
  const { employee, file, month, entry } = facts;
  const days = dayCountsOf(facts);
  const { employer, fund, gaps: sickGaps, ...sickLeave } = sickLeaveOf(facts);
  const assessed = assess(facts, { employerSickPay: employer, fundSickPay: fund });
  const figures = settle(facts, entry.manual ? overruled(assessed, entry.manual) : assessed);

  const basis = entry.manual && JSON.stringify([days, assessed]);
  const manualBasis = basis && (kept.manualBasis ?? basis);
  const gaps = [
    ...(entry.manual ? [] : [...sickGaps, ...wageGapsOf(facts, days)]),
    ...thoseThatHold<Gap>({
      manualOutdated: manualBasis !== basis,
      overWithheld: figures.toPay < 0,
    }),
  ];
  return {
    ...kept,
    ...sickLeave,
    id: payslipIdOf(month, employee.id),
    month,
    employeeId: employee.id,
    name: employee.name,
    jobTitle: employee.jobTitle,
    sortKey: employee.sortKey,
    nationalId: file.nationalId,
    iban: file.iban,
    baseSalary: closingTermsOf(facts).grossSalary,
    days,
    figures,
    entry,
    manualBasis,
    gaps,
    hasGaps: gaps.length > 0,
    remarks: remarksOf(facts, figures),
  };
}
