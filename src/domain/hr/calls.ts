import { z } from 'zod';
import { type CallGroup, companyChange, companyQuery } from '../calls/definition';
import { monthOf } from '../dates/months';
import { daySchema, monthSchema } from '../dates/schemas';
import { message } from '../errors/validation';
import { idSchema } from '../identifiers/schemas';
import { PERIOD_KINDS } from '../reports/periods';
import { EMPLOYED_STATUSES } from './employee';
import type { HrReport } from './report';
import { employeeEditSchema, markSchema, newEmployeeSchema, sortKeySchema } from './schemas';
import type { Timesheet } from './timesheet';

export const MAX_MARKS = 200;

/** The revision that each employee's sheet has reached, by employee id. */
export type Revisions = Record<string, number>;

const employeeChange = companyChange.extend({ employeeId: idSchema });
const monthChange = companyChange.extend({ month: monthSchema });

export const hrCalls = {
  addEmployee: {
    access: 'member',
    input: companyChange.extend(newEmployeeSchema.shape),
    output: z.custom<{ id: string }>(),
  },
  editEmployee: {
    access: 'member',
    input: employeeChange.extend(employeeEditSchema.shape),
    output: z.void(),
  },
  removeTerms: {
    access: 'member',
    input: employeeChange.extend({ from: daySchema }),
    output: z.void(),
  },
  removeEmployee: { access: 'member', input: employeeChange, output: z.void() },
  markDays: {
    access: 'member',
    input: monthChange
      .extend({ marks: z.array(markSchema).min(1).max(MAX_MARKS) })
      .refine(
        ({ month, marks }) =>
          marks.every(({ from, to }) => monthOf(from) === month && monthOf(to) === month),
        message('common.invalidDate'),
      ),
    output: z.custom<Revisions>(),
  },
  fillMonth: { access: 'member', input: monthChange, output: z.void() },
  closeMonth: { access: 'member', input: monthChange, output: z.void() },
  reopenMonth: { access: 'accountant', input: monthChange, output: z.void() },
  timesheet: {
    access: 'member',
    /** `after` is the sort key after which this part starts; empty for the first. */
    input: companyQuery.extend({ month: monthSchema, after: sortKeySchema }),
    output: z.custom<Timesheet>(),
  },
  report: {
    access: 'member',
    input: companyQuery.extend({
      kind: z.enum(PERIOD_KINDS),
      /** Any month of the period. */
      month: monthSchema,
      status: z.enum(EMPLOYED_STATUSES).nullable(),
    }),
    output: z.custom<HrReport>(),
  },
} satisfies CallGroup;
