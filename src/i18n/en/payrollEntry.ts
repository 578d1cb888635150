import type * as romanian from '../ro/payrollEntry';
import type { Translation } from '../Translation';

export const entry: Translation<typeof romanian.entry> = {
  additions: 'Extras and bonuses',
  permanentExtrasHint: 'Gross, for a whole month. They carry on into later months.',
  bonus: 'Bonuses (gross)',
  overtimeHours: 'Overtime hours',
  overtimePercent: 'Hourly premium',
  vacationLeft: 'Vacation left, by the attendance',
  unusedVacationDays: 'Vacation days not taken',
  unusedVacationHint: 'They are paid when the contract ends. Type 0 if there are none.',
  certificates: 'Medical leave',
  certificatesHint: 'Enter a certificate and its continuations as one period.',
  removeCertificate: 'Remove the certificate',
  ordinaryIllness: 'Ordinary illness (code 01)',
  ordinaryIllnessHint: 'With no hospital stay, and outside the national health programmes.',
  priorIncome: 'Gross income of earlier months',
  priorIncomeHint:
    'Months with no closed payroll in Răboj, including those at other employers. Count the days worked, on vacation or on medical leave.',
  priorDays: 'Days {{month}}',
  manualTitle: 'A case that is not calculated',
  manual: 'Enter the figures by hand',
  manualHint: 'Your figures replace the calculation for this employee, in this month.',
};

export const gaps: Translation<typeof romanian.gaps> = {
  certificateMissing: {
    name: 'Medical certificate missing',
    help: 'The attendance has medical leave. Confirm the dates and the kind on the certificate.',
  },
  certificateUnmarked: {
    name: 'Certificate and attendance differ',
    help: 'The certificate covers days that are not marked ML. Correct its dates or the attendance.',
  },
  extraDays: {
    name: 'Days worked over the norm',
    help: 'Enter the overtime hours to pay, or 0 if time off makes up for them.',
  },
  incomeMissing: {
    name: 'Earlier income missing',
    help: 'Sick pay is worked out from the last six months. Fill in those that are missing.',
  },
  manualOutdated: {
    name: 'Manual figures need a check',
    help: 'The month’s facts changed after the figures were entered. Check them and save again.',
  },
  otherSickLeave: {
    name: 'Medical leave not covered',
    help: 'This medical leave is not calculated. Enter the figures by hand.',
  },
  overWithheld: {
    name: 'More withheld than earned',
    help: 'The advance and the withholdings are more than the net pay. Lower them.',
  },
  shortHistory: {
    name: 'Insurance period incomplete',
    help: 'One of the last six months has no income. Check the entitlement and enter the figures by hand.',
  },
  ticketOverCeiling: {
    name: 'Meal ticket over the legal limit',
    help: 'Correct the ticket or the limit in the legal values, or enter the figures by hand.',
  },
  unusedVacation: {
    name: 'Vacation to settle',
    help: 'The contract ends this month. Enter how many vacation days are left to pay.',
  },
};

export const remarks: Translation<typeof romanian.remarks> = {
  belowMinimumWage: 'The base salary is below the legal minimum for the contract’s hours.',
  illnessBeganEarlier:
    'The illness began in a month with no closed payroll. Check that those days were paid at the same rate.',
  turns26: 'Turns 26: this is the last month that can get the young person’s deduction.',
  withheldOverHalf: 'Withholdings are over half of the net pay, the Labour Code’s limit.',
};
