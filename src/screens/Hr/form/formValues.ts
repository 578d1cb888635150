import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { Day } from '../../../domain/dates/days';
import { firstDayOf, monthOf } from '../../../domain/dates/months';
import { daySchema } from '../../../domain/dates/schemas';
import type { Employee, EmployeeWithFile } from '../../../domain/hr/employee';
import { leaveOn } from '../../../domain/hr/leaves';
import { detailsOf } from '../../../domain/hr/records';
import {
  detailsSchema,
  type LeaveChange,
  leaveSchema,
  termsSchema,
  USUAL_TERMS,
} from '../../../domain/hr/schemas';
import { amountAsTyped } from '../../../domain/money/bani';
import { typedAmount } from '../../../domain/money/schemas';
import { typedCount } from './typedCount';

export const formSchema = z.object({
  details: z
    .object({
      ...detailsSchema.shape,
      carriedVacationDays: typedCount(detailsSchema.shape.carriedVacationDays),
    })
    .pipe(detailsSchema),
  terms: termsSchema.extend({
    grossSalary: typedAmount(termsSchema.shape.grossSalary),
    mealTicket: typedAmount(termsSchema.shape.mealTicket),
    vacationDaysPerYear: typedCount(termsSchema.shape.vacationDaysPerYear),
    dependants: typedCount(termsSchema.shape.dependants),
    schoolChildren: typedCount(termsSchema.shape.schoolChildren),
  }),
  termsFrom: daySchema,
  leave: z.discriminatedUnion('status', [z.object({ status: z.literal('active') }), leaveSchema]),
});

type Typed = z.input<typeof formSchema>;
export type Submitted = z.output<typeof formSchema>;

export interface FieldsProps {
  control: Control<Typed, unknown, Submitted>;
}

function termsAsTyped(terms: Submitted['terms']): Typed['terms'] {
  return {
    ...terms,
    grossSalary: terms.grossSalary > 0 ? amountAsTyped(terms.grossSalary) : '',
    mealTicket: amountAsTyped(terms.mealTicket),
    vacationDaysPerYear: String(terms.vacationDaysPerYear),
    dependants: String(terms.dependants),
    schoolChildren: String(terms.schoolChildren),
  };
}

export function blankValues(today: Day): Typed {
  return {
    details: {
      name: '',
      nationalId: '',
      idCard: '',
      address: '',
      iban: '',
      jobTitle: '',
      contractNumber: '',
      hireDate: today,
      lastDay: null,
      carriedVacationDays: '0',
    },
    terms: termsAsTyped({ ...USUAL_TERMS, grossSalary: 0 }),
    termsFrom: today,
    leave: { status: 'active' },
  };
}

/** Shows the latest terms, and proposes that a change to them starts with this month. */
export function storedValues(stored: EmployeeWithFile, today: Day): Typed {
  const { employee, file } = stored;
  const { from, ...latest } = file.terms[file.terms.length - 1];
  const monthStart = firstDayOf(monthOf(today));
  return {
    details: { ...detailsOf(stored), carriedVacationDays: String(file.carriedVacationDays) },
    terms: termsAsTyped(latest),
    termsFrom: from > monthStart ? from : monthStart,
    leave: leaveOn(employee.leaves, today) ?? { status: 'active' },
  };
}

/** New dates correct today's leave. Another status ends it, and keeps the days already taken. */
export function leaveChangeOf(
  { leaves }: Employee,
  chosen: Submitted['leave'],
  today: Day,
): LeaveChange {
  const current = leaveOn(leaves, today);
  const after = chosen.status === 'active' ? null : chosen;
  if (!current || current.status === chosen.status) {
    return { before: current, after };
  }
  const from = after?.from ?? today;
  return { before: from <= current.to ? { ...current, from } : null, after };
}
