import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { amountAsTyped, type Bani } from '../../../domain/money/bani';
import { typedAmount, unsignedAmountSchema } from '../../../domain/money/schemas';
import {
  entrySchema,
  MANUAL_FIGURES,
  manualFiguresSchema,
  priorIncomeSchema,
  proposedCertificates,
} from '../../../domain/payroll/entry';
import type { Payslip } from '../../../domain/payroll/payslip';
import { objectOf } from '../../../domain/records/objectOf';
import { blankOr, requiredText } from '../../../domain/text/schemas';
import { typedCount } from '../../Hr/form/typedCount';

const rules = entrySchema.shape;
const amount = typedAmount(unsignedAmountSchema);
const amountOrNone = blankOr(amount).transform(typed => typed ?? 0);

const typedIncome = priorIncomeSchema.extend({
  gross: amount,
  days: requiredText(2).pipe(typedCount(priorIncomeSchema.shape.days)),
});

/** The figures are checked only while the switch is on. */
const typedManual = z
  .discriminatedUnion('isOn', [
    z.object({ isOn: z.literal(false), figures: z.unknown() }),
    z.object({
      isOn: z.literal(true),
      figures: z.record(z.enum(MANUAL_FIGURES), amount).pipe(manualFiguresSchema),
    }),
  ])
  .transform(manual => (manual.isOn ? manual.figures : null));

/** A month left blank stays missing, and its payslip goes on asking for it. */
const typedIncomeOrBlank = z
  .custom<z.input<typeof typedIncome>>()
  .transform(row => (`${row.gross}${row.days}`.trim() === '' ? null : row))
  .pipe(typedIncome.nullable());

export const formSchema = entrySchema.extend({
  permanentExtras: amountOrNone,
  bonus: amountOrNone,
  overtimeHours: blankOr(typedCount(rules.overtimeHours.unwrap())),
  overtimePercent: typedCount(rules.overtimePercent),
  unusedVacationDays: blankOr(typedCount(rules.unusedVacationDays.unwrap())),
  advance: amountOrNone,
  withheld: amountOrNone,
  priorIncome: z.array(typedIncomeOrBlank).transform(rows => rows.flatMap(row => row ?? [])),
  manual: typedManual,
});

type Typed = z.input<typeof formSchema>;

export interface FieldsProps {
  control: Control<Typed, unknown, z.output<typeof formSchema>>;
}

function blankIfNone(value: Bani): string {
  return value === 0 ? '' : amountAsTyped(value);
}

/** Proposes the attendance's medical leave as certificates, and the calculated figures as manual. */
export function formValuesOf({ entry, figures, uncertified, missingIncome }: Payslip): Typed {
  const priorIncome = [
    ...entry.priorIncome.map(({ month, gross, days }) => ({
      month,
      gross: amountAsTyped(gross),
      days: String(days),
    })),
    ...missingIncome.map(month => ({ month, gross: '', days: '' })),
  ];
  return {
    permanentExtras: blankIfNone(entry.permanentExtras),
    bonus: blankIfNone(entry.bonus),
    overtimeHours: String(entry.overtimeHours ?? ''),
    overtimePercent: String(entry.overtimePercent),
    unusedVacationDays: String(entry.unusedVacationDays ?? ''),
    advance: blankIfNone(entry.advance),
    withheld: blankIfNone(entry.withheld),
    certificates: proposedCertificates(entry.certificates, uncertified),
    priorIncome: priorIncome.sort((first, second) => (first.month < second.month ? -1 : 1)),
    manual: {
      isOn: entry.manual !== null,
      figures: objectOf(MANUAL_FIGURES, figure => amountAsTyped(figures[figure])),
    },
  };
}
