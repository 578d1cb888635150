import { z } from 'zod';
import { addMonths, type Month } from '../dates/months';
import { daySchema, monthSchema } from '../dates/schemas';
import { overlap, type Span } from '../dates/spans';
import { workingDaysOf } from '../dates/workingDays';
import { message } from '../errors/validation';
import { endsAfterStart, wholeNumber } from '../hr/schemas';
import { unsignedAmountSchema as amount } from '../money/schemas';

export const MAX_CERTIFICATES = 6;

/** Labour Code art. 123(2). */
const MIN_OVERTIME_PERCENT = 75;

/** An illness can last 18 months, and its base lies in the six before them. */
const INCOME_MONTHS_KEPT = 24;

/** One illness: from the first certificate's first day to the last day of its continuations. */
const certificateSchema = z
  .object({ from: daySchema, to: daySchema, isOrdinaryIllness: z.boolean() })
  .check(endsAfterStart);

export const priorIncomeSchema = z.object({
  month: monthSchema,
  gross: amount,
  days: wholeNumber(0, 31),
});

export const MANUAL_FIGURES = [
  'gross',
  'fundSickPay',
  'untaxed',
  'cas',
  'cass',
  'deduction',
  'taxBase',
  'tax',
  'camBase',
  'casTopUp',
  'cassTopUp',
] as const;

export const manualFiguresSchema = z
  .record(z.enum(MANUAL_FIGURES), amount)
  .refine(
    ({ gross, fundSickPay, cas, cass, tax }) => Math.max(fundSickPay, cas + cass + tax) <= gross,
    {
      path: ['gross'],
      error: message('payroll.overGross'),
    },
  );

/** What the accountant adds to one employee's month. A null is a question not yet answered. */
export const entrySchema = z.object({
  /** For a whole month. They count in vacation pay, which a bonus does not. */
  permanentExtras: amount,
  bonus: amount,
  overtimeHours: wholeNumber(0, 200).nullable(),
  overtimePercent: wholeNumber(MIN_OVERTIME_PERCENT, 500),
  unusedVacationDays: wholeNumber(0, 200).nullable(),
  advance: amount,
  withheld: amount,
  certificates: z
    .array(certificateSchema)
    .max(MAX_CERTIFICATES)
    .superRefine((certificates, context) =>
      certificates.forEach((certificate, index) => {
        if (certificates.slice(0, index).some(other => overlap(other, certificate))) {
          const problem = message('payroll.certificatesOverlap');
          context.addIssue({ code: 'custom', path: [index, 'from'], message: problem });
        }
      }),
    ),
  /** For the months of a sick pay's base that have no closed run. */
  priorIncome: z.array(priorIncomeSchema).max(INCOME_MONTHS_KEPT + 6 * MAX_CERTIFICATES),
  /** Takes the calculation's place in a case that it does not cover. */
  manual: manualFiguresSchema.nullable(),
});

export type Entry = z.infer<typeof entrySchema>;
export type Certificate = z.infer<typeof certificateSchema>;
export type PriorIncome = z.infer<typeof priorIncomeSchema>;

export const BLANK_ENTRY: Entry = {
  permanentExtras: 0,
  bonus: 0,
  overtimeHours: null,
  overtimePercent: MIN_OVERTIME_PERCENT,
  unusedVacationDays: null,
  advance: 0,
  withheld: 0,
  certificates: [],
  priorIncome: [],
  manual: null,
};

/** A month starts from what still holds of the month before. */
export function carriedInto(month: Month, previous: Entry = BLANK_ENTRY): Entry {
  const [firstWorkingDay] = workingDaysOf(month);
  return {
    ...BLANK_ENTRY,
    permanentExtras: previous.permanentExtras,
    overtimePercent: previous.overtimePercent,
    certificates: previous.certificates.filter(({ to }) => to >= firstWorkingDay),
    priorIncome: previous.priorIncome.filter(
      income => income.month >= addMonths(month, -INCOME_MONTHS_KEPT),
    ),
  };
}

/** A leave that outlasts its last certificate lengthens it. Any other is a new illness. */
export function proposedCertificates(entered: Certificate[], uncertified: Span[]): Certificate[] {
  const latestFirst = [...entered].sort((first, second) => (first.from < second.from ? 1 : -1));
  const proposed = uncertified.map(leave => ({
    ...leave,
    isOrdinaryIllness: true,
    ...latestFirst.find(certificate => overlap(certificate, leave)),
    to: leave.to,
  }));
  return [...entered.filter(old => !proposed.some(each => overlap(each, old))), ...proposed];
}
